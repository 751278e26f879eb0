import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsTabShown } from '../../redux/pages/pageSelectors';
import { areaVisibilityChanged } from '../../redux/pages/pagesSlice';
import { ensureLivePage } from '../../redux/pages/pageThunks';
import { selectActiveTab } from '../../redux/tabs/tabsSlice';
import { PageLayer } from './PageLayer';
import { useLiveTabIds } from './useLiveTabIds';

/** Fills its parent with the active tab's page, over the other live pages. Unmounting it makes them all reload. */
export function PageStack() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const tabIds = useLiveTabIds({ isOffscreen: false });
  const { id: activeTabId, url: activeUrl } = useAppSelector(selectActiveTab);
  const isShown = useAppSelector(state => selectIsTabShown(state, activeTabId));
  const needsPage = isShown && activeUrl !== '';

  useEffect(() => {
    dispatch(areaVisibilityChanged(isFocused));
  }, [dispatch, isFocused]);

  useEffect(() => {
    if (needsPage) {
      dispatch(ensureLivePage(activeTabId));
    }
  }, [dispatch, needsPage, activeTabId]);

  return (
    <View style={styles.stack}>
      {tabIds.map(tabId => (
        <PageLayer key={tabId} tabId={tabId} isActive={tabId === activeTabId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
});
