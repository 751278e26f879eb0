import { redeemReceipt, STORE_TIMEOUT_MS } from './verification';

test('a store that never answers counts as unavailable after the timeout', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
  const verifier = { readSubscriptionId: () => new Promise(() => {}) };

  const verdict = redeemReceipt(() => verifier, 'uid', { store: 'appStore', token: 'token', isRestore: false });
  jest.advanceTimersByTime(STORE_TIMEOUT_MS);

  await expect(verdict).rejects.toMatchObject({ code: 'unavailable' });
});
