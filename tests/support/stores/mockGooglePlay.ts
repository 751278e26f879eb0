import { randomUUID } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import { SUBSCRIPTION_PERIOD_MS } from '../../../dev/standIns/testReceipt';
import { createGooglePlayVerifier } from '../../../functions/src/billing/googlePlayVerifier';
import { APP_ID, PRO_PRODUCT_ID } from '../../../functions/src/billing/StoreVerifier';

const GET_PATH = /\/applications\/(?<appId>[^/]+)\/purchases\/subscriptionsv2\/tokens\/(?<token>[^/]+)$/;
const ACKNOWLEDGE_PATH =
  /\/applications\/(?<appId>[^/]+)\/purchases\/subscriptions\/[^/]+\/tokens\/(?<token>[^/]+):acknowledge$/;

function createErrorResponse(status, reason) {
  return Response.json({ error: { code: status, message: reason, errors: [{ reason }] } }, { status });
}

function createLineItems(expiresAt, productId = PRO_PRODUCT_ID) {
  return [{ productId, expiryTime: new Date(expiresAt).toISOString(), autoRenewingPlan: { autoRenewEnabled: true } }];
}

/** Returns the real verifier, with a mock of Google's `subscriptionsv2.get` and `subscriptions.acknowledge` behind it. */
export function createMockGooglePlay() {
  const purchasesByToken = new Map();
  let errorReply = null;

  async function createResponse(url, { method }) {
    if (errorReply?.methods.includes(method)) {
      return createErrorResponse(errorReply.status, 'backendError');
    }
    const { appId, token } = new URL(url).pathname.match(method === 'GET' ? GET_PATH : ACKNOWLEDGE_PATH).groups;
    const purchase = purchasesByToken.get(token);
    if (purchase?.appId !== appId) {
      return createErrorResponse(400, purchase ? 'purchaseTokenDoesNotMatchPackageName' : 'invalid');
    }
    if (method === 'GET') {
      return Response.json(purchase.resource);
    }
    updateSubscription(token, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
    return new Response(null, { status: 204 });
  }

  function getSubscription(token) {
    return purchasesByToken.get(token).resource;
  }

  function updateSubscription(token, fields) {
    Object.assign(getSubscription(token), fields);
  }

  const publisher = androidpublisher({
    version: 'v3',
    fetchImplementation: createResponse,
    noProxy: [/./],
    retry: false,
  });

  return {
    verifier: createGooglePlayVerifier(publisher),
    getSubscription,
    updateSubscription,
    /** Returns the token that the phone receives. */
    createPurchase({
      appId = APP_ID,
      productId,
      expiresAt = Date.now() + SUBSCRIPTION_PERIOD_MS,
      accountToken,
      linkedPurchaseToken,
      isTest,
    } = {}) {
      const token = randomUUID();
      const resource = {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: createLineItems(expiresAt, productId),
        linkedPurchaseToken,
        externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
        testPurchase: isTest ? {} : undefined,
      };
      purchasesByToken.set(token, { appId, resource });
      return token;
    },
    createForgedToken: () => randomUUID(),
    renewPurchase: (token, expiresAt) => updateSubscription(token, { lineItems: createLineItems(expiresAt) }),
    expirePurchase: token =>
      updateSubscription(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
        lineItems: createLineItems(Date.now()),
      }),
    refundPurchase: token =>
      updateSubscription(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
        canceledStateContext: { developerInitiatedCancellation: {} },
      }),
    failRequests(status, methods = ['GET', 'POST']) {
      errorReply = { status, methods };
    },
  };
}
