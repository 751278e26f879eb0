import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import { i18n, NUMBER_FORMAT } from './i18n';

const MAX_RELATIVE_DAYS = 30;
const RELATIVE_UNITS = ['day', 'hour', 'minute'] as const;

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatDate(epochMs: number): string {
  return dayjs(epochMs).locale(i18n.language).format(i18n.t('general.datePattern'));
}

export function formatTime(epochMs: number): string {
  return dayjs(epochMs).locale(i18n.language).format(i18n.t('general.timePattern'));
}

/**
 * Returns "5 minutes ago", or the date after `MAX_RELATIVE_DAYS`. The texts are the app's own because Hermes has no
 * Intl.RelativeTimeFormat, and the Arabic locale of dayjs has a single plural form.
 */
export function formatRelativeTime(epochMs: number, nowMs = Date.now()): string {
  const now = dayjs(nowMs);
  if (now.diff(epochMs, 'day') > MAX_RELATIVE_DAYS) {
    return formatDate(epochMs);
  }
  const unit = RELATIVE_UNITS.find(candidate => now.diff(epochMs, candidate) >= 1);
  return unit ? i18n.t(`general.ago.${unit}`, { count: now.diff(epochMs, unit) }) : i18n.t('general.justNow');
}
