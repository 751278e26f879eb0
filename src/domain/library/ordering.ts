import type { Item } from './records';
import { adjustRecord } from './recordVersions';

/** The distance between appended siblings. It allows 20 insertions at one index before any renumbering. */
export const ORDER_GAP = 2 ** 20;

export function compareItems(first: Item, second: Item): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Sorts `items` in place. They are often in order already, which the sort of Hermes does not exploit. */
export function sortItems<Value extends Item>(items: Value[]): Value[] {
  const isSorted = items.every((item, index) => index === 0 || items[index - 1].order < item.order);
  return isSorted ? items : items.sort(compareItems);
}

/** Returns the items of the sorted lists `first` and `second` as one sorted list. */
export function mergeSortedItems(first: readonly Item[], second: readonly Item[]): Item[] {
  const items: Item[] = [];
  let secondIndex = 0;
  for (const item of first) {
    while (secondIndex < second.length && compareItems(second[secondIndex], item) < 0) {
      items.push(second[secondIndex++]);
    }
    items.push(item);
  }
  return items.concat(second.slice(secondIndex));
}

/** Returns the `order` that puts an item after all of the sorted `siblings`. */
export function getNextOrder(siblings: readonly Item[]): number {
  return (siblings.at(-1)?.order ?? 0) + ORDER_GAP;
}

export interface OrderRange {
  readonly firstOrder: number;
  readonly step: number;
  /** New versions of the siblings that had to make room. */
  readonly renumberedSiblings: readonly Item[];
}

/** Allocates `count` order values in front of `siblings[index]`. */
export function allocateOrders(siblings: readonly Item[], index: number, count: number): OrderRange {
  if (index === siblings.length) {
    return { firstOrder: getNextOrder(siblings), step: ORDER_GAP, renumberedSiblings: [] };
  }
  if (index === 0) {
    return { firstOrder: siblings[0].order - count * ORDER_GAP, step: ORDER_GAP, renumberedSiblings: [] };
  }
  const lowerOrder = siblings[index - 1].order;
  const step = Math.floor((siblings[index].order - lowerOrder) / (count + 1));
  if (step > 0) {
    return { firstOrder: lowerOrder + step, step, renumberedSiblings: [] };
  }
  const firstOrder = lowerOrder + ORDER_GAP;
  const renumberedSiblings = siblings
    .slice(index)
    .map((sibling, offset) => adjustRecord(sibling, { order: firstOrder + (count + offset) * ORDER_GAP }));
  return { firstOrder, step: ORDER_GAP, renumberedSiblings };
}
