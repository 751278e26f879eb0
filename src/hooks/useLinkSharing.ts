import { useTranslation } from 'react-i18next';
import { useTextSharing } from './useTextSharing';

export function useLinkSharing() {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing({
    copied: t('library.linkCopied'),
    shareFailed: t('library.shareFailed'),
  });
  return { copyLink: copyText, shareLink: shareText };
}
