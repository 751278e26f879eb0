import { useDeferredValue, useMemo, useState } from 'react';
import { listProfiles } from '../../domain/library/profiles';
import { searchLibrary } from '../../domain/library/search';
import { splitQuery } from '../../domain/library/searchText';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { useSearchPreparation } from '../../hooks/useSearchPreparation';

export const SEARCH_SCOPES = ['thisProfile', 'allProfiles'] as const;

export type LibrarySearch = ReturnType<typeof useLibrarySearch>;

export function useLibrarySearch(currentProfileId: string) {
  const library = useAppSelector(selectLibrary);
  const isPreparing = useSearchPreparation(library);
  const [scope, setScope] = useState<(typeof SEARCH_SCOPES)[number]>('thisProfile');
  const [query, setQuery] = useState('');
  // The field shows each keystroke before its results are computed.
  const deferredQuery = useDeferredValue(query.trim());
  const words = useMemo(() => splitQuery(deferredQuery), [deferredQuery]);

  const results = useMemo(() => {
    const profileIds = scope === 'allProfiles' ? listProfiles(library).map(profile => profile.id) : [currentProfileId];
    return searchLibrary(library, isPreparing ? '' : deferredQuery, profileIds);
  }, [currentProfileId, deferredQuery, isPreparing, library, scope]);
  const items = useMemo(() => results.titleMatches.concat(results.urlMatches), [results]);

  return { isActive: words.length > 0, isPreparing, query, setQuery, scope, setScope, words, results, items };
}
