import { groupBy } from '../../groupBy';
import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import { getItemLocation } from '../folderTree';
import type { Library } from '../library';
import { allocateOrders } from '../ordering';
import type { PlanResult } from '../planResult';
import { getLocationId, partitionItems, type Item } from '../records';
import { adjustRecord } from '../recordVersions';
import { resolveSelection, summarizeItems } from '../selection';
import { listChildren } from '../tree';

export interface Reordering {
  readonly itemIds: readonly string[];
  /** A number is the index that the first item has in its folder afterwards. */
  readonly position: number | 'top' | 'bottom';
}

/** Returns the records that put `items`, which share one folder, at `position`. */
function reorderSiblings(library: Library, items: Item[], position: Reordering['position']): Item[] {
  const children = listChildren(library, getItemLocation(library, items[0]));
  const movedItems = new Set(items);
  const siblings = children.filter(child => !movedItems.has(child));
  const targetIndex =
    typeof position === 'number'
      ? Math.max(0, Math.min(position, siblings.length))
      : { top: 0, bottom: siblings.length }[position];
  if (items.every((item, offset) => children[targetIndex + offset] === item)) {
    return [];
  }
  const { firstOrder, step, renumberedSiblings } = allocateOrders(siblings, targetIndex, items.length);
  const reorderedItems = items.map((item, offset) => adjustRecord(item, { order: firstOrder + offset * step }));
  return [...reorderedItems, ...renumberedSiblings];
}

/** Moves each item to `position` within its own folder. Items of one folder keep their relative order. */
export function planReorder(library: Library, { itemIds, position }: Reordering, context: PlanContext): PlanResult {
  const items = resolveSelection(library, itemIds);
  if (items.length === 0) {
    return createFailure('notFound');
  }
  const siblingGroups = groupBy(items, item => getLocationId(getItemLocation(library, item)));
  const records = Array.from(siblingGroups.values()).flatMap(group => reorderSiblings(library, group, position));
  return records.length === 0
    ? createFailure('unchanged')
    : createSuccess(createChange(context, summarizeItems('reorder', items), partitionItems(records)));
}
