import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ConfigSyncRow } from '../../../components/sync/ConfigSyncRow';
import { getStatusSummary } from '../../../components/sync/describeSyncStatus';
import { SyncSwitchRow } from '../../../components/sync/SyncSwitchRow';
import { ProChip } from '../../../components/upgrade/ProChip';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSyncStatus } from '../../../redux/sync/syncSelectors';

export function AccountSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { cloud } = useServices();
  const status = useAppSelector(selectSyncStatus);
  return (
    <Card>
      <ListRow
        icon={UserRound}
        title={t('account.settingsRow')}
        subtitle={cloud ? getStatusSummary(status) : t('account.unavailable.summary')}
        badge={<ProChip />}
        hasChevron
        onPress={() => navigate('Account')}
      />
      {cloud && <SyncSwitchRow />}
      {cloud && <ConfigSyncRow />}
    </Card>
  );
}
