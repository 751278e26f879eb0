import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isExternalAppUrl } from '../../domain/page/navigationPolicy';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppDispatch } from '../../hooks/useStore';
import { offerExternalBrowser } from '../../redux/pages/externalBrowser';
import { authorizeLink, openExternalApp, type OutgoingLink } from '../../redux/pages/outgoingLinks';
import { showToast } from '../../redux/toast/toastSlice';

const BLOCKED_TOAST_INTERVAL_MS = 10_000;

/** Returns the function that opens a link of the tab's page if that is allowed, or offers it in a toast. */
export function useOutgoingLinks(tabId: string): (link: OutgoingLink) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const nextToastAt = useRef(0);

  async function openLink({ url, title, source }: OutgoingLink): Promise<void> {
    nextToastAt.current = 0;
    if (!isExternalAppUrl(url)) {
      await openUrl(url, source === 'backgroundLink' ? 'backgroundTab' : 'childTab', title);
    } else if ((await dispatch(openExternalApp(tabId, url))) === 'noApp') {
      dispatch(showToast({ message: t('page.noApp') }));
    }
  }

  return link => {
    const decision = dispatch(authorizeLink(tabId, link));
    if (decision === 'allowed') {
      openLink(link);
    } else if (decision === 'unsupported') {
      dispatch(offerExternalBrowser(tabId, 'link'));
    } else if (decision === 'blocked' && Date.now() >= nextToastAt.current) {
      nextToastAt.current = Date.now() + BLOCKED_TOAST_INTERVAL_MS;
      const action = { label: t('page.open'), onPress: () => openLink(link) };
      dispatch(showToast({ message: t('page.linkBlocked'), action }));
    }
  };
}
