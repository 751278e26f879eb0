/* eslint-env jest */
import { randomInt } from 'node:crypto';
import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { SUBSCRIPTION_PERIOD_MS } from '../../../dev/standIns/testReceipt';
import { createAppStoreVerifier } from '../../../functions/src/billing/appStoreVerifier';
import { APP_ID, PRO_PRODUCT_ID } from '../../../functions/src/billing/StoreVerifier';
import { createAppleSigner, createKeyPair } from './appleSigner';

const appleSigner = createAppleSigner();

/** Returns the real verifier, with a mock of Apple's "Get All Subscription Statuses" endpoint behind it. */
export function createMockAppStore() {
  const subscriptionsByToken = new Map();
  let errorReply = null;

  function createTransaction({
    appId = APP_ID,
    productId = PRO_PRODUCT_ID,
    expiresAt = Date.now() + SUBSCRIPTION_PERIOD_MS,
    accountToken,
    isTest = false,
    environment = isTest ? 'Sandbox' : 'Production',
  }) {
    const transactionId = String(randomInt(2 ** 47));
    return {
      transactionId,
      originalTransactionId: transactionId,
      bundleId: appId,
      productId,
      type: 'Auto-Renewable Subscription',
      expiresDate: expiresAt,
      appAccountToken: accountToken,
      signedDate: Date.now(),
      environment,
    };
  }

  function createResponse(path, serverEnvironment) {
    if (errorReply) {
      return Response.json({ errorCode: errorReply.errorCode }, { status: errorReply.status });
    }
    const subscription = [...subscriptionsByToken.values()].find(
      ({ transaction }) => path === `/inApps/v1/subscriptions/${transaction.originalTransactionId}`,
    );
    if (subscription?.transaction.environment !== serverEnvironment) {
      return Response.json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND }, { status: 404 });
    }
    const { status, transaction, renewal } = subscription;
    const { originalTransactionId, bundleId, environment } = transaction;
    const lastTransaction = {
      originalTransactionId,
      status,
      signedTransactionInfo: appleSigner.signPayload(transaction),
      signedRenewalInfo: appleSigner.signPayload({ originalTransactionId, environment, ...renewal }),
    };
    const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }];
    return Response.json({ environment, bundleId, data });
  }

  function updateSubscription(token, { transaction, ...fields }) {
    const subscription = subscriptionsByToken.get(token);
    Object.assign(subscription, fields);
    Object.assign(subscription.transaction, transaction);
  }

  // The client has no setting for its address, and sends every request through this method.
  jest.spyOn(AppStoreServerAPIClient.prototype, 'makeFetchRequest').mockImplementation(async function (path) {
    return createResponse(path, this.urlBase.includes('sandbox') ? 'Sandbox' : 'Production');
  });

  return {
    verifier: createAppStoreVerifier({
      privateKey: createKeyPair().privateKey,
      keyId: 'key-id',
      issuerId: 'issuer-id',
      appAppleId: 1,
      rootCertificates: [appleSigner.rootCertificate],
      enableOnlineChecks: false,
    }),
    updateSubscription,
    /** Returns the token that the phone receives. */
    createPurchase(fields = {}) {
      const transaction = createTransaction(fields);
      const token = appleSigner.signPayload(transaction);
      subscriptionsByToken.set(token, { status: Status.ACTIVE, transaction });
      return token;
    },
    createForgedToken: () => createAppleSigner().signPayload(createTransaction({})),
    renewPurchase: (token, expiresAt) => updateSubscription(token, { transaction: { expiresDate: expiresAt } }),
    expirePurchase: token =>
      updateSubscription(token, { status: Status.EXPIRED, transaction: { expiresDate: Date.now() } }),
    refundPurchase: token =>
      updateSubscription(token, { status: Status.REVOKED, transaction: { revocationDate: Date.now() } }),
    /** Returns the token that the phone receives for the next period of the same subscription. */
    createRenewalToken: token =>
      appleSigner.signPayload({ ...subscriptionsByToken.get(token).transaction, transactionId: 'renewal' }),
    failRequests(status, errorCode) {
      errorReply = { status, errorCode };
    },
  };
}
