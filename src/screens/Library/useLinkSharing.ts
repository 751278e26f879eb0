import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { showToast } from '../../redux/toast/toastSlice';

export function useLinkSharing() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing, crashReporter } = useServices();

  function copyLink(url: string) {
    sharing.copyText(url);
    dispatch(showToast({ message: t('library.linkCopied') }));
  }

  async function shareLink(url: string) {
    try {
      await sharing.shareText(url);
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(showToast({ message: t('library.shareFailed') }));
    }
  }

  return { copyLink, shareLink };
}
