import { createContext, useCallback, useMemo, useState } from 'react';
import type { Item } from '../../domain/library/records';

export type Selection = ReturnType<typeof useSelection>;

/** Passes `checkedIds` to the rows, so that a selection tap does not render the list and all of its cells. */
export const CheckedIdsContext = createContext<Selection['checkedIds']>(undefined);

/** Multi-select among the listed `items`. An item that leaves the list no longer counts as selected. */
export function useSelection(items: readonly Item[]) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const itemIds = useMemo(
    () => (checkedIds ? items.map(item => item.id).filter(id => checkedIds.has(id)) : []),
    [checkedIds, items],
  );

  const toggleItem = useCallback(({ id }: Item) => {
    setCheckedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) {
        nextIds.delete(id);
      } else {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);
  const endSelection = useCallback(() => setCheckedIds(undefined), []);

  return {
    isActive: checkedIds !== undefined,
    /** `undefined` outside multi-select. */
    checkedIds,
    itemIds,
    hasAllItems: items.length > 0 && itemIds.length === items.length,
    toggleItem,
    selectAll: () => setCheckedIds(new Set(items.map(item => item.id))),
    startEmptySelection: () => setCheckedIds(new Set()),
    endSelection,
  };
}
