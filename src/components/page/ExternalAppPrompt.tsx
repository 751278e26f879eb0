import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { shortenText } from '../../domain/unicode';
import { getScheme } from '../../domain/url';
import { isolateLeftToRight } from '../../i18n/bidi';
import { ListRow } from '../ListRow';
import { ApprovalDialog } from '../prompts/ApprovalDialog';

const MAX_DISPLAYED_URL_LENGTH = 120;

const LINK_ICONS = { mailto: Mail, tel: Phone, sms: MessageSquare, other: ExternalLink };

interface ExternalAppPromptProps {
  url: string;
  pageHost: string;
  onAnswer(isAllowed: boolean): void;
}

export function ExternalAppPrompt({ url, pageHost, onAnswer }: ExternalAppPromptProps) {
  const { t } = useTranslation();
  const scheme = getScheme(url);
  const kind = scheme === 'mailto' || scheme === 'tel' || scheme === 'sms' ? scheme : 'other';
  return (
    <ApprovalDialog
      title={t('page.externalApp.title')}
      message={t('page.externalApp.message', { host: isolateLeftToRight(pageHost) })}
      onAnswer={onAnswer}
    >
      <ListRow
        icon={LINK_ICONS[kind]}
        title={t(`page.externalApp.kinds.${kind}`)}
        subtitle={isolateLeftToRight(shortenText(url, MAX_DISPLAYED_URL_LENGTH))}
      />
    </ApprovalDialog>
  );
}
