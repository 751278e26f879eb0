import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { findShortcutAction, type ShortcutAction } from '../../domain/shortcuts/shortcuts';
import { useBookmarkPage } from '../../hooks/useBookmarkPage';
import { useKeyCombos } from '../../hooks/useKeyCombos';
import { useServices } from '../../hooks/useServices';
import { useShowBrowser } from '../../hooks/useShowBrowser';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { selectActivePage } from '../../redux/browser/browserSelectors';
import { endAddressEditing, selectTypedAddress, startAddressEditing } from '../../redux/browser/browserSlice';
import { closeTabWithUndo } from '../../redux/browser/browserThunks';
import { openPageBrief } from '../../redux/pageBrief/pageBriefThunks';
import { reloadTab } from '../../redux/pages/pageThunks';
import { activateAdjacentTab } from '../../redux/shortcuts/activateAdjacentTab';
import { selectShortcuts } from '../../redux/shortcuts/shortcutSelectors';
import { selectActiveTab } from '../../redux/tabs/tabsSlice';
import { addTab } from '../../redux/tabs/tabThunks';
import { DiscardDialog } from '../DiscardDialog';

/** The screens that a shortcut may close. Any other screen can hold a form or work in progress. */
const CLOSABLE_ROUTE_NAMES: readonly string[] = [
  'Browser',
  'Tabs',
  'Library',
  'Settings',
  'Shortcuts',
] satisfies (keyof RouteParams)[];

/** These act on the active tab, so it must be on screen. */
const TAB_ACTIONS: readonly ShortcutAction[] = ['closeTab', 'reload', 'bookmark', 'pageBrief'];

/** These unload the page, so they ask first if it holds typed text. */
const UNLOADING_ACTIONS: readonly ShortcutAction[] = ['closeTab', 'reload'];

/** Runs the app's shortcuts. It is a component, not a root hook, so that what it selects does not render the app. */
export function KeyboardShortcuts() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { controls } = useServices().window;
  const showBrowser = useShowBrowser();
  const bookmarkPage = useBookmarkPage();
  const activeTab = useAppSelector(selectActiveTab);
  const hasTypedAddress = useAppSelector(state => Boolean(selectTypedAddress(state)));
  const hasTypedPageText = useAppSelector(state => selectActivePage(state).hasTypedText);
  const shortcuts = useAppSelector(selectShortcuts);
  const combos = useMemo(() => Object.values(shortcuts), [shortcuts]);
  const [pendingAction, setPendingAction] = useState<{ run(): void } | null>(null);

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
    closeTab: () => dispatch(closeTabWithUndo(activeTab.id)),
    nextTab: () => showAdjacentTab(1),
    previousTab: () => showAdjacentTab(-1),
    addressBar: focusAddressBar,
    reload: () => dispatch(reloadTab(activeTab.id)),
    bookmark: bookmarkPage,
    pageBrief: () => dispatch(openPageBrief()),
    library: () => navigation.navigate('Library', undefined, { pop: true }),
    hide: () => controls?.hide(),
  };

  function canRunAction(action: ShortcutAction): boolean {
    const routeNames = navigation.getState()?.routes.map(route => route.name) ?? [];
    if (hasTypedAddress || !routeNames.every(name => CLOSABLE_ROUTE_NAMES.includes(name))) {
      // Hiding keeps every screen as it is.
      return action === 'hide';
    }
    if (TAB_ACTIONS.includes(action)) {
      return routeNames.every(name => name === 'Browser');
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
    if (hasTypedPageText && UNLOADING_ACTIONS.includes(action)) {
      setPendingAction({ run: handlers[action] });
    } else {
      handlers[action]();
    }
  });

  function runPendingAction() {
    setPendingAction(null);
    pendingAction?.run();
  }

  return pendingAction && <DiscardDialog onDiscard={runPendingAction} onKeepEditing={() => setPendingAction(null)} />;
}
