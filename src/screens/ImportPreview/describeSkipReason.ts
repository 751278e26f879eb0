import type { TFunction } from 'i18next';
import { MAX_URL_LENGTH } from '../../domain/library/limits';
import { getScheme, type WebAddressFailure } from '../../domain/url';
import { isolateLeftToRight } from '../../i18n/bidi';

const MAX_DISPLAYED_SCHEME_LENGTH = 32;

const TEXT_KEYS_BY_SCHEME = new Map<string, 'bookmarklet' | 'smartFolder'>([
  ['javascript', 'bookmarklet'],
  ['place', 'smartFolder'],
]);

export function describeSkipReason(t: TFunction, url: string, reason: WebAddressFailure): string {
  const scheme = getScheme(url)?.slice(0, MAX_DISPLAYED_SCHEME_LENGTH) ?? '';
  return t(`importExport.preview.skipReason.${TEXT_KEYS_BY_SCHEME.get(scheme) ?? reason}`, {
    scheme: isolateLeftToRight(`${scheme}:`),
    maxUrlLength: MAX_URL_LENGTH,
  });
}
