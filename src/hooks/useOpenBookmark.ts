import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bookmark } from '../domain/library/records';
import { showToast } from '../redux/toast/toastSlice';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that opens a bookmark's page, or shows a toast if it cannot. */
export function useOpenBookmark(): (bookmark: Bookmark) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links, crashReporter } = useServices();
  return useCallback(
    async ({ url }) => {
      const isOpened = await links.openInExternalBrowser(url).catch(error => {
        crashReporter.reportError(error);
        return false;
      });
      if (!isOpened) {
        dispatch(showToast({ message: t('library.openFailed') }));
      }
    },
    [crashReporter, dispatch, links, t],
  );
}
