import type { Result } from '../../domain/result';
import type { Entitlement, Tier } from '../../domain/tier';
import type { Receipt } from './Billing';

export type ReceiptRefusal = 'invalidReceipt' | 'subscriptionEnded' | 'otherAccount';

/**
 * The verifications act on the signed-in account and write its entitlement document. They fail with `unreachable` if
 * the server or the store does not answer, or if the session has ended.
 */
export interface EntitlementService {
  /**
   * Calls `onEntitlement` with each version of the document that the server confirms, or `null` while there is none.
   * After `onError`, subscribe again. Returns the unsubscribe function.
   */
  watchEntitlement(
    uid: string,
    onEntitlement: (entitlement: Entitlement | null) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Reads the document from the server, independently of any listener. */
  fetchEntitlement(uid: string): Promise<Result<Entitlement | null, 'unreachable'>>;
  /** Checks `receipt` with its store and binds it to the account. */
  verifyReceipt(
    receipt: Receipt,
    options: { isRestore: boolean },
  ): Promise<Result<void, ReceiptRefusal | 'unreachable'>>;
  /** Checks every receipt of the account with its store again. `accountToken` is for `Billing.purchase`. */
  verifyEntitlement(): Promise<Result<{ tier: Tier; accountToken: string }, 'unreachable'>>;
}
