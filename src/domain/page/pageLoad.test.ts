import { applyLoadEvent, createPageLoad, MAX_PAGE_TITLE_LENGTH, startAppRequest } from './pageLoad';

const RAIL_URL = 'https://rail.test/';
const BANK_URL = 'https://bank.test/';

function applyEvents(load, ...events) {
  return events.reduce(applyLoadEvent, load);
}

function createDetailsEvent(title) {
  return { type: 'detailsChanged', title, canGoBack: false, canGoForward: false };
}

const railLoad = applyEvents(
  createPageLoad(RAIL_URL),
  { type: 'committed', url: RAIL_URL },
  createDetailsEvent('Rail'),
  {
    type: 'progressed',
    progress: 1,
  },
);

test('a navigation that the page starts leaves the address unchanged', () => {
  const load = applyEvents(railLoad, { type: 'started', url: BANK_URL });

  expect(load).toMatchObject({ url: RAIL_URL, isCommitted: true, pendingUrl: BANK_URL });
});

test('a request of the app covers the previous document', () => {
  expect(startAppRequest(railLoad, BANK_URL)).toMatchObject({ url: BANK_URL, isCommitted: false });
});

test('a reload leaves the document uncovered', () => {
  expect(startAppRequest(railLoad, RAIL_URL).isCommitted).toBe(true);
});

test('a failed navigation covers the previous document', () => {
  const load = applyEvents(railLoad, { type: 'failed', failure: 'network', url: BANK_URL });

  expect(load).toMatchObject({ url: BANK_URL, isCommitted: false });
});

test('a request of the app that ends without a document fails', () => {
  const load = applyEvents(startAppRequest(railLoad, BANK_URL), { type: 'progressed', progress: 1 });

  expect(load).toMatchObject({ failure: 'stopped', isCommitted: false });
});

test('a URL change of the outgoing document does not count as the response', () => {
  const load = applyEvents(startAppRequest(railLoad, BANK_URL), { type: 'committed', url: `${RAIL_URL}?page=2` });

  expect(load).toMatchObject({ url: BANK_URL, isCommitted: false, pendingUrl: BANK_URL });
});

test('a link to a fragment awaits no response', () => {
  expect(applyEvents(railLoad, { type: 'started', url: `${RAIL_URL}#fares` })).toBe(railLoad);
});

test('a new document does not inherit the previous title', () => {
  expect(applyEvents(railLoad, { type: 'committed', url: BANK_URL }).title).toBe('');
});

test.each(['about:blank', 'data:text/html,Hello', 'file:///notes.txt'])('a committed %s is blocked', url => {
  const load = applyEvents(railLoad, { type: 'committed', url });

  expect(load).toMatchObject({ url: RAIL_URL, failure: 'blocked', isCommitted: false });
});

test('a title is one line of bounded length', () => {
  const { title } = applyEvents(railLoad, createDetailsEvent(`Night\ntrain${'s'.repeat(10_000)}`));

  expect(title).toBe('Night train'.padEnd(MAX_PAGE_TITLE_LENGTH, 's'));
});
