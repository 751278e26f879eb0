import { createFailure, createSuccess } from '../../src/domain/result';
import {
  LOG_SCHEMA_VERSION,
  type LibraryTransport,
  type LogEntry,
  type WriteResult,
} from '../../src/services/sync/LibraryTransport';
import type { MemoryNetwork } from './memoryNetwork';
import type { MemoryServer } from './memoryServer';

/** Limits a fault to the upload of one part. Without it, the fault hits the next write of any kind. */
interface WriteFilter {
  readonly partIndex: number;
}

/** Replaces the server's handling of one write. `commit` stores the write. */
type FaultHandler = (commit: () => WriteResult) => Promise<WriteResult>;

export interface MemoryTransport extends LibraryTransport {
  rejectNextWrite(filter?: WriteFilter): void;
  /** The write is not stored and its promise rejects, as with an exhausted quota. */
  failNextWrite(filter?: WriteFilter): void;
  /** The write is stored, but its promise rejects. */
  loseNextAcknowledgement(filter?: WriteFilter): void;
  /** The write is stored and acknowledged after `delayMs`, even if its caller has timed out. */
  delayNextWrite(delayMs: number, filter?: WriteFilter): void;
  /** While paused, the listener stays subscribed and delivers nothing. */
  setListenerPaused(isPaused: boolean): void;
}

/** Copies `value`, so that the phones and the server share no object. */
function copyValue<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** One phone's transport. As with Firestore, requests fail and the listener is silent while `network` is offline. */
export function createMemoryTransport(server: MemoryServer, network: MemoryNetwork): MemoryTransport {
  const faults: { filter: WriteFilter | undefined; handleWrite: FaultHandler }[] = [];
  const ownListeners = new Set<() => void>();
  let isListenerPaused = false;

  function addFault(filter: WriteFilter | undefined, handleWrite: FaultHandler): void {
    faults.push({ filter, handleWrite });
  }

  function assertOnline(): void {
    if (!network.isOnline()) {
      throw new Error('The request failed: the network stand-in is offline');
    }
  }

  async function sendWrite(partIndex: number | undefined, storeDocuments: () => void): Promise<WriteResult> {
    function commit(): WriteResult {
      storeDocuments();
      return createSuccess(undefined);
    }
    assertOnline();
    const faultIndex = faults.findIndex(({ filter }) => !filter || filter.partIndex === partIndex);
    return faultIndex === -1 ? commit() : faults.splice(faultIndex, 1)[0].handleWrite(commit);
  }

  return {
    async readHeadSequence(uid) {
      assertOnline();
      return server.getLog(uid).entries.length;
    },
    uploadPart: (uid, changeId, partIndex, records) =>
      sendWrite(partIndex, () => {
        const { parts } = server.getLog(uid);
        if (!parts.has(`${changeId}/${partIndex}`)) {
          parts.set(`${changeId}/${partIndex}`, copyValue(records));
          server.usage.writeCount += 1;
        }
      }),
    publishChange: (uid, changeId, partCount, records) =>
      sendWrite(undefined, () => {
        if (!server.getLog(uid).entries.some(entry => entry.changeId === changeId)) {
          server.appendEntry(uid, changeId, { ...copyValue(records), schemaVersion: LOG_SCHEMA_VERSION, partCount });
          // The entry and the head.
          server.usage.writeCount += 2;
        }
      }),
    async readPart(uid, changeId, partIndex) {
      assertOnline();
      server.usage.partReadCount += 1;
      return copyValue(server.getLog(uid).parts.get(`${changeId}/${partIndex}`));
    },
    watchLog(uid, cursor, onEntries, onError) {
      const log = server.getLog(uid);
      let lastEntry: LogEntry | undefined;

      function deliverEntries(): void {
        if (!ownListeners.has(scheduleDelivery) || !network.isOnline() || isListenerPaused) {
          return;
        }
        const entries = log.entries.slice(lastEntry?.sequence ?? cursor);
        if (lastEntry && log.entries[lastEntry.sequence - 1]?.changeId !== lastEntry.changeId) {
          ownListeners.delete(scheduleDelivery);
          onError(new Error(`The log has lost the entry with sequence ${lastEntry.sequence}`));
        } else if (entries.length > 0) {
          lastEntry = entries.at(-1);
          server.usage.entryReadCount += entries.length;
          onEntries(copyValue(entries));
        }
      }

      function scheduleDelivery(): void {
        Promise.resolve().then(deliverEntries);
      }

      ownListeners.add(scheduleDelivery);
      log.listeners.add(scheduleDelivery);
      const stopWatchingConnection = network.watchConnection(scheduleDelivery);
      return () => {
        ownListeners.delete(scheduleDelivery);
        log.listeners.delete(scheduleDelivery);
        stopWatchingConnection();
      };
    },

    rejectNextWrite: filter => addFault(filter, async () => createFailure('rejected')),
    failNextWrite: filter => addFault(filter, () => Promise.reject(new Error('The write quota is exhausted'))),
    loseNextAcknowledgement: filter =>
      addFault(filter, async commit => {
        commit();
        throw new Error('The connection closed before the acknowledgement');
      }),
    delayNextWrite: (delayMs, filter) =>
      addFault(filter, commit => new Promise(resolve => setTimeout(() => resolve(commit()), delayMs))),
    setListenerPaused(isPaused) {
      isListenerPaused = isPaused;
      ownListeners.forEach(listener => listener());
    },
  };
}
