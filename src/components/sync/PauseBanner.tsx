import { useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus, type PauseReason } from '../../redux/sync/syncSelectors';
import { Banner } from '../Banner';
import { getStatusMessage, getStatusTitle, STATUS_APPEARANCES } from './describeSyncStatus';
import { usePauseAction } from './usePauseAction';

/** `serverUnreachable` ends by itself, and `StorageBanner` reports `saveFailed`. */
const BANNER_REASONS: readonly PauseReason[] = ['otherAccount', 'needsUpdate'];

export function PauseBanner() {
  const status = useAppSelector(selectSyncStatus);
  const action = usePauseAction(status);
  if (status.kind !== 'paused' || !BANNER_REASONS.includes(status.reason)) {
    return null;
  }
  return (
    <Banner
      {...STATUS_APPEARANCES.paused}
      title={getStatusTitle(status)}
      message={getStatusMessage(status)}
      actions={action && [action]}
    />
  );
}
