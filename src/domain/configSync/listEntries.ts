import type { z } from 'zod';
import { MAX_TOMBSTONE_COUNT, type ListItem, type VersionedList } from '../versionedList';
import { createDeletion, createEntry, parseContent, type ConfigEntry } from './configEntry';

/** Sorts the fields, so that equal items have equal content however they were built. */
export function createItemEntry<Item extends ListItem>({ id, updatedAt, ...fields }: Item): ConfigEntry {
  const sortedFields = Object.entries(fields).sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1));
  return createEntry({ id, updatedAt }, Object.fromEntries(sortedFields));
}

export function createListEntries<Item extends ListItem>(
  list: VersionedList<Item>,
  convertItem: (item: Item) => ConfigEntry = createItemEntry,
): ConfigEntry[] {
  return [...list.items.map(convertItem), ...list.tombstones.map(createDeletion)];
}

function parseItem<Item>(entry: ConfigEntry, itemSchema: z.ZodType<Item>): Item | undefined {
  const content = parseContent(entry);
  const { id, updatedAt } = entry;
  return typeof content === 'object' ? itemSchema.safeParse({ ...content, id, updatedAt }).data : undefined;
}

/** Replaces and removes the items of `list` that `entries` name. An entry that fails `itemSchema` changes nothing. */
export function applyListEntries<Item extends ListItem>(
  list: VersionedList<Item>,
  entries: readonly ConfigEntry[],
  itemSchema: z.ZodType<Item>,
): VersionedList<Item> {
  const itemsById = new Map(list.items.map(item => [item.id, item]));
  const tombstonesById = new Map(list.tombstones.map(tombstone => [tombstone.id, tombstone]));
  let hasChanged = false;
  for (const entry of entries) {
    const { id, updatedAt } = entry;
    const item = parseItem(entry, itemSchema);
    if (item) {
      itemsById.set(id, item);
      tombstonesById.delete(id);
    } else if (entry.deleted) {
      itemsById.delete(id);
      tombstonesById.set(id, { id, updatedAt });
    }
    hasChanged ||= item !== undefined || entry.deleted;
  }
  if (!hasChanged) {
    return list;
  }
  return {
    items: Array.from(itemsById.values()).sort(
      (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
    ),
    tombstones: Array.from(tombstonesById.values())
      .sort((first, second) => first.updatedAt - second.updatedAt)
      .slice(-MAX_TOMBSTONE_COUNT),
  };
}
