import { useIsFocused } from '@react-navigation/native';
import type { Library } from '../../domain/library/library';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';

/** The Browser stays mounted under every other screen. This keeps an edit in the Library from costing a lookup here. */
export function useLibraryWhileFocused(): Library {
  const isFocused = useIsFocused();
  return useAppSelector(selectLibrary, (previous, next) => previous === next || !isFocused);
}
