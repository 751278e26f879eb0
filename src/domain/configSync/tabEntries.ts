import { isBlankTab, tabSchema, type Tab } from '../browser/tab';
import { parseWebUrl } from '../url';
import { findItem, type VersionedList } from '../versionedList';
import { createDeletion, type ConfigEntry } from './configEntry';
import { applyListEntries, createItemEntry, createListEntries } from './listEntries';

const syncedTabSchema = tabSchema.omit({ background: true }).refine(tab => parseWebUrl(tab.url));

/** To other phones a blank tab is a closed one. `background` describes this phone only. */
export function createTabEntries(list: VersionedList<Tab>): ConfigEntry[] {
  return createListEntries(list, tab =>
    isBlankTab(tab) ? createDeletion(tab) : createItemEntry({ ...tab, background: undefined }),
  );
}

/** A new tab arrives in the background. The entry of `activeTabId` is skipped, so the page being read stays. */
export function applyTabEntries(
  list: VersionedList<Tab>,
  entries: readonly ConfigEntry[],
  activeTabId: string,
): VersionedList<Tab> {
  return applyListEntries(
    list,
    entries.filter(entry => entry.id !== activeTabId),
    syncedTabSchema.transform(tab => ({ ...tab, background: findItem(list.items, tab.id)?.background ?? true })),
  );
}
