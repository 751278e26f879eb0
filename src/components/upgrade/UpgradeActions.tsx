import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../redux/account/accountSlice';
import { guardTypedText } from '../../redux/pages/guardTypedText';
import { selectActiveTab } from '../../redux/tabs/tabsSlice';
import { hideUpgrade, selectUpgradeFailure, type UpgradeFailure } from '../../redux/upgrade/upgradeSlice';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useBillingOperation } from './useBillingOperation';
import { useCanPurchase } from './useCanPurchase';

/** Every other failure is an error. */
const FAILURE_TONES: Partial<Record<UpgradeFailure, Tone>> = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  pending: 'warning',
  unverified: 'warning',
};

export function UpgradeActions({ blockedUrl }: { blockedUrl?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const canPurchase = useCanPurchase();
  const restore = useBillingOperation('restore');
  const failure = useAppSelector(selectUpgradeFailure);
  const activeTabId = useAppSelector(state => selectActiveTab(state).id);

  function openInCurrentTab(url: string) {
    dispatch(hideUpgrade());
    dispatch(guardTypedText(activeTabId, () => openUrl(url, 'currentTab')));
  }

  return (
    <>
      {failure && <FailureBanner failure={failure} />}
      {canPurchase ? (
        <>
          <AppText variant="secondary" color="textMuted" isCentered>
            {t('pro.terms')}
          </AppText>
          <PurchaseButton />
        </>
      ) : (
        <Banner tone="neutral" title={t('pro.unavailable.title')} message={t('pro.unavailable.message')} />
      )}
      {blockedUrl ? (
        <Button label={t('pro.openInCurrentTab')} variant="outline" onPress={() => openInCurrentTab(blockedUrl)} />
      ) : null}
      {canPurchase && <Button {...restore} label={t('pro.restore')} variant="text" />}
    </>
  );
}

function PurchaseButton() {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const purchase = useBillingOperation('purchase');
  if (account === undefined) {
    return <Button {...purchase} label={t('account.restoring.title')} isBusy />;
  }
  return <Button {...purchase} label={account ? t('pro.upgrade') : t('pro.signInToUpgrade')} />;
}

function FailureBanner({ failure }: { failure: UpgradeFailure }) {
  const { t } = useTranslation();
  const tone = FAILURE_TONES[failure] ?? 'error';
  const message = t(`pro.failures.${failure}`);
  // `Banner` announces only errors.
  useAnnouncement(tone === 'error' ? null : message);
  return <Banner tone={tone} message={message} />;
}
