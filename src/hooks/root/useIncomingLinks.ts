import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IsCoveredContext } from '../../components/overlay/overlayContexts';
import { canCloseScreens } from '../../navigation/canCloseScreens';
import { selectTypedAddress } from '../../redux/browser/browserSlice';
import { receiveLink } from '../../redux/quickAccess/receiveLink';
import { showToast } from '../../redux/toast/toastSlice';
import type { IncomingLink } from '../../services/platform/LinkService';
import { useOpenUrl } from '../useOpenUrl';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Opens the links that other apps send. While the user may have unsaved input, they open in background tabs. */
export function useIncomingLinks(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { links, window, crashReporter } = useServices();
  const isOverlayOpen = useContext(IsCoveredContext);
  const hasTypedAddress = useAppSelector(state => Boolean(selectTypedAddress(state)));

  function canInterrupt(): boolean {
    const routes = navigation.getState()?.routes ?? [];
    return !isOverlayOpen && !hasTypedAddress && canCloseScreens(routes);
  }

  const handleLink = useEffectEvent(async (link: IncomingLink) => {
    const url = dispatch(receiveLink(link));
    if (!url.ok) {
      dispatch(showToast({ message: t(`quickAccess.linkFailures.${url.error}`) }));
    } else if (url.value !== null) {
      const result = await openUrl(url.value, canInterrupt() ? 'newTab' : 'backgroundTab');
      const isForwarded = result.ok && result.value.tabId === null;
      if (isForwarded && !link.wasVisible) {
        // Back in the other browser then returns to the app that sent the link.
        window.controls?.hide();
      }
    }
  });

  useEffect(
    () => links.watchIncomingLinks(link => handleLink(link).catch(error => crashReporter.reportError(error))),
    [links, crashReporter],
  );
}
