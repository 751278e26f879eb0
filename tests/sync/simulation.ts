import fc from 'fast-check';
import { MAX_TITLE_LENGTH } from '../../src/domain/library/limits';
import { getUndoChangeId } from '../../src/domain/library/undo';
import { isUpload } from '../../src/domain/sync/replica';
import { undoLastChange } from '../../src/redux/library/changeThunks';
import { selectLastUndoEntry, selectProfiles } from '../../src/redux/library/librarySelectors';
import { changeSettings } from '../../src/redux/settings/settingsSlice';
import { selectRejection, selectReplica } from '../../src/redux/sync/syncSelectors';
import { discardRejectedChange, retryRejectedChange } from '../../src/redux/sync/syncThunks';
import { applyOperation, importLinks, operationArbitrary } from '../support/randomOperations';
import { listWrittenVersions, SimulatedPhone } from './simulatedPhone';
import { createServer, getAccount, listLogEntries } from './testPhones';

/** One for each phone: correct, a minute behind, and a year ahead. */
const CLOCK_OFFSETS_MS = [0, -60_000, 365 * 24 * 60 * 60 * 1000];
/** Each reading advances the clock by a time slice, so that merges pause and events fall into those pauses. */
const CLOCK_STEP_MS = 50;
/** Longer than the network timeout. */
const WRITE_DELAY_MS = 20_000;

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

function listRecordIds(change) {
  return Object.values(change.records).flatMap(records => records.map(record => record.id));
}

function discardChange(phone) {
  const { heldChanges, sync } = selectReplica(phone.store.getState());
  // The journal reads rebased changes from the queue. discard.test.ts covers a stopped phone and a held undo.
  const isCovered = sync.phase === 'active' && heldChanges.every(change => change.summary.operation !== 'undo');
  if (isCovered && selectRejection(phone.store.getState())?.canDiscard) {
    const recordIds = listRecordIds(heldChanges[0]);
    const replacedChanges = heldChanges.filter(
      change => !isUpload(change) && listRecordIds(change).some(id => recordIds.includes(id)),
    );
    phone.journal.push({ discardedChangeIds: replacedChanges.map(change => change.id), versions: [] });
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
