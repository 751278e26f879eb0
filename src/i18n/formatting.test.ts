import { formatDate, formatRelativeTime, formatTime } from './formatting';
import { i18n } from './i18n';

const NOW_MS = new Date(2027, 0, 8, 21, 41).getTime();
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

test.each([
  ['en', 1, '1 bookmark'],
  ['en', 1284, '1,284 bookmarks'],
  ['ar', 2, 'إشارتان'],
  ['ar', 3, '3 إشارات'],
  ['ar', 1004, '1,004 إشارات'],
  ['ar', 1284, '1,284 إشارة'],
])('%s writes the count %d as "%s"', async (language, count, expected) => {
  await i18n.changeLanguage(language);

  expect(i18n.t('general.bookmarkCount', { count })).toBe(expected);
});

test.each([
  ['en', ['Jan 8, 2027', '9:41 PM']],
  ['ar', ['8 يناير 2027', '9:41 م']],
])('dates and times follow the language %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect([formatDate(NOW_MS), formatTime(NOW_MS)]).toEqual(expected);
});

test.each([
  ['en', -HOUR_MS, 'just now'],
  ['en', MINUTE_MS - 1, 'just now'],
  ['en', MINUTE_MS, 'a minute ago'],
  ['en', 23 * HOUR_MS, '23 hours ago'],
  ['en', 30 * DAY_MS, '30 days ago'],
  ['en', 31 * DAY_MS, 'Dec 8, 2026'],
  ['ar', 2 * HOUR_MS, 'قبل ساعتين'],
  ['ar', 11 * DAY_MS, 'قبل 11 يومًا'],
])('%s writes an age of %d ms as "%s"', async (language, ageMs, expected) => {
  await i18n.changeLanguage(language);

  expect(formatRelativeTime(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});
