import { createMockGooglePlay } from '../../../tests/support/stores/mockGooglePlay';

const EXPIRES_AT = Date.UTC(2099, 0, 1);

let googlePlay;

beforeEach(() => {
  googlePlay = createMockGooglePlay();
});

test.each(['..', 'a/b', 'a?b', 'a b'])('refuses the malformed token "%s"', async token => {
  expect(await googlePlay.verifier.readSubscriptionId(token)).toBeNull();
});

test.each([
  ['ACTIVE', EXPIRES_AT],
  ['IN_GRACE_PERIOD', EXPIRES_AT],
  ['CANCELED', EXPIRES_AT],
  ['PENDING', null],
  ['PENDING_PURCHASE_CANCELED', null],
  ['PAUSED', null],
  ['ON_HOLD', null],
  ['EXPIRED', null],
])('the state %s gives expiresAt %s', async (state, expiresAt) => {
  const token = googlePlay.createPurchase({ expiresAt: EXPIRES_AT });
  googlePlay.updateSubscription(token, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await googlePlay.verifier.fetchSubscription(token)).expiresAt).toBe(expiresAt);
});

test('treats a subscription that is too old to query as ended', async () => {
  const token = googlePlay.createPurchase();
  googlePlay.failRequests(410);

  expect(await googlePlay.verifier.fetchSubscription(token)).toEqual({ expiresAt: null });
});

test.each([401, 403, 429, 500, 503])('rejects for status %d', async status => {
  const token = googlePlay.createPurchase();
  googlePlay.failRequests(status);

  await expect(googlePlay.verifier.fetchSubscription(token)).rejects.toMatchObject({ status });
});
