import { z } from 'zod';
import { listItemSchema, type ItemContent } from '../versionedList';

const TAB_BLOCK_SIZE = 8;

export const tabSchema = listItemSchema.extend({
  /** An http or https URL, or an empty string for a blank tab. */
  url: z.string().regex(/^(?:https?:\/\/|$)/),
  title: z.string(),
  pinned: z.boolean(),
  /** The tab has not been opened on this phone yet, so its page is not loaded. */
  background: z.boolean(),
  emulationId: z.string().nullable(),
});

export type Tab = z.infer<typeof tabSchema>;

export function createBlankTab(id: string): ItemContent<Tab> {
  return { id, url: '', title: '', pinned: false, background: false, emulationId: null };
}

export function isBlankTab(tab: Tab): boolean {
  return tab.url === '';
}

/** Returns the pinned tabs and then the others. An empty group is omitted. */
export function splitByPinned(tabs: readonly Tab[]) {
  const groups = [
    { kind: 'pinned', tabs: tabs.filter(tab => tab.pinned) },
    { kind: 'unpinned', tabs: tabs.filter(tab => !tab.pinned) },
  ] as const;
  return groups.filter(group => group.tabs.length > 0);
}

/** Returns three blocks of `tabs` around `tab`. The result moves by whole blocks, so it rarely changes with `tab`. */
export function listTabsAround(tabs: readonly Tab[], tab: Tab): Tab[] {
  const count = 3 * TAB_BLOCK_SIZE;
  const blockIndex = Math.floor(tabs.indexOf(tab) / TAB_BLOCK_SIZE);
  const startIndex = Math.max(Math.min((blockIndex - 1) * TAB_BLOCK_SIZE, tabs.length - count), 0);
  return tabs.slice(startIndex, startIndex + count);
}
