import { z } from 'zod';

export const tierSchema = z.enum(['free', 'pro']);

export type Tier = z.infer<typeof tierSchema>;

/** What the server has granted to an account. Times are in epoch milliseconds. */
export const entitlementSchema = z.object({
  tier: tierSchema,
  expiresAt: z.number().nullable(),
  restoredAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Pinned tabs count toward it. */
export const FREE_TAB_LIMIT = 5;
export const FREE_PINNED_TAB_LIMIT = 2;

export function canOpenTab(tier: Tier, tabCount: number): boolean {
  return tier === 'pro' || tabCount < FREE_TAB_LIMIT;
}

export function canPinTab(tier: Tier, pinnedTabCount: number): boolean {
  return tier === 'pro' || pinnedTabCount < FREE_PINNED_TAB_LIMIT;
}

/** Returns `entitlement` itself unless it is a paid one that has expired by `now`. */
export function applyExpiry<Value extends Entitlement>(entitlement: Value, now: number): Value {
  const hasExpired = entitlement.tier === 'pro' && (entitlement.expiresAt ?? now) <= now;
  return hasExpired ? { ...entitlement, tier: 'free' } : entitlement;
}
