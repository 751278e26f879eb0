import { isRoutedExternally, type RoutingRule } from '../browser/routing';
import { MAX_URL_LENGTH } from '../library/limits';
import { getDisplayHost, getScheme, parseWebUrl, type WebUrl } from '../url';

export interface NavigationRequest {
  readonly url: string;
  readonly isTopFrame: boolean;
}

const MAX_APP_URL_LENGTH = 8_192;

/** Their documents have no host for the address bar, so only a subframe may load them. */
const SUBFRAME_SCHEMES = ['about', 'blob', 'data'];

/** They run code, read the phone's files, start an arbitrary Android component, or command this app. */
const FORBIDDEN_SCHEMES = [
  'android-app',
  'chrome',
  'content',
  'file',
  'filesystem',
  'intent',
  'javascript',
  'peekmark',
  'view-source',
];

const NON_APP_SCHEMES = ['http', 'https', ...SUBFRAME_SCHEMES, ...FORBIDDEN_SCHEMES];

/** Returns `undefined` unless a tab can hold `url`. */
export function parsePageUrl(url: string): WebUrl | undefined {
  return url.length <= MAX_URL_LENGTH ? parseWebUrl(url) : undefined;
}

export function hasSameOrigin(url: string, otherUrl: string | null): boolean {
  const [first, second] = [url, otherUrl ?? ''].map(parsePageUrl);
  return first !== undefined && first.host === second?.host && first.isSecure === second.isSecure;
}

/** Whether `url` has the host of `permittedUrl`. It may add or drop `www.` and add TLS, but not drop TLS. */
export function hasPermittedHost(url: string, permittedUrl: string): boolean {
  const host = getDisplayHost(url);
  const dropsTls = getScheme(permittedUrl) === 'https' && getScheme(url) !== 'https';
  return host !== '' && host === getDisplayHost(permittedUrl) && !dropsTls;
}

/** Whether the page view itself may load the request. `rules` apply to the top frame only. */
export function canLoadInPage({ url, isTopFrame }: NavigationRequest, rules: readonly RoutingRule[]): boolean {
  if (!isTopFrame) {
    return ['http', 'https', ...SUBFRAME_SCHEMES].includes(getScheme(url) ?? '');
  }
  const webUrl = parsePageUrl(url);
  return webUrl !== undefined && !isRoutedExternally(rules, webUrl);
}

/** Whether `url`, such as `mailto:` or `tel:`, may go to another app once the user agrees. */
export function isExternalAppUrl(url: string): boolean {
  const scheme = getScheme(url);
  return scheme !== undefined && !NON_APP_SCHEMES.includes(scheme) && url.length <= MAX_APP_URL_LENGTH;
}
