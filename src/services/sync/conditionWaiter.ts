import { assertActive, type AccountSession } from './syncSession';

/** Lets a connection wait for one condition at a time. */
export class ConditionWaiter {
  private resumeWait = () => {};

  /** Call it after each event that can fulfill the condition or abort the session. */
  readonly recheckCondition = () => this.resumeWait();

  /** Rejects if `session` is aborted or `condition` throws. */
  async waitUntil(session: AccountSession, condition: () => boolean): Promise<void> {
    while (!condition()) {
      assertActive(session);
      await new Promise<void>(resolve => (this.resumeWait = resolve));
    }
  }
}
