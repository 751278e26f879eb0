import { parseConfigDocument } from '../../domain/configSync/configDocument';
import { ConditionWaiter } from '../../services/sync/conditionWaiter';
import { assertActive, ConnectionError, type AccountSession } from '../../services/sync/syncSession';
import { applyTimeout, waitForDelay } from '../../services/timeout';
import { selectIsInBackground } from '../appState/appStateSlice';
import { accountSwitched } from '../library/librarySlice';
import type { RootState } from '../rootReducer';
import { selectReplica } from '../sync/syncSelectors';
import type { AppDispatch } from '../types';
import { watchState } from '../watchState';
import { TABS_SECTION } from './configSections';
import { selectLocalEntries, selectUnsentDocumentNames } from './configSyncSelectors';
import { configCaughtUp, configWriteRejected, selectServerDocuments } from './configSyncSlice';
import { mergeSection, receiveDocuments } from './configSyncThunks';
import { uploadDocument } from './uploadDocument';

export const DEBOUNCE_MS = 2_000;
export const MAX_DEBOUNCE_MS = 10_000;

/** One attempt to keep the configuration in sync: it receives the documents, then sends until something fails. */
export class ConfigConnection {
  private readonly waiter = new ConditionWaiter();
  private listenerError: ConnectionError | undefined;

  constructor(
    private readonly session: AccountSession,
    private readonly dispatch: AppDispatch,
    private readonly getState: () => RootState,
  ) {}

  async syncUntilFailure(listenerTimeoutMs: number): Promise<never> {
    const stopFunctions = this.startListeners();
    try {
      await applyTimeout(
        this.waitUntil(state => selectServerDocuments(state) !== null),
        listenerTimeoutMs,
      );
      while (true) {
        if (selectUnsentDocumentNames(this.getState()).length === 0) {
          this.dispatch(configCaughtUp());
          await this.waitUntil(state => selectUnsentDocumentNames(state).length > 0);
        }
        await this.debounceChanges();
        await this.uploadDocuments();
      }
    } finally {
      stopFunctions.forEach(stop => stop());
    }
  }

  private startListeners(): (() => void)[] {
    const { configTransport, uid, signal } = this.session;
    const { recheckCondition } = this.waiter;
    const handleError = (error: unknown) => {
      this.listenerError = new ConnectionError(error);
      recheckCondition();
    };
    // Another phone's close or navigation of the active tab applies once the user has left that tab.
    const mergeTabs = () => this.dispatch(mergeSection(TABS_SECTION, selectServerDocuments(this.getState()) ?? {}));
    signal.addEventListener('abort', recheckCondition);
    return [
      () => signal.removeEventListener('abort', recheckCondition),
      configTransport.watchDocuments(uid, dataByName => this.handleDocuments(dataByName), handleError),
      this.dispatch(watchState(selectUnsentDocumentNames, recheckCondition)),
      this.dispatch(watchState(selectIsInBackground, recheckCondition)),
      this.dispatch(watchState(state => state.tabs.activeTabId, mergeTabs)),
    ];
  }

  private handleDocuments(dataByName: Map<string, unknown>): void {
    if (this.session.signal.aborted) {
      return;
    }
    // With library sync off, nothing else records the account that this phone last synced with.
    if (selectReplica(this.getState()).sync.accountId === null) {
      this.dispatch(accountSwitched({ accountId: this.session.uid, choice: 'add' }));
    }
    const documents = Array.from(dataByName, ([name, data]) => [name, parseConfigDocument(data)] as const);
    this.dispatch(receiveDocuments(Object.fromEntries(documents)));
  }

  /** Waits for a pause in this phone's changes. Leaving the app ends the wait, because timers stop in the background. */
  private async debounceChanges(): Promise<void> {
    const wasInBackground = selectIsInBackground(this.getState());
    const hasLeftApp = (state: RootState) => !wasInBackground && selectIsInBackground(state);
    for (let elapsedMs = 0; elapsedMs < MAX_DEBOUNCE_MS; elapsedMs += DEBOUNCE_MS) {
      const entries = selectLocalEntries(this.getState());
      await Promise.race([this.waitUntil(hasLeftApp), waitForDelay(DEBOUNCE_MS, this.session.signal)]);
      if (selectLocalEntries(this.getState()) === entries) {
        return;
      }
    }
  }

  /** A rejected document does not hold up the others. It is sent again after the next change or reconnection. */
  private async uploadDocuments(): Promise<void> {
    const entries = selectLocalEntries(this.getState());
    let isAnyRejected = false;
    for (const name of selectUnsentDocumentNames(this.getState())) {
      const result = await this.dispatch(uploadDocument(this.session, name));
      isAnyRejected ||= !result.ok;
    }
    if (isAnyRejected) {
      this.dispatch(configWriteRejected());
      await this.waitUntil(state => selectLocalEntries(state) !== entries);
    }
  }

  private waitUntil(condition: (state: RootState) => boolean): Promise<void> {
    return this.waiter.waitUntil(this.session, () => {
      assertActive(this.session);
      if (this.listenerError) {
        throw this.listenerError;
      }
      return condition(this.getState());
    });
  }
}
