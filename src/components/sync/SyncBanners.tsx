import { useAppSelector } from '../../hooks/useStore';
import { selectIsSignInUnreachable } from '../../redux/account/accountSlice';
import { selectSyncStatus, type PauseReason } from '../../redux/sync/syncSelectors';
import { SignInBanner } from '../account/SignInBanner';
import { Banner } from '../Banner';
import { getStatusMessage, getStatusTitle, STATUS_APPEARANCES } from './describeSyncStatus';
import { RejectionBanner } from './RejectionBanner';
import { usePauseAction } from './usePauseAction';

/** `serverUnreachable` ends by itself, and `StorageBanner` reports `saveFailed`. */
const BANNER_PAUSE_REASONS: readonly PauseReason[] = ['otherAccount', 'needsUpdate'];

/** Shows only the sync problem that the user must solve first, if any, so that the list below keeps its space. */
export function SyncBanners() {
  const isSignInUnreachable = useAppSelector(selectIsSignInUnreachable);
  const status = useAppSelector(selectSyncStatus);
  const pauseAction = usePauseAction(status);
  if (isSignInUnreachable) {
    return <SignInBanner />;
  }
  if (status.kind === 'paused' && BANNER_PAUSE_REASONS.includes(status.reason)) {
    return (
      <Banner
        {...STATUS_APPEARANCES.paused}
        title={getStatusTitle(status)}
        message={getStatusMessage(status)}
        actions={pauseAction && [pauseAction]}
      />
    );
  }
  return <RejectionBanner />;
}
