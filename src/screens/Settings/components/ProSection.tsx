import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useBillingOperation } from '../../../components/upgrade/useBillingOperation';
import { useCanPurchase } from '../../../components/upgrade/useCanPurchase';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { formatDate } from '../../../i18n/formatting';
import { selectAccount } from '../../../redux/account/accountSlice';
import { selectEntitlement } from '../../../redux/entitlement/entitlementSlice';
import { showToast } from '../../../redux/toast/toastSlice';
import { showUpgrade } from '../../../redux/upgrade/upgradeSlice';
import { useTheme } from '../../../theme/ThemeContext';

export function ProSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { supportEmail } = useServices();
  const canPurchase = useCanPurchase();
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = entitlement?.tier === 'pro';
  return (
    <Section title={t('pro.title')} footnote={isPro ? t('pro.manage') : undefined}>
      {isPro ? (
        <ListRow
          icon={BadgeCheck}
          title={t('pro.active')}
          subtitle={entitlement.expiresAt && t('pro.paidUntil', { date: formatDate(entitlement.expiresAt) })}
        />
      ) : (
        <ListRow
          icon={Sparkles}
          title={canPurchase ? t('pro.upgrade') : t('pro.about')}
          subtitle={canPurchase ? t('pro.summary') : t('pro.unavailable.title')}
          hasChevron
          onPress={() => dispatch(showUpgrade({ reason: 'none' }))}
        />
      )}
      {isPro && supportEmail !== null && <SupportRow address={supportEmail} />}
      {canPurchase && <RestoreRow restoredAt={entitlement?.restoredAt} />}
    </Section>
  );
}

function SupportRow({ address }: { address: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links, sharing } = useServices();

  async function composeMessage() {
    if (!(await links.openInApp(`mailto:${address}?subject=${encodeURIComponent(t('pro.support.subject'))}`))) {
      sharing.copyText(address);
      dispatch(showToast({ message: t('pro.support.copied') }));
    }
  }

  return (
    <ListRow
      icon={LifeBuoy}
      title={t('pro.benefits.support.title')}
      subtitle={isolateLeftToRight(address)}
      hasChevron
      onPress={composeMessage}
    />
  );
}

function RestoreRow({ restoredAt }: { restoredAt?: number | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAppSelector(selectAccount);
  const { isBusy, isDisabled, onPress } = useBillingOperation('restore');

  function getSubtitle() {
    if (isBusy) {
      return t('pro.restoring');
    }
    if (account === null) {
      return t('pro.signInToRestore');
    }
    return restoredAt ? t('pro.restoredAt', { date: formatDate(restoredAt) }) : undefined;
  }

  return (
    <ListRow
      icon={ReceiptText}
      title={t('pro.restore')}
      subtitle={getSubtitle()}
      badge={isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
