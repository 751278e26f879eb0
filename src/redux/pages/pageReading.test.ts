import { connectMemoryPages } from '../../../tests/support/connectMemoryPages';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { MAX_PAGE_TEXT_LENGTH } from '../../domain/page/pageMessage';
import { NETWORK_TIMEOUT_MS } from '../../services/timeout';
import { addTab, closeTab } from '../tabs/tabThunks';
import { READ_TEXT_TIMEOUT_MS, readPageText } from './readPageText';
import { waitForPageLoad } from './waitForPageLoad';

const RAIL_URL = 'https://rail.test/';
const MAIN_TEXT = { source: 'main' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createBackgroundTab(site) {
  const services = createTestServices();
  const store = createTestStore(services);
  connectMemoryPages(store, services.pages);
  services.pages.setSite(RAIL_URL, site);
  const tabId = store.dispatch(addTab({ url: RAIL_URL, background: true })).value;
  return { store, tabId, pages: services.pages };
}

describe('waitForPageLoad', () => {
  test('resolves to the URL and title after a redirect', async () => {
    const { store, tabId } = createBackgroundTab({ redirectUrl: 'https://oven.test/' });

    const result = await store.dispatch(waitForPageLoad(tabId));

    expect(result.value).toEqual({ url: 'https://oven.test/', title: 'oven.test' });
  });

  test.each([
    ['fail', { ok: false, error: 'loadFailed' }],
    ['stall', { ok: false, error: 'timeout' }],
    ['partial', { ok: true }],
  ])('the response %s resolves to %j', async (response, expected) => {
    const { store, tabId } = createBackgroundTab({ response });

    const result = store.dispatch(waitForPageLoad(tabId));
    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

    expect(await result).toMatchObject(expected);
  });

  test('fails when the tab closes', async () => {
    const { store, tabId } = createBackgroundTab({ response: 'stall' });
    const result = store.dispatch(waitForPageLoad(tabId));

    store.dispatch(closeTab(tabId));

    expect((await result).error).toBe('noPage');
  });

  test('fails when the signal aborts', async () => {
    const { store, tabId } = createBackgroundTab({ response: 'stall' });
    const controller = new AbortController();
    const result = store.dispatch(waitForPageLoad(tabId, controller.signal));

    controller.abort();

    expect((await result).error).toBe('cancelled');
  });
});

describe('readPageText', () => {
  test('loads a tab that has no page and reads it', async () => {
    const { store, tabId } = createBackgroundTab({ title: 'Rail', text: 'Night trains' });

    const result = await store.dispatch(readPageText(tabId, MAIN_TEXT));

    expect(result.value).toEqual({ text: 'Night trains', isTruncated: false, url: RAIL_URL, title: 'Rail' });
  });

  test.each([
    [MAX_PAGE_TEXT_LENGTH, false],
    [MAX_PAGE_TEXT_LENGTH + 1, true],
  ])('a text of %i characters has isTruncated %s', async (length, isTruncated) => {
    const { store, tabId } = createBackgroundTab({ text: 'a'.repeat(length) });

    const result = await store.dispatch(readPageText(tabId, MAIN_TEXT));

    expect(result.value).toMatchObject({ text: 'a'.repeat(MAX_PAGE_TEXT_LENGTH), isTruncated });
  });

  test.each([
    [MAIN_TEXT, 'noText'],
    [{ source: 'selection' }, 'noSelection'],
    [{ selector: '.missing' }, 'noMatch'],
    [{ selector: 'p[' }, 'invalidSelector'],
  ])('%j on an empty page fails with %s', async (query, expectedFailure) => {
    const { store, tabId } = createBackgroundTab({ textBySelector: { 'p[': null } });

    const result = await store.dispatch(readPageText(tabId, query));

    expect(result.error).toBe(expectedFailure);
  });

  test('does not read the document under an error page', async () => {
    const { store, tabId, pages } = createBackgroundTab({ text: 'Night trains' });
    await store.dispatch(waitForPageLoad(tabId));
    pages.getView(RAIL_URL).emit({ type: 'failed', failure: 'network', url: 'https://oven.test/' });

    const result = await store.dispatch(readPageText(tabId, MAIN_TEXT));

    expect(result.error).toBe('loadFailed');
  });

  test('times out if the only reply has another request id', async () => {
    const { store, tabId, pages } = createBackgroundTab({ response: 'frozen' });
    await store.dispatch(waitForPageLoad(tabId));
    const result = store.dispatch(readPageText(tabId, MAIN_TEXT));

    pages.getView(RAIL_URL).sendMessage({ type: 'textRead', requestId: 'other', text: 'Forged' });
    await jest.advanceTimersByTimeAsync(READ_TEXT_TIMEOUT_MS);

    expect((await result).error).toBe('timeout');
  });
});
