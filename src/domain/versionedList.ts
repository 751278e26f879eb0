import { z } from 'zod';
import { getNextUpdatedAt } from './getNextUpdatedAt';

/** Bounds the storage that closed tabs take on a phone that never syncs. */
export const MAX_TOMBSTONE_COUNT = 1_000;

const tombstoneSchema = z.object({ id: z.string(), updatedAt: z.number() });

export const listItemSchema = tombstoneSchema.extend({ order: z.number() });

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type ListItem = z.infer<typeof listItemSchema>;

/** The fields of an item that its list does not manage. */
export type ItemContent<Item extends ListItem> = Omit<Item, 'order' | 'updatedAt'>;

/** A short, ordered list that two phones can merge item by item: tabs, routing rules, emulations or extensions. */
export interface VersionedList<Item extends ListItem> {
  /** Sorted by `order`, then by `id`. */
  items: Item[];
  /** The removed items, oldest first. */
  tombstones: Tombstone[];
}

export function createListSchema<Item extends ListItem>(itemSchema: z.ZodType<Item>) {
  return z.object({ items: z.array(itemSchema), tombstones: z.array(tombstoneSchema) });
}

export function findItem<Item extends Tombstone>(items: readonly Item[], id: string): Item | undefined {
  return items.find(item => item.id === id);
}

export function appendItem<Content extends { id: string }>(
  list: VersionedList<Content & ListItem>,
  content: Content,
  now: number,
): VersionedList<Content & ListItem> {
  const order = (list.items.at(-1)?.order ?? -1) + 1;
  const updatedAt = getNextUpdatedAt(findItem(list.tombstones, content.id)?.updatedAt, now);
  return {
    items: [...list.items, { ...content, order, updatedAt }],
    tombstones: list.tombstones.filter(tombstone => tombstone.id !== content.id),
  };
}

/** Returns `list` itself if `fields` change nothing, so that an unchanged item cannot outrank another phone's edit. */
export function updateItem<Item extends ListItem>(
  list: VersionedList<Item>,
  id: string,
  fields: Partial<ItemContent<Item>>,
  now: number,
): VersionedList<Item> {
  const previous = findItem(list.items, id);
  if (!previous || JSON.stringify({ ...previous, ...fields }) === JSON.stringify(previous)) {
    return list;
  }
  const updated = { ...previous, ...fields, updatedAt: getNextUpdatedAt(previous.updatedAt, now) };
  return { ...list, items: list.items.map(item => (item.id === id ? updated : item)) };
}

export function removeItem<Item extends ListItem>(
  list: VersionedList<Item>,
  id: string,
  now: number,
): VersionedList<Item> {
  const previous = findItem(list.items, id);
  if (!previous) {
    return list;
  }
  return {
    items: list.items.filter(item => item.id !== id),
    tombstones: [...list.tombstones, { id, updatedAt: getNextUpdatedAt(previous.updatedAt, now) }].slice(
      -MAX_TOMBSTONE_COUNT,
    ),
  };
}

/**
 * Moves the item `id` to the index of the item `targetId`. A renumbered item gets `updatedAt + 1`, so that it cannot
 * outrank another phone's edit or removal.
 */
export function moveItem<Item extends ListItem>(
  list: VersionedList<Item>,
  id: string,
  targetId: string,
): VersionedList<Item> {
  const movedItem = findItem(list.items, id);
  const targetIndex = list.items.findIndex(item => item.id === targetId);
  if (!movedItem || targetIndex === -1) {
    return list;
  }
  const items = list.items.filter(item => item.id !== id);
  items.splice(targetIndex, 0, movedItem);
  return {
    ...list,
    items: items.map((item, order) =>
      item.order === order ? item : { ...item, order, updatedAt: item.updatedAt + 1 },
    ),
  };
}
