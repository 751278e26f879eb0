import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { endAddressEditing } from '../redux/browser/browserSlice';
import { openUrl, type OpenResult, type OpenTarget } from '../redux/tabs/openUrl';
import { tabActivated } from '../redux/tabs/tabsSlice';
import { showToast } from '../redux/toast/toastSlice';
import { useShowBrowser } from './useShowBrowser';
import { useAppDispatch } from './useStore';

/** Returns a function that calls `openUrl`, and then shows the page or a toast that says why it did not open. */
export function useOpenUrl(): (url: string, target: OpenTarget, title?: string) => Promise<OpenResult> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showBrowser = useShowBrowser();
  return useCallback(
    async (url, target, title) => {
      function showTab(tabId: string) {
        dispatch(tabActivated(tabId));
        showBrowser();
      }

      function showSuccess(tabId: string | null) {
        if (tabId === null) {
          dispatch(endAddressEditing());
        } else if (target === 'backgroundTab') {
          const action = { label: t('browser.showTab'), onPress: () => showTab(tabId) };
          dispatch(showToast({ message: t('browser.openedInBackground'), action }));
        } else {
          showTab(tabId);
        }
      }

      const result = await dispatch(openUrl(url, target, { title }));
      if (result.ok) {
        showSuccess(result.value.tabId);
      } else if (result.error !== 'tabLimit') {
        // The Upgrade sheet explains `tabLimit`.
        dispatch(showToast({ message: t(`browser.openFailures.${result.error}`) }));
      }
      return result;
    },
    [dispatch, showBrowser, t],
  );
}
