import { getOutcome, prependRequest } from './requestLog';

const ALLOWED = { method: 'list_tabs', result: 'allowed' };
const WRONG_TOKEN = { method: null, result: 'wrongToken' };

/** The time of each report is its index. */
function createLog(reports) {
  return reports.reduce((log, report, index) => prependRequest(log, { ...report, at: index }), []);
}

test('the log keeps the last 200 requests, newest first', () => {
  const log = createLog(Array(250).fill(ALLOWED));

  expect([log.length, log[0].at, log.at(-1).at]).toEqual([200, 249, 50]);
});

test('a repeated rejection is counted in one entry', () => {
  const log = createLog([ALLOWED, ...Array(500).fill(WRONG_TOKEN)]);

  expect(log).toMatchObject([{ ...WRONG_TOKEN, count: 500, at: 500 }, ALLOWED]);
});

test.each([
  ['allowed', 'allowed'],
  ['approvalTimeout', 'denied'],
  ['wrongToken', 'rejected'],
])('the result %s has the outcome %s', (result, expectedOutcome) => {
  expect(getOutcome(result)).toBe(expectedOutcome);
});
