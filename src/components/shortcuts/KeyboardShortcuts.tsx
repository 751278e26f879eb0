import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { findShortcutAction, type ShortcutAction } from '../../domain/shortcuts/shortcuts';
import { useBookmarkPage } from '../../hooks/useBookmarkPage';
import { useKeyCombos } from '../../hooks/useKeyCombos';
import { useServices } from '../../hooks/useServices';
import { useShowBrowser } from '../../hooks/useShowBrowser';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { canCloseScreens } from '../../navigation/canCloseScreens';
import { endAddressEditing, selectTypedAddress, startAddressEditing } from '../../redux/browser/browserSlice';
import { requestTabClose, requestTabReload } from '../../redux/browser/browserThunks';
import { openPageBrief } from '../../redux/pageBrief/pageBriefThunks';
import { activateAdjacentTab } from '../../redux/shortcuts/activateAdjacentTab';
import { selectShortcuts } from '../../redux/shortcuts/shortcutSelectors';
import { selectActiveTab } from '../../redux/tabs/tabsSlice';
import { addTab } from '../../redux/tabs/tabThunks';

/** These act on the active tab, so it must be on screen. */
const TAB_ACTIONS: readonly ShortcutAction[] = ['closeTab', 'reload', 'bookmark', 'pageBrief'];

/** Runs the app's shortcuts. It is a component, not a root hook, so that what it selects does not render the app. */
export function KeyboardShortcuts() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { controls } = useServices().window;
  const showBrowser = useShowBrowser();
  const bookmarkPage = useBookmarkPage();
  const activeTab = useAppSelector(selectActiveTab);
  const hasTypedAddress = useAppSelector(state => Boolean(selectTypedAddress(state)));
  const shortcuts = useAppSelector(selectShortcuts);
  const combos = useMemo(() => Object.values(shortcuts), [shortcuts]);

  function focusAddressBar() {
    showBrowser();
    dispatch(startAddressEditing());
  }

  function showAdjacentTab(offset: 1 | -1) {
    dispatch(activateAdjacentTab(offset));
    showBrowser();
  }

  const handlers: Record<ShortcutAction, () => void> = {
    newTab: () => dispatch(addTab()).ok && focusAddressBar(),
    closeTab: () => dispatch(requestTabClose(activeTab.id)),
    nextTab: () => showAdjacentTab(1),
    previousTab: () => showAdjacentTab(-1),
    addressBar: focusAddressBar,
    reload: () => dispatch(requestTabReload(activeTab.id)),
    bookmark: bookmarkPage,
    pageBrief: () => dispatch(openPageBrief()),
    library: () => navigation.navigate('Library', undefined, { pop: true }),
    hide: () => controls?.hide(),
  };

  function canRunAction(action: ShortcutAction): boolean {
    const routes = navigation.getState()?.routes ?? [];
    if (hasTypedAddress || !canCloseScreens(routes)) {
      // Hiding keeps every screen as it is.
      return action === 'hide';
    }
    if (TAB_ACTIONS.includes(action)) {
      return routes.every(route => route.name === 'Browser');
    }
    return true;
  }

  useKeyCombos(combos, combo => {
    const action = findShortcutAction(shortcuts, combo);
    if (!action || !canRunAction(action)) {
      return;
    }
    if (!hasTypedAddress) {
      dispatch(endAddressEditing());
    }
    handlers[action]();
  });

  return null;
}
