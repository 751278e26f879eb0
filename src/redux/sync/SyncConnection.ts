import type { UnknownAction } from '@reduxjs/toolkit';
import type { Change } from '../../domain/library/change';
import { concatRecordSets, countRecords } from '../../domain/library/records';
import { listChangedRecords, listUnsentRecords } from '../../domain/sync/libraryDiff';
import { planLogMerge, type LogBatch } from '../../domain/sync/logMerge';
import { planProfileRepair } from '../../domain/sync/profileRepair';
import { createUpload, listPendingChanges, type Replica } from '../../domain/sync/replica';
import { createId } from '../../services/createId';
import { ConditionWaiter } from '../../services/sync/conditionWaiter';
import { CursorMismatchError, openLogListener, type LogListener } from '../../services/sync/logListener';
import { readLogBatch } from '../../services/sync/readLogBatch';
import {
  assertActive,
  ConnectionError,
  runSessionTask,
  sendRequest,
  type SyncSession,
} from '../../services/sync/syncSession';
import { uploadChange } from '../../services/sync/uploadChange';
import { applyTimeout } from '../../services/timeout';
import {
  changeRejected,
  logMerged,
  partAcknowledged,
  repairPlanned,
  syncStarted,
  syncStopped,
} from '../library/librarySlice';
import type { RootState } from '../rootReducer';
import type { AppDispatch } from '../types';
import { watchState } from '../watchState';
import { selectReplica } from './syncSelectors';
import { connectionChanged, logCaughtUp, transferProgressed } from './syncSlice';

/** A listener delivers nothing until it has every entry, and one that times out downloads all of them again. */
const TIMEOUT_PER_ENTRY_MS = 20;

/** A change is sent only once it is stored, so that a restarted app resumes it under the same id. */
function selectSendableChange(state: RootState): Change | undefined {
  const { isSaving, hasSaveFailed } = state.persistence;
  return isSaving || hasSaveFailed ? undefined : selectReplica(state).queue.at(0);
}

/**
 * One attempt to stay in sync: it catches up with the log, then receives and sends until something fails.
 * Its steps run one at a time, so a rollback never overlaps a merge.
 */
export class SyncConnection {
  private readonly waiter = new ConditionWaiter();

  constructor(
    private readonly session: SyncSession,
    private readonly store: { dispatch: AppDispatch; getState(): RootState },
    private readonly listenerTimeoutMs: number,
  ) {}

  async syncUntilFailure(): Promise<never> {
    while (true) {
      try {
        await this.syncFromCursor();
      } catch (error) {
        if (!(error instanceof CursorMismatchError)) {
          throw error;
        }
        await this.resetCursor();
      }
    }
  }

  private async syncFromCursor(): Promise<never> {
    const { uid, libraryTransport } = this.session;
    const headSequence = await sendRequest(this.session, () => libraryTransport.readHeadSequence(uid));
    this.dispatch(connectionChanged('connecting'));
    if (headSequence < this.replica.sync.cursor) {
      throw new CursorMismatchError(this.replica.sync.cursor);
    }
    const handleUpdate = this.waiter.recheckCondition;
    const listener = openLogListener(this.session, this.replica.sync, handleUpdate);
    const stopWatchingQueue = this.store.dispatch(watchState(selectSendableChange, handleUpdate));
    this.session.signal.addEventListener('abort', handleUpdate);
    try {
      await this.mergeUpToHead(listener, headSequence);
      while (true) {
        this.repairProfiles();
        this.dispatch(logCaughtUp({ now: Date.now() }));
        await this.runNextStep(listener);
      }
    } finally {
      listener.close();
      stopWatchingQueue();
      this.session.signal.removeEventListener('abort', handleUpdate);
    }
  }

  private async mergeUpToHead(listener: LogListener, headSequence: number): Promise<void> {
    const batch = await this.receiveBatch(listener, headSequence);
    await (this.replica.sync.phase === 'stopped' ? this.mergeWholeLog(batch) : this.mergeBatch(batch));
  }

