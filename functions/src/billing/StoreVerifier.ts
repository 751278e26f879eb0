import { z } from 'zod';

/** The bundle id on iOS and the package name on Android. */
export const APP_ID = 'app.peekmark';
/** The id of the Pro subscription in both stores. */
export const PRO_PRODUCT_ID = 'peekmark_pro';

export const storeSchema = z.enum(['appStore', 'googlePlay']);

export type Store = z.infer<typeof storeSchema>;

export interface Subscription {
  /** The end of access in epoch milliseconds, or `null` if the store grants none, as after a refund. */
  readonly expiresAt: number | null;
  /** The id of the earlier subscription that this one continues. */
  readonly replacedId?: string;
  /** The value of `getAccountToken` that the app attached to the purchase. */
  readonly accountToken?: string;
  /** A sandbox or license tester's purchase, which costs nothing. */
  readonly isTest?: boolean;
  /** Tells the store that access was granted. Present only while the store waits for that. */
  readonly acknowledgePurchase?: () => Promise<unknown>;
}

/** Both methods reject if the store gives no definite answer, so that an outage is never taken for a refusal. */
export interface StoreVerifier {
  /** Returns the id that the subscription keeps across renewals, or `null` if `token` is not a genuine receipt. */
  readSubscriptionId(token: string): Promise<string | null>;
  /** Returns the current state, or `null` unless the store knows it as a purchase of Pro in this app. */
  fetchSubscription(subscriptionId: string): Promise<Subscription | null>;
}

export type GetVerifier = (store: Store) => StoreVerifier;
