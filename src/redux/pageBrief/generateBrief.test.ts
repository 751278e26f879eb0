import { connectMemoryPages } from '../../../tests/support/connectMemoryPages';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore, waitUntilState } from '../../../tests/support/createTestStore';
import { createSuccess } from '../../domain/result';
import { changeSettings } from '../settings/settingsSlice';
import { openUrl } from '../tabs/openUrl';
import { generateBrief } from './generateBrief';
import { cancelBrief, closePageBrief, selectBriefStatus, selectIsBriefOpen, setBriefOptions } from './pageBriefSlice';
import { openPageBrief } from './pageBriefThunks';

const PAGE_URL = 'https://rail.example/';

let services;
let store;

beforeEach(() => {
  services = createTestServices();
  store = createTestStore(services);
  connectMemoryPages(store, services.pages);
});

async function openBrief(site = { text: 'Trains run at night.' }) {
  services.pages.setSite(PAGE_URL, site);
  await store.dispatch(openUrl(PAGE_URL, 'currentTab'));
  await store.dispatch(openPageBrief());
}

function getStatus() {
  return selectBriefStatus(store.getState());
}

function waitUntilGenerating() {
  return waitUntilState(store, state => selectBriefStatus(state).state === 'generating');
}

test('the sheet checks availability first', () => {
  store.dispatch(openPageBrief());

  expect(getStatus()).toEqual({ state: 'checking' });
});

test('the answer is requested in the language of the app', async () => {
  store.dispatch(changeSettings({ language: 'ar' }));
  await openBrief();

  await store.dispatch(generateBrief());

  expect(services.systemModel.requests[0].messages[0].content).toContain('Write in Arabic');
});

test.each([
  ['without text', { text: '' }, 'noText'],
  ['that failed to load', { response: 'fail' }, 'unreadablePage'],
])('a page %s does not reach the model', async (_case, site, failure) => {
  await openBrief(site);

  await store.dispatch(generateBrief());

  expect(getStatus()).toEqual({ state: 'error', failure });
  expect(services.systemModel.requests).toEqual([]);
});

test('a model that stops being ready after the check is reported as unavailable', async () => {
  await openBrief();
  services.systemModel.setReady(false);

  await store.dispatch(generateBrief());

  expect(getStatus()).toEqual({ state: 'unavailable' });
});

test.each([
  ['closing the sheet', closePageBrief()],
  ['changing an option', setBriefOptions({ mode: 'explain' })],
])('%s aborts the request', async (_case, action) => {
  await openBrief();
  services.systemModel.queueAnswer('stall');
  store.dispatch(generateBrief());
  await waitUntilGenerating();

  store.dispatch(action);

  expect(services.systemModel.requests[0].signal.aborted).toBe(true);
});

test('an answer that arrives after Cancel is discarded', async () => {
  await openBrief();
  jest.spyOn(services.systemModel, 'completeChat').mockImplementation(async () => {
    store.dispatch(cancelBrief());
    return createSuccess('A late answer');
  });

  await store.dispatch(generateBrief());

  expect(getStatus()).toEqual({ state: 'cancelled' });
});

test('returning to a mode shows its brief without a new request', async () => {
  await openBrief();
  services.systemModel.queueAnswer(createSuccess('The summary'));
  await store.dispatch(generateBrief());
  await store.dispatch(generateBrief({ mode: 'explain' }));

  store.dispatch(setBriefOptions({ mode: 'summarize' }));

  expect(getStatus()).toMatchObject({ state: 'done', result: 'The summary' });
});

test('a brief is not kept after the sheet closes', async () => {
  await openBrief();
  await store.dispatch(generateBrief());

  store.dispatch(closePageBrief());
  await store.dispatch(openPageBrief());

  expect(getStatus()).toEqual({ state: 'idle' });
});

test.each(['currentTab', 'newTab'])('opening another page with target %s closes the sheet', async target => {
  await openBrief();

  await store.dispatch(openUrl('https://oven.example/', target));

  expect(selectIsBriefOpen(store.getState())).toBe(false);
});
