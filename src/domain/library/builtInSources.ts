import type { Source } from './records';

export const PEEKMARK_SOURCE_ID = 'peekmark';

const BUILT_IN_SOURCE_NAMES = {
  chrome: 'Chrome',
  safari: 'Safari',
  firefox: 'Firefox',
  edge: 'Edge',
  brave: 'Brave',
  [PEEKMARK_SOURCE_ID]: 'Peekmark',
};

export type BuiltInSourceId = keyof typeof BUILT_IN_SOURCE_NAMES;

/** These have the same ids on every phone, and are neither stored nor synced. */
export const BUILT_IN_SOURCES: readonly Source[] = Object.entries(BUILT_IN_SOURCE_NAMES).map(([id, name]) => ({
  id,
  name,
  isCustom: false,
  updatedAt: 0,
  deleted: false,
}));

export function isBuiltInSourceId(id: string): id is BuiltInSourceId {
  return BUILT_IN_SOURCES.some(source => source.id === id);
}
