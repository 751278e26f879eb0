import { useMemo, useState } from 'react';
import { listFolderRows, listPathRowIds, searchFolderRows } from '../../domain/library/folderRows';
import { hasLocation, listProfiles } from '../../domain/library/profiles';
import type { FolderLocation } from '../../domain/library/records';
import { splitQuery } from '../../domain/library/searchText';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';

export type FolderTree = ReturnType<typeof useFolderTree>;

/** Holds the state of a folder tree. It starts expanded down to `initialLocation`, or else by one level. */
export function useFolderTree(initialLocation: FolderLocation | undefined, movedItemIds?: readonly string[]) {
  const library = useAppSelector(selectLibrary);
  const [query, setQuery] = useState('');
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(
    () =>
      new Set(initialLocation ? listPathRowIds(library, initialLocation) : listProfiles(library).map(({ id }) => id)),
  );
  const movedIds = useMemo(() => new Set(movedItemIds), [movedItemIds]);
  const words = useMemo(() => splitQuery(query), [query]);
  const isSearching = words.length > 0;
  const rows = useMemo(
    () => (isSearching ? searchFolderRows(library, words) : listFolderRows(library, id => expandedIds.has(id))),
    [library, isSearching, words, expandedIds],
  );

  function toggleRow(rowId: string) {
    setExpandedIds(ids => new Set(ids.has(rowId) ? [...ids].filter(id => id !== rowId) : [...ids, rowId]));
  }

  function expandPath(location: FolderLocation) {
    setExpandedIds(ids => new Set([...ids, ...listPathRowIds(library, location)]));
  }

  function isSelectable(location: FolderLocation): boolean {
    return hasLocation(library, location) && !listPathRowIds(library, location).some(id => movedIds.has(id));
  }

  return { rows, query, words, isSearching, expandedIds, movedIds, setQuery, toggleRow, expandPath, isSelectable };
}
