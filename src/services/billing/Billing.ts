import type { Result } from '../../domain/result';

export interface Receipt {
  readonly store: 'appStore' | 'googlePlay';
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  readonly token: string;
}

/** `pending` means that the store waits for an approval or a slow payment. `current` returns the receipt after that. */
export type BillingFailure = 'cancelled' | 'pending' | 'storeFailed';

/** The phone's app store, which sells one product: the Pro subscription. A receipt grants nothing until it is verified. */
export interface Billing {
  /**
   * Shows the store's payment sheet. If the store account already subscribes, returns that receipt without a charge.
   * `accountToken` is the purchase's `appAccountToken` in StoreKit, and its `obfuscatedAccountId` on Google Play.
   */
  purchase(accountToken: string): Promise<Result<Receipt, BillingFailure>>;
  /** Fetches the store account's subscription, or `null` if it has none. The store may ask for its password. */
  restore(): Promise<Result<Receipt | null, BillingFailure>>;
  /** Returns the receipt that the phone already holds. Never prompts. */
  current(): Promise<Receipt | null>;
}
