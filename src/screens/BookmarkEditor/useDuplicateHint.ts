import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findDuplicateBookmark } from '../../domain/library/duplicateBookmark';
import { getItemLocation } from '../../domain/library/folderTree';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';

/** Returns "Already bookmarked in …" if a bookmark of `profileId`, other than `editedId`, has `address`. */
export function useDuplicateHint(address: string, profileId?: string, editedId?: string): string | undefined {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const { getLocationPath } = useLibraryNames();
  const deferredAddress = useDeferredValue(address);
  const duplicate = useMemo(
    () => (profileId ? findDuplicateBookmark(library, deferredAddress, profileId, editedId) : undefined),
    [deferredAddress, editedId, library, profileId],
  );
  return duplicate
    ? t('library.editor.duplicate', { location: getLocationPath(getItemLocation(library, duplicate)) })
    : undefined;
}
