import {
  APIError,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { encodeSegment } from '../../../tests/support/stores/appleSigner';
import { createMockAppStore } from '../../../tests/support/stores/mockAppStore';

let appStore;

beforeEach(() => {
  appStore = createMockAppStore();
});

async function fetchSubscription(token) {
  return appStore.verifier.fetchSubscription(await appStore.verifier.readSubscriptionId(token));
}

test.each(['text', 'a.b.c', '../history'])('refuses the malformed token %s', async token => {
  expect(await appStore.verifier.readSubscriptionId(token)).toBeNull();
});

test('refuses a transaction whose payload was changed after signing', async () => {
  const [header, payload, signature] = appStore.createPurchase().split('.');
  const changedPayload = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), originalTransactionId: '1' };

  const id = await appStore.verifier.readSubscriptionId([header, encodeSegment(changedPayload), signature].join('.'));

  expect(id).toBeNull();
});

test.each(['Xcode', 'LocalTesting'])('refuses a transaction from the environment %s', async environment => {
  expect(await appStore.verifier.readSubscriptionId(appStore.createPurchase({ environment }))).toBeNull();
});

test.each([
  ['Production', false],
  ['Sandbox', true],
])('asks the %s server about its own transaction, and sets isTest to %s', async (environment, isTest) => {
  const token = appStore.createPurchase({ environment, expiresAt: 1_000 });

  expect(await fetchSubscription(token)).toEqual({ expiresAt: 1_000, isTest });
});

test('gives a renewal the id of the original purchase', async () => {
  const token = appStore.createPurchase();

  const renewalId = await appStore.verifier.readSubscriptionId(appStore.createRenewalToken(token));

  expect(renewalId).toMatch(/^\d+$/);
  expect(renewalId).toBe(await appStore.verifier.readSubscriptionId(token));
});

test('does not refuse a receipt while the certificate check is unreachable', async () => {
  const error = new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
  jest.spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeTransaction').mockRejectedValueOnce(error);

  await expect(appStore.verifier.readSubscriptionId(appStore.createPurchase())).rejects.toBe(error);
});

test('grants access until the end of the billing grace period', async () => {
  const token = appStore.createPurchase({ expiresAt: 1_000 });
  appStore.updateSubscription(token, {
    status: Status.BILLING_GRACE_PERIOD,
    renewal: { gracePeriodExpiresDate: 2_000 },
  });

  expect(await fetchSubscription(token)).toEqual({ expiresAt: 2_000, isTest: false });
});

test('grants no access during billing retry', async () => {
  const token = appStore.createPurchase();
  appStore.updateSubscription(token, { status: Status.BILLING_RETRY });

  expect(await fetchSubscription(token)).toEqual({ expiresAt: null, isTest: false });
});

test('refuses a subscription that has since changed to another product', async () => {
  const token = appStore.createPurchase();
  appStore.updateSubscription(token, { transaction: { productId: 'other_product' } });

  expect(await fetchSubscription(token)).toBeNull();
});

test('refuses a transaction that the store does not know', async () => {
  expect(await appStore.verifier.fetchSubscription('1')).toBeNull();
});

test.each([
  [401, undefined],
  [404, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE],
  [429, APIError.RATE_LIMIT_EXCEEDED],
  [500, APIError.GENERAL_INTERNAL],
])('rejects for status %d with error code %s', async (status, errorCode) => {
  const token = appStore.createPurchase();
  appStore.failRequests(status, errorCode);

  await expect(fetchSubscription(token)).rejects.toMatchObject({ httpStatusCode: status });
});
