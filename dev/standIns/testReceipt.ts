import { createId } from '../../src/services/createId';

export const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** What the stand-in store answers about a purchase. During an `outage` it does not answer. */
export type TestPurchaseState = 'paid' | 'renewed' | 'refunded' | 'lapsed' | 'outage';

/** The token holds the end of its first period, so the stand-in store needs no record of a new purchase. */
export function createTestReceipt(expiresAt = Date.now() + SUBSCRIPTION_PERIOD_MS) {
  return { store: 'googlePlay', token: `test.${expiresAt}.${createId()}` } as const;
}

export function isTestToken(token: string): boolean {
  return /^test\.\d+\.[\w-]+$/.test(token);
}

/** Returns the time until which the purchase grants access, or `null` if it grants none. */
export function getTestPurchaseExpiry(token: string, state: TestPurchaseState = 'paid'): number | null {
  const firstExpiry = Number(token.split('.')[1]);
  switch (state) {
    case 'paid':
      return firstExpiry;
    case 'renewed':
      return firstExpiry + SUBSCRIPTION_PERIOD_MS;
    case 'lapsed':
      return firstExpiry - SUBSCRIPTION_PERIOD_MS;
    case 'refunded':
      return null;
    case 'outage':
      throw new Error('The stand-in store has an outage');
  }
}
