import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { ActionBarItem } from '../../components/ActionBar';
import { useLinkSharing } from '../../hooks/useLinkSharing';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActivePage } from '../../redux/browser/browserSelectors';
import { requestTabReload } from '../../redux/browser/browserThunks';
import { goForward, stopLoading } from '../../redux/pages/pageThunks';
import { selectActiveTab } from '../../redux/tabs/tabsSlice';
import { setTabPinned } from '../../redux/tabs/tabThunks';

/** Returns the menu's actions on the active page. */
export function usePageActions(): ActionBarItem[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { shareLink } = useLinkSharing();
  const { id: tabId, pinned } = useAppSelector(selectActiveTab);
  const { url, status, canGoForward } = useAppSelector(selectActivePage);
  return [
    {
      icon: ChevronRight,
      label: t('browser.menu.forward'),
      isDisabled: !canGoForward,
      onPress: () => dispatch(goForward(tabId)),
    },
    status === 'loading'
      ? { icon: X, label: t('browser.menu.stop'), onPress: () => dispatch(stopLoading(tabId)) }
      : { icon: RotateCw, label: t('browser.menu.reload'), onPress: () => dispatch(requestTabReload(tabId)) },
    {
      icon: pinned ? PinOff : Pin,
      label: t(pinned ? 'browser.menu.unpin' : 'browser.menu.pin'),
      onPress: () => dispatch(setTabPinned(tabId, !pinned)),
    },
    { icon: Share2, label: t('library.actions.share'), onPress: () => shareLink(url) },
  ];
}
