import { canLoadInPage, hasPermittedHost, isExternalAppUrl } from './navigationPolicy';

const RULES = [{ id: 'rule', pattern: 'routed.test', target: 'external', order: 0, updatedAt: 0 }];

test.each([
  ['https://rail.test/', true, true],
  ['https://routed.test/', false, true],
  ['about:blank', false, true],
  ['data:text/html,Hello', false, true],
  ['blob:https://rail.test/1', false, true],
  ['file:///notes.txt', false, false],
  ['mailto:desk@rail.test', false, false],
])('%s loads in the top frame: %s, and in a subframe: %s', (url, expectedInTopFrame, expectedInSubframe) => {
  expect(canLoadInPage({ url, isTopFrame: true }, RULES)).toBe(expectedInTopFrame);
  expect(canLoadInPage({ url, isTopFrame: false }, RULES)).toBe(expectedInSubframe);
});

test.each([
  ['https://rail.test/', 'https://rail.test/fares', true],
  ['https://rail.test/', 'https://www.rail.test/', true],
  ['https://www.rail.test/', 'https://rail.test/', true],
  ['http://rail.test/', 'https://www.rail.test/', true],
  ['https://rail.test/', 'http://rail.test/', false],
  ['https://rail.test/', 'https://shop.rail.test/', false],
  ['https://rail.test/', 'https://rail.test:8443/', false],
  ['https://rail.test/', 'https://rail.test@oven.test/', false],
  ['', 'about:blank', false],
])('permission for %j covers %s: %s', (permittedUrl, url, expected) => {
  expect(hasPermittedHost(url, permittedUrl)).toBe(expected);
});

test.each(['mailto:desk@rail.test', 'tel:+15550100', 'maps://?q=Venice'])('%s may go to another app', url => {
  expect(isExternalAppUrl(url)).toBe(true);
});

test.each(['file', 'FILE', 'javascript', ' javascript', 'java\nscript', 'content', 'intent', 'data', 'peekmark'])(
  'a URL with the scheme %j never goes to another app',
  scheme => {
    expect(isExternalAppUrl(`${scheme}://target`)).toBe(false);
  },
);
