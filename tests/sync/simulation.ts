import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { listAllRecords } from '../../src/domain/library/library';
import { MAX_TITLE_LENGTH } from '../../src/domain/library/limits';
import { getUndoChangeId } from '../../src/domain/library/undo';
import { undoLastChange } from '../../src/redux/library/changeThunks';
import { selectLastUndoEntry, selectLibrary, selectProfiles } from '../../src/redux/library/librarySelectors';
import { changeSettings } from '../../src/redux/settings/settingsSlice';
import { selectReplica } from '../../src/redux/sync/syncSelectors';
import { discardRejectedChange, retryRejectedChange } from '../../src/redux/sync/syncThunks';
import { applyOperation, importLinks, operationArbitrary } from '../support/randomOperations';
import { createServer, getAccount, listLogEntries, TestPhone } from './testPhones';

/** One for each phone: correct, a minute behind, and a year ahead. */
const CLOCK_OFFSETS_MS = [0, -60_000, 365 * 24 * 60 * 60 * 1000];
/** Each reading advances the clock by a time slice, so that merges pause and events fall into those pauses. */
const CLOCK_STEP_MS = 50;
/** Longer than the network timeout. */
const WRITE_DELAY_MS = 20_000;
const TRANSPORT_REQUESTS = ['readHeadSequence', 'uploadPart', 'publishChange', 'readPart'];

export function listPhoneRecords(phone) {
  return Object.values(listAllRecords(selectLibrary(phone.store.getState()))).flat();
}

/** A phone with slow storage and requests, and a journal of the user's writes that is independent of the engine. */
class SimulatedPhone extends TestPhone {
  journal = [];
  storedJournalLength = 0;

  constructor(server, waitForLatency) {
    super(server, entries => {
      const storage = createMemoryStorage(entries);
      const setMany = async batch => {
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

function undoChange({ store }) {
  const changeId = selectLastUndoEntry(store.getState())?.id;
  return store.dispatch(undoLastChange()) && getUndoChangeId(changeId);
}

/** Long titles make a change of few records span two parts. */
function importLongLinks({ store }) {
  const [profile] = selectProfiles(store.getState());
  const title = 'a'.repeat(MAX_TITLE_LENGTH - 10);
  return profile && store.dispatch(importLinks({ profile, mode: 'replace', title, linkCount: 35 })).value.id;
}

function discardChange(phone) {
  const { heldChanges } = selectReplica(phone.store.getState());
  // With a held undo, Discard drops more than one change. undo.test.ts covers that.
  if (heldChanges.length > 0 && heldChanges.every(change => change.summary.operation !== 'undo')) {
    phone.journal.push({ discardedChangeIds: [heldChanges[0].id], versions: [] });
    phone.store.dispatch(discardRejectedChange());
  }
}

function restartApp(phone) {
  phone.journal.splice(phone.storedJournalLength);
  return phone.launchApp();
}

/** Takes the server down, and restores it from a backup that lacks up to 8 of the latest entries. */
async function restoreBackup(_phone, { operation }, server) {
  server.isDown = true;
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  const entryCount = Math.max(0, listLogEntries(server).length - 1 - (operation.index % 8));
  server.lostEntries.push(...listLogEntries(server).slice(entryCount));
  server.truncateLog(getAccount(server).uid, entryCount);
  server.isDown = false;
}

async function resumeSync(phone) {
  phone.transport.setListenerPaused(false);
  await phone.setOnline(true);
  await phone.signIn();
  await phone.dispatch(changeSettings({ syncLibrary: true }));
}

/** Each event's weight, and the function that applies it. */
const EVENTS = {
  edit: [30, (phone, { operation }) => phone.recordWrite(() => applyOperation(phone.store, operation).value?.id)],
  undo: [5, phone => phone.recordWrite(() => undoChange(phone))],
  importLongLinks: [1, phone => phone.recordWrite(() => importLongLinks(phone))],
  restartApp: [5, restartApp],
  disconnect: [3, phone => phone.setOnline(false)],
  signOut: [1, phone => phone.signOut()],
  switchOff: [1, phone => phone.dispatch(changeSettings({ syncLibrary: false }))],
  pauseListener: [1, phone => phone.transport.setListenerPaused(true)],
  resumeSync: [12, resumeSync],
  rejectWrite: [3, phone => phone.transport.rejectNextWrite()],
  failWrite: [1, phone => phone.transport.failNextWrite()],
  loseAcknowledgement: [2, phone => phone.transport.loseNextAcknowledgement()],
  delayWrite: [1, phone => phone.transport.delayNextWrite(WRITE_DELAY_MS)],
  retryChange: [3, phone => phone.dispatch(retryRejectedChange())],
  discardChange: [3, discardChange],
  restoreBackup: [2, restoreBackup],
  advanceTime: [4, () => jest.advanceTimersByTimeAsync(8_000)],
};

const eventArbitrary = fc.record({
  name: fc.oneof(...Object.entries(EVENTS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))),
  phoneIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  operation: operationArbitrary,
  delayMs: fc.oneof(fc.nat(10), fc.nat(80)),
});

export const scenarioArbitrary = fc.record({
  events: fc.array(eventArbitrary, { minLength: 150, maxLength: 150 }),
  latenciesMs: fc.array(fc.nat(12), { minLength: 7, maxLength: 7 }),
});

/** Returns every version that a user wrote, unless the app was killed before storing it or the user discarded it. */
function listWrittenVersions(server, phones) {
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
  return journal.flatMap(entry =>
    entry.versions.filter(version => !discardedIds.has(entry.changeId) || survivedDiscard(entry, version)),
  );
}

/** Applies the events to three phones of one account, then lets all of them sync until nothing is left to do. */
export async function runScenario({ events, latenciesMs }) {
  let now = Date.UTC(2026, 5, 1);
  let clockOffsetMs = 0;
  let latencyIndex = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += CLOCK_STEP_MS) + clockOffsetMs);
  function waitForLatency() {
    return new Promise(resolve => setTimeout(resolve, latenciesMs[latencyIndex++ % latenciesMs.length]));
  }
  const server = { ...createServer(), isDown: false, lostEntries: [] };
  const phones = CLOCK_OFFSETS_MS.map(() => new SimulatedPhone(server, waitForLatency));
  for (const phone of phones) {
    await phone.launchApp();
    await phone.signIn();
  }

  for (const event of events) {
    const [, applyEvent] = EVENTS[event.name];
    clockOffsetMs = CLOCK_OFFSETS_MS[event.phoneIndex];
    await applyEvent(phones[event.phoneIndex], event, server);
    await jest.advanceTimersByTimeAsync(event.delayMs);
  }

  for (const phone of phones) {
    await resumeSync(phone);
  }
  do {
    phones.forEach(phone => phone.store.dispatch(retryRejectedChange()));
    await jest.runAllTimersAsync();
  } while (phones.some(phone => phone.getStatus().kind === 'rejected'));
  return { server, phones, writtenVersions: listWrittenVersions(server, phones) };
}
