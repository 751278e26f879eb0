export type Tier = 'free' | 'pro';

/** Pinned tabs count toward it. */
export const FREE_TAB_LIMIT = 5;
export const FREE_PINNED_TAB_LIMIT = 2;

export function canOpenTab(tier: Tier, tabCount: number): boolean {
  return tier === 'pro' || tabCount < FREE_TAB_LIMIT;
}

export function canPinTab(tier: Tier, pinnedTabCount: number): boolean {
  return tier === 'pro' || pinnedTabCount < FREE_PINNED_TAB_LIMIT;
}
