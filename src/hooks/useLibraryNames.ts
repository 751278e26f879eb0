import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createLibraryNames, type LibraryNames } from '../i18n/libraryNames';
import { selectLibrary } from '../redux/library/librarySelectors';
import { useAppSelector } from './useStore';

export function useLibraryNames(): LibraryNames {
  // Fallback names are translated, so the caller must render again when the language changes.
  useTranslation();
  const library = useAppSelector(selectLibrary);
  return useMemo(() => createLibraryNames(library), [library]);
}
