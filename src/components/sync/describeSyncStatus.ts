import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { joinDetails } from '../../i18n/bidi';
import { formatRelativeTime } from '../../i18n/formatting';
import { i18n } from '../../i18n/i18n';
import type { SyncStatus } from '../../redux/sync/syncSelectors';
import type { Tone } from '../../theme/tones';

export const STATUS_APPEARANCES: Record<SyncStatus['kind'], { icon: LucideIcon; tone: Tone }> = {
  signedOut: { icon: CloudOff, tone: 'neutral' },
  off: { icon: CloudOff, tone: 'neutral' },
  synced: { icon: CloudCheck, tone: 'accent' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'neutral' },
  paused: { icon: CirclePause, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'error' },
};

function formatProgress(status: SyncStatus): string | undefined {
  return status.kind === 'syncing' && status.progress !== null
    ? i18n.t('sync.percent', { percent: Math.round(status.progress * 100) })
    : undefined;
}

function formatWaitingCount(status: SyncStatus): string | undefined {
  return 'waitingCount' in status && status.waitingCount > 0
    ? i18n.t('sync.waiting', { count: status.waitingCount })
    : undefined;
}

/** Returns a text that fits a chip: "Synced", "40%" or "3 waiting". */
export function getStatusLabel(status: SyncStatus): string {
  if (status.kind === 'offline' && status.waitingCount > 0) {
    return i18n.t('sync.waitingShort', { waitingCount: status.waitingCount });
  }
  return formatProgress(status) ?? i18n.t(`sync.statuses.${status.kind}.label`);
}

export function getStatusTitle(status: SyncStatus): string {
  return status.kind === 'synced'
    ? i18n.t('sync.statuses.synced.title', { time: formatRelativeTime(status.syncedAt) })
    : i18n.t(`sync.statuses.${status.kind}.title`);
}

/** Returns "40%" or "3 changes waiting", or `undefined` if `status` has neither. */
export function getStatusDetail(status: SyncStatus): string | undefined {
  return formatProgress(status) ?? formatWaitingCount(status);
}

/** Returns "Offline · 3 changes waiting". */
export function getStatusSummary(status: SyncStatus): string {
  return joinDetails([getStatusTitle(status), getStatusDetail(status) ?? '']);
}

export function getStatusMessage(status: SyncStatus): string {
  return status.kind === 'paused'
    ? i18n.t(`sync.pauseReasons.${status.reason}`)
    : i18n.t(`sync.statuses.${status.kind}.message`);
}
