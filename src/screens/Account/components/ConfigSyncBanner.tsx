import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { STATUS_APPEARANCES } from '../../../components/sync/describeSyncStatus';
import { useResumeAction } from '../../../components/sync/usePauseAction';
import { useAppSelector } from '../../../hooks/useStore';
import { selectConfigSyncStatus } from '../../../redux/configSync/configSyncSelectors';
import { selectSyncStatus } from '../../../redux/sync/syncSelectors';

const PAUSE_REASONS = ['otherAccount', 'serverUnreachable', 'rejected', 'needsUpdate'] as const;

/** Explains why configuration sync is paused, unless the library's status card already gives that reason. */
export function ConfigSyncBanner() {
  const { t } = useTranslation();
  const status = useAppSelector(selectConfigSyncStatus);
  const libraryStatus = useAppSelector(selectSyncStatus);
  const reason = PAUSE_REASONS.find(pauseReason => pauseReason === status);
  const action = useResumeAction(reason);
  if (!reason || (libraryStatus.kind === 'paused' && libraryStatus.reason === reason)) {
    return null;
  }
  return (
    <Banner
      {...STATUS_APPEARANCES.paused}
      title={t('sync.config.pausedTitle')}
      message={t(`sync.pauseReasons.${reason}`)}
      actions={action && [action]}
    />
  );
}
