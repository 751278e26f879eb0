import { isDeepStrictEqual } from 'node:util';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { listAllRecords } from '../../src/domain/library/library';
import { hasSameContent } from '../../src/domain/library/recordVersions';
import { selectLibrary } from '../../src/redux/library/librarySelectors';
import { selectReplica } from '../../src/redux/sync/syncSelectors';
import { listLogEntries, TestPhone } from './testPhones';

const TRANSPORT_REQUESTS = ['readHeadSequence', 'uploadPart', 'publishChange', 'readPart'];

export function listPhoneRecords(phone) {
  return Object.values(listAllRecords(selectLibrary(phone.store.getState()))).flat();
}

/** A phone with slow storage and requests, and a journal of the user's writes that is independent of the engine. */
export class SimulatedPhone extends TestPhone {
  journal = [];
  storedJournalLength = 0;

  constructor(server, waitForLatency) {
    super(server, entries => {
      const storage = createMemoryStorage(entries);
      const setMany = async batch => {
        this.recordDerivedChanges();
        const journalLength = this.journal.length;
        await waitForLatency();
        if (this.storage.entries === storage.entries) {
          this.storedJournalLength = journalLength;
          await storage.setMany(batch);
        }
      };
      return { ...storage, setMany };
    });
    for (const name of TRANSPORT_REQUESTS) {
      const sendRequest = this.transport[name];
      this.transport[name] = (...args) =>
        waitForLatency()
          .then(() => (server.isDown ? Promise.reject(new Error('The server is down')) : sendRequest(...args)))
          .finally(waitForLatency);
    }
  }

  /** Adds the changes that the engine derives: repairs, and held changes that Discard has rebased. */
  recordDerivedChanges() {
    for (const { id, summary, records } of this.store ? selectReplica(this.store.getState()).queue : []) {
      const isDerived = summary.operation === 'upload' || id.startsWith('rebased-');
      if (isDerived && !this.journal.some(entry => entry.changeId === id)) {
        this.journal.push({
          changeId: id,
          versions: Object.values(records).flat(),
          isUpload: summary.operation === 'upload',
        });
      }
    }
  }

  /** `commitChange` returns the id of the change, if it made one. */
  recordWrite(commitChange) {
    const previousRecords = new Set(listPhoneRecords(this));
    // The entry is added first, because the save starts during `commitChange`.
    const entry = {};
    this.journal.push(entry);
    entry.changeId = commitChange();
    entry.versions = listPhoneRecords(this).filter(record => !previousRecords.has(record));
  }
}

/** Returns every version that a user wrote, unless the app was killed before storing it or the user discarded it. */
export function listWrittenVersions(server, phones) {
  const journal = phones.flatMap(phone => phone.journal);
  const discardedIds = new Set(journal.flatMap(entry => entry.discardedChangeIds ?? []));
  const finalRecords = listPhoneRecords(phones[0]);

  // An attempt that timed out can still commit a change that was discarded later. If a backup then loses that entry,
  // the change survives only if a phone had merged it.
  function survivedDiscard({ changeId }, version) {
    const isIn = entries => entries.some(entry => entry.changeId === changeId);
    return (
      isIn(listLogEntries(server)) ||
      (isIn(server.lostEntries) && finalRecords.some(record => isDeepStrictEqual(record, version)))
    );
  }
  const userVersions = journal
    .filter(entry => !entry.isUpload)
    .flatMap(entry =>
      entry.versions.filter(version => !discardedIds.has(entry.changeId) || survivedDiscard(entry, version)),
    );

  // An upload may change nothing but the profile of a live version.
  const repairedVersions = journal
    .flatMap(entry => (entry.isUpload ? entry.versions : []))
    .filter(
      version =>
        !version.deleted &&
        userVersions.some(
          userVersion =>
            userVersion.id === version.id && hasSameContent({ ...userVersion, profileId: version.profileId }, version),
        ),
    );
  return [...userVersions, ...repairedVersions];
}
