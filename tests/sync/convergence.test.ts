import fc from 'fast-check';
import { EMPTY_RECORD_SET } from '../../src/domain/library/records';
import { isNewerVersion } from '../../src/domain/library/recordVersions';
import { planProfileRepair } from '../../src/domain/sync/profileRepair';
import { selectLibrary } from '../../src/redux/library/librarySelectors';
import { createId } from '../../src/services/createId';
import { listVisibleItems } from '../support/libraryFixtures';
import { listPhoneRecords } from './simulatedPhone';
import { runScenario, scenarioArbitrary } from './simulation';
import { createPhone, installFakeTimers } from './testPhones';

jest.mock('../../src/services/createId');

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

installFakeTimers();

// Ids break ties, so a seed repeats only if they do.
beforeEach(() => {
  let idCount = 0;
  createId.mockImplementation(() => `id${idCount++}`);
});

function sortById(records) {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function listLatestVersions(versions) {
  const latestById = new Map();
  for (const version of versions) {
    if (isNewerVersion(version, latestById.get(version.id))) {
      latestById.set(version.id, version);
    }
  }
  return sortById(latestById.values());
}

function expectSyncedRecords(phone, expectedRecords) {
  const expectedItems = expectedRecords.filter(record => 'profileId' in record && !record.deleted);
  expect(phone.reportError).not.toHaveBeenCalled();
  expect(phone.getStatus().kind).toBe('synced');
  expect(sortById(listPhoneRecords(phone))).toEqual(expectedRecords);
  expect(sortById(listVisibleItems(phone.store)).map(item => item.id)).toEqual(expectedItems.map(item => item.id));
  expect(planProfileRepair(selectLibrary(phone.store.getState()))).toEqual(EMPTY_RECORD_SET);
}

test.each(SEEDS)('three phones converge on the latest version of every record (seed %i)', async seed => {
  const [scenario] = fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true });

  const { server, phones, writtenVersions } = await runScenario(scenario);

  const expectedRecords = listLatestVersions(writtenVersions);
  phones.forEach(phone => expectSyncedRecords(phone, expectedRecords));

  // The same records must be in each phone's storage, and in the log.
  const newPhone = await createPhone(server);
  await newPhone.signIn();
  for (const phone of phones) {
    await phone.launchApp();
  }
  await jest.runAllTimersAsync();
  [...phones, newPhone].forEach(phone => expectSyncedRecords(phone, expectedRecords));
});
