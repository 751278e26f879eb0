import Bot from 'lucide-react-native/icons/bot';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { FREE_PINNED_TAB_LIMIT, FREE_TAB_LIMIT } from '../../domain/tier';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { hideUpgrade, type UpgradeRequest } from '../../redux/upgrade/upgradeSlice';
import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';
import { Logo } from '../Logo';
import { Section } from '../Section';
import { UpgradeActions } from './UpgradeActions';

export function UpgradeSheet({ request }: { request: UpgradeRequest }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { supportEmail } = useServices();
  return (
    <BottomSheet
      title={t('pro.title')}
      subtitle={t(`pro.reasons.${request.reason}`, { tabLimit: FREE_TAB_LIMIT, pinLimit: FREE_PINNED_TAB_LIMIT })}
      headerLeading={<Logo />}
      footer={<UpgradeActions blockedUrl={request.url} />}
      onClose={() => dispatch(hideUpgrade())}
    >
      <Section>
        <ListRow icon={InfinityIcon} title={t('pro.benefits.tabs.title')} subtitle={t('pro.benefits.tabs.message')} />
        <ListRow icon={RefreshCw} title={t('pro.benefits.sync.title')} subtitle={t('pro.benefits.sync.message')} />
        <ListRow icon={Bot} title={t('pro.benefits.agent.title')} subtitle={t('pro.benefits.agent.message')} />
        {supportEmail !== null && (
          <ListRow
            icon={LifeBuoy}
            title={t('pro.benefits.support.title')}
            subtitle={t('pro.benefits.support.message')}
          />
        )}
      </Section>
    </BottomSheet>
  );
}
