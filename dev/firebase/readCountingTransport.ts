import type { LibraryTransport } from '../../src/services/sync/LibraryTransport';

export interface ReadCountingTransport extends LibraryTransport {
  /** Returns the number of heads, log entries and parts that the caller has received. */
  getReadCount(): number;
}

export function createReadCountingTransport(transport: LibraryTransport): ReadCountingTransport {
  let readCount = 0;
  return {
    ...transport,
    getReadCount: () => readCount,
    readHeadSequence(uid) {
      readCount += 1;
      return transport.readHeadSequence(uid);
    },
    readPart(uid, changeId, partIndex) {
      readCount += 1;
      return transport.readPart(uid, changeId, partIndex);
    },
    watchLog(uid, cursor, onEntries, onError) {
      const countEntries: typeof onEntries = entries => {
        readCount += entries.length;
        onEntries(entries);
      };
      return transport.watchLog(uid, cursor, countEntries, onError);
    },
  };
}
