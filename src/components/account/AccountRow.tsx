import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { isolateLeftToRight } from '../../i18n/bidi';
import type { Account } from '../../services/auth/AuthService';
import { ListRow } from '../ListRow';
import { ProChip } from '../upgrade/ProChip';

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={UserRound}
      title={t('account.signedIn')}
      subtitle={isolateLeftToRight(account.email)}
      badge={<ProChip />}
    />
  );
}
