import type { RecordSet } from '../../src/domain/library/records';
import type { LibraryTransport } from '../../src/services/sync/LibraryTransport';

export interface RejectingTransport extends LibraryTransport {
  /** Adds an unknown field to the next part or change, so that the Firestore rules reject it. */
  rejectNextWrite(): void;
}

export function createRejectingTransport(transport: LibraryTransport): RejectingTransport {
  let extraFields = {};

  function addExtraFields(records: RecordSet): RecordSet {
    const content = { ...records, ...extraFields };
    extraFields = {};
    return content;
  }

  return {
    ...transport,
    uploadPart: (uid, changeId, partIndex, records) =>
      transport.uploadPart(uid, changeId, partIndex, addExtraFields(records)),
    publishChange: (uid, changeId, partCount, records) =>
      transport.publishChange(uid, changeId, partCount, addExtraFields(records)),
    rejectNextWrite() {
      extraFields = { unknownField: true };
    },
  };
}
