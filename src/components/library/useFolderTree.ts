import { useMemo, useState } from 'react';
import { listFolderRows, listPathRowIds, searchFolderRows } from '../../domain/library/folderRows';
import type { FolderLocation } from '../../domain/library/records';
import { splitQuery } from '../../domain/library/searchText';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';

export type FolderTree = ReturnType<typeof useFolderTree>;

/** Holds the query and the expanded rows of a folder tree that starts expanded down to `initialLocation`. */
export function useFolderTree(initialLocation: FolderLocation | undefined) {
  const library = useAppSelector(selectLibrary);
  const [query, setQuery] = useState('');
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(
    () => new Set(initialLocation && listPathRowIds(library, initialLocation)),
  );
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

  return { rows, query, words, isSearching, expandedIds, setQuery, toggleRow, expandPath };
}
