import { createFailure, createSuccess } from '../../src/domain/result';
import type { Billing, BillingFailure, Receipt } from '../../src/services/billing/Billing';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { createMemoryStorage } from './memoryStorage';
import { createTestReceipt, getTestPurchaseExpiry } from './testReceipt';

const RECEIPT_KEY = 'receipt';

/** An `interrupted` purchase is paid but never returns, as if the app had been closed on the payment sheet. */
export type FakeStoreOutcome = 'success' | 'interrupted' | BillingFailure;

export interface FakeBilling extends Billing {
  /** Applies to every later purchase and restore. */
  setOutcome(outcome: FakeStoreOutcome): void;
  /** Drops the receipt, as a store does once a subscription has ended. */
  removeReceipt(): Promise<void>;
}

/** A store that charges nothing. Its account is free until a purchase, whose test receipt it keeps in `storage`. */
export function createFakeBilling(storage: KeyValueStorage = createMemoryStorage()): FakeBilling {
  let outcome: FakeStoreOutcome = 'success';

  async function readReceipt(): Promise<Receipt | null> {
    const entries = await storage.getMany([RECEIPT_KEY]);
    const receipt: Receipt | null = JSON.parse(entries[RECEIPT_KEY] ?? 'null');
    return receipt && (getTestPurchaseExpiry(receipt.token) ?? 0) > Date.now() ? receipt : null;
  }

  function findFailure() {
    return outcome === 'success' || outcome === 'interrupted' ? undefined : createFailure(outcome);
  }

  async function completePurchase() {
    const receipt = (await readReceipt()) ?? createTestReceipt();
    await storage.setMany({ [RECEIPT_KEY]: JSON.stringify(receipt) });
    return outcome === 'interrupted' ? new Promise<never>(() => {}) : createSuccess(receipt);
  }

  return {
    purchase: async () => findFailure() ?? completePurchase(),
    restore: async () => findFailure() ?? createSuccess(await readReceipt()),
    current: readReceipt,
    setOutcome(value) {
      outcome = value;
    },
    removeReceipt: () => storage.removeMany([RECEIPT_KEY]),
  };
}
