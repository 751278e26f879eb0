import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import { selectLivePages } from '../../redux/pages/pagesSlice';

export function useLiveTabIds({ isOffscreen }: { isOffscreen: boolean }): string[] {
  return useAppSelector(
    state =>
      selectLivePages(state)
        .filter(page => page.isOffscreen === isOffscreen)
        .map(page => page.tabId),
    shallowEqual,
  );
}
