import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { APP_ID, PRO_PRODUCT_ID, type StoreVerifier } from './StoreVerifier';

/** The token becomes a segment of the request's path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** A cancelled subscription only stops renewing. A revoked one is reported as expired. */
const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_CANCELED'];
/** The HTTP statuses for a token that is unknown or belongs to another app. */
const UNKNOWN_TOKEN_STATUSES = [400, 404];
/** The HTTP status for a subscription that ended more than 60 days ago. */
const GONE_STATUS = 410;

const httpErrorSchema = z.object({ status: z.number() });

export function createGooglePlayVerifier({ purchases }: androidpublisher_v3.Androidpublisher): StoreVerifier {
  return {
    readSubscriptionId: async token => (PURCHASE_TOKEN_PATTERN.test(token) ? token : null),

    async fetchSubscription(token) {
      let purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2;
      try {
        purchase = (await purchases.subscriptionsv2.get({ packageName: APP_ID, token })).data;
      } catch (error) {
        const status = httpErrorSchema.safeParse(error).data?.status;
        if (status === GONE_STATUS) {
          return { expiresAt: null };
        }
        if (status !== undefined && UNKNOWN_TOKEN_STATUSES.includes(status)) {
          return null;
        }
        throw error;
      }
      const lineItem = purchase.lineItems?.find(item => item.productId === PRO_PRODUCT_ID);
      if (!lineItem) {
        return null;
      }
      if (!lineItem.expiryTime || !PAID_STATES.includes(purchase.subscriptionState ?? '')) {
        return { expiresAt: null };
      }
      const acknowledgePurchase = () =>
        purchases.subscriptions.acknowledge({ packageName: APP_ID, subscriptionId: PRO_PRODUCT_ID, token });
      return {
        expiresAt: Date.parse(lineItem.expiryTime),
        replacedId: purchase.linkedPurchaseToken ?? undefined,
        accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
        isTest: Boolean(purchase.testPurchase),
        acknowledgePurchase:
          purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' ? acknowledgePurchase : undefined,
      };
    },
  };
}