  /**
   * Does nothing while a change is pending: a repair that built on a queued change would survive its rollback, and
   * `applyLogMerge` cannot distinguish a repair from a held initial upload.
   */
  private repairProfiles(): void {
    if (listPendingChanges(this.replica).length > 0) {
      return;
    }
    const records = planProfileRepair(this.replica.library);
    if (countRecords(records) > 0) {
      this.dispatch(repairPlanned(createUpload(createId(), records)));
    }
  }

  private async runNextStep(listener: LogListener): Promise<void> {
    const nextSequence = this.replica.sync.cursor + 1;
    const findChange = () => selectSendableChange(this.store.getState());
    await this.waiter.waitUntil(this.session, () => listener.hasReached(nextSequence) || findChange() !== undefined);
    const change = findChange();
    if (listener.hasReached(nextSequence)) {
      await this.mergeBatch(await this.receiveBatch(listener, nextSequence));
    } else if (change) {
      await this.sendChange(listener, change);
    }
  }

  /** Returns the entries after the cursor, once they reach at least `sequence`. */
  private async receiveBatch(listener: LogListener, sequence: number): Promise<LogBatch> {
    const arrival = this.waiter.waitUntil(this.session, () => listener.hasReached(sequence));
    await applyTimeout(arrival, this.listenerTimeoutMs + (sequence - this.replica.sync.cursor) * TIMEOUT_PER_ENTRY_MS);
    const handleProgress = (progress: number) => this.dispatch(transferProgressed(progress));
    return readLogBatch(this.session, this.replica, listener.takeEntries(), handleProgress);
  }

  private async mergeBatch(batch: LogBatch): Promise<void> {
    this.dispatch(logMerged(await runSessionTask(this.session, planLogMerge(this.replica, batch))));
    this.session.partCache.clear();
  }

  /** Starts sync: merges the log and queues the records that it lacks, in one action. */
  private async mergeWholeLog(batch: LogBatch): Promise<void> {
    const base = this.replica;
    const merge = await runSessionTask(this.session, planLogMerge(base, batch));
    const unsentRecords = await runSessionTask(this.session, listUnsentRecords(base.library, batch.records));
    const recordsChangedMeanwhile = listChangedRecords(base.library, this.replica.library);
    const upload = createUpload(createId(), concatRecordSets([unsentRecords, recordsChangedMeanwhile]));
    this.dispatch(syncStarted({ accountId: this.session.uid, merge, upload }));
    this.session.partCache.clear();
  }

  private async sendChange(listener: LogListener, change: Change): Promise<void> {
    const { partialUpload } = this.replica.sync;
    const result = await uploadChange(this.session, change, partialUpload, (acknowledgedPartCount, partCount) => {
      this.dispatch(partAcknowledged({ changeId: change.id, acknowledgedPartCount }));
      this.dispatch(transferProgressed(acknowledgedPartCount / partCount));
    });
    if (!result.ok) {
      this.dispatch(changeRejected());
      return;
    }
    while (this.replica.queue.includes(change)) {
      await this.mergeBatch(await this.receiveBatch(listener, this.replica.sync.cursor + 1));
    }
  }

  /** Prepares to upload what the log has lost. A deleted account has lost its log too, and must sign out instead. */
  private async resetCursor(): Promise<void> {
    const isSignedIn = await sendRequest(this.session, () => this.session.auth.refreshSession());
    if (!isSignedIn) {
      throw new ConnectionError('the account is deleted or disabled');
    }
    this.dispatch(syncStopped());
  }

  /** A request can be answered after its session has ended. Such an answer must not reach the store. */
  private dispatch(action: UnknownAction): void {
    assertActive(this.session);
    this.store.dispatch(action);
  }

  private get replica(): Replica {
    return selectReplica(this.store.getState());
  }
}
