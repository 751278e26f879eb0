import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../../components/account/AccountRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ConfigSyncRow } from '../../../components/sync/ConfigSyncRow';
import { RejectionBanner } from '../../../components/sync/RejectionBanner';
import { SyncSwitchRow } from '../../../components/sync/SyncSwitchRow';
import type { Account } from '../../../services/auth/AuthService';
import { ConfigSyncBanner } from './ConfigSyncBanner';
import { SignOutDialog } from './SignOutDialog';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountDetails({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <SyncStatusCard />
      <RejectionBanner />
      <ConfigSyncBanner />
      <Section footnote={t('sync.config.footnote')}>
        <SyncSwitchRow />
        <ConfigSyncRow />
      </Section>
      <Card>
        <AccountRow account={account} />
        <ListRow icon={LogOut} title={t('account.signOut.title')} onPress={() => setIsConfirmingSignOut(true)} />
      </Card>
      <Card>
        <ListRow
          icon={Trash}
          title={t('account.deleteAccount.title')}
          isDestructive
          hasChevron
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
