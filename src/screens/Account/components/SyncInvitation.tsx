import Cloud from 'lucide-react-native/icons/cloud';
import Merge from 'lucide-react-native/icons/merge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';

const BENEFITS = [
  { name: 'backup', icon: ShieldCheck },
  { name: 'merge', icon: Merge },
  { name: 'offline', icon: WifiOff },
] as const;

export function SyncInvitation() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Cloud} title={t('account.invitation.title')} message={t('account.invitation.message')}>
      <Card>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.invitation.${name}Title`)}
            subtitle={t(`account.invitation.${name}Message`)}
          />
        ))}
      </Card>
    </EmptyState>
  );
}
