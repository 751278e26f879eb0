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

/** A new tab arrives in the background. An entry that would close, navigate or reload `activeTab` is skipped. */
export function applyTabEntries(
  list: VersionedList<Tab>,
  entries: readonly ConfigEntry[],
  activeTab: Tab,
): VersionedList<Tab> {
  const incomingTabSchema = syncedTabSchema
    .refine(tab => tab.id !== activeTab.id || (tab.url === activeTab.url && tab.emulationId === activeTab.emulationId))
    .transform(tab => ({ ...tab, background: findItem(list.items, tab.id)?.background ?? true }));
  const incomingEntries = entries.filter(entry => entry.id !== activeTab.id || !entry.deleted);
  return applyListEntries(list, incomingEntries, incomingTabSchema);
}
