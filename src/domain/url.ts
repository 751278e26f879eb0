// React Native's global `URL` accepts any text and misreads hosts, so every URL is parsed here.
import { URL as WhatwgUrl } from 'whatwg-url-minimum';
import { MAX_URL_LENGTH } from './library/limits';
import { isStorableUrl } from './library/recordParsing';
import { memoizeByText } from './memoizeByText';
import { createFailure, createSuccess, type Result } from './result';

/** The parts of an http or https URL, as the WHATWG URL Standard serializes them. */
export interface WebUrl {
  readonly href: string;
  readonly hostname: string;
  /** `hostname`, plus the port unless it is the scheme's default. */
  readonly host: string;
  readonly isSecure: boolean;
}

export type WebAddressFailure = 'emptyUrl' | 'invalidUrl' | 'unsupportedScheme' | 'urlTooLong';

/** DNS allows 253 characters in a host name; the rest is for credentials. */
const MAX_AUTHORITY_LENGTH = 1_024;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*(?=:)/i;
const WEB_SCHEME_PATTERN = /^https?:/i;
/** `localhost`, `app.localhost`, `192.168.1.1` or `[::1]`, with an optional port. */
const LOCAL_AUTHORITY_PATTERN = /^(?:(?:[\w-]+\.)*localhost|\d+(?:\.\d+){3}|\[[\da-f:.]+\])(?::\d+)?$/i;
/** `nas:5000`, but not `tel:112`. */
const INTRANET_AUTHORITY_PATTERN = /^(?!(?:javascript|sms|tel):)[a-z][\w-]*:\d{1,5}$/i;
/** `example.com`, with an optional port. */
const DOMAIN_AUTHORITY_PATTERN = /^(?:[^\s.:@\\]+\.)+[^\s.:@\\\d][^\s.:@\\]*\.?(?::\d+)?$/;
/** A scheme and its slashes, then more than `MAX_AUTHORITY_LENGTH` characters before the path. */
const OVERLONG_AUTHORITY_PATTERN = new RegExp(String.raw`^[^:]*:[/\\\s]*[^/\\?#]{${MAX_AUTHORITY_LENGTH + 1}}`);
/** A lowercase ASCII domain, then only characters that the URL Standard never escapes in a path, query or fragment. */
const PLAIN_URL_PATTERN = /^https?:\/\/(?:(?!xn--)[a-z\d-]+\.)+[a-z]+\/[\w~/.?=&#+,%:;@!$()*-]*$/;

/** Rejects an overlong authority without parsing it, because converting a host to Punycode takes quadratic time. */
function parseUrl(text: string): WhatwgUrl | null {
  return text.length > MAX_AUTHORITY_LENGTH && OVERLONG_AUTHORITY_PATTERN.test(text) ? null : WhatwgUrl.parse(text);
}

/** Returns `undefined` unless `text` is an absolute http or https URL. */
export function parseWebUrl(text: string): WebUrl | undefined {
  const url = parseUrl(text);
  if (url === null || !WEB_SCHEME_PATTERN.test(url.protocol)) {
    return undefined;
  }
  return { href: url.href, hostname: url.hostname, host: url.host, isSecure: url.protocol === 'https:' };
}

/** Returns the lowercase scheme that `text` starts with, without its colon. */
export function getScheme(text: string): string | undefined {
  return SCHEME_PATTERN.exec(text)?.[0].toLowerCase();
}

/** Returns the `href` of `address`, but only if a bookmark can store `address` exactly as it is written. */
function parseStorableUrl(address: string): Result<string, WebAddressFailure> {
  const url = isStorableUrl(address) ? parseUrl(address) : null;
  return url === null ? createFailure(classifyRejectedAddress(address)) : createSuccess(url.href);
}

function classifyRejectedAddress(address: string): WebAddressFailure {
  if (address === '') {
    return 'emptyUrl';
  }
  if (getScheme(address) !== undefined && !WEB_SCHEME_PATTERN.test(address)) {
    return 'unsupportedScheme';
  }
  return address.length > MAX_URL_LENGTH ? 'urlTooLong' : 'invalidUrl';
}

/** Returns the trimmed `input` as a URL to store. A missing scheme is added; the rest stays as written. */
export function completeWebAddress(input: string): Result<string, WebAddressFailure> {
  const address = addMissingScheme(input.trim());
  const result = parseStorableUrl(address);
  return result.ok ? createSuccess(address) : result;
}

/** Returns `text` unchanged unless it starts with a host. A word, a number, a path or an e-mail address does not. */
function addMissingScheme(text: string): string {
  const address = text.replace(/^\/\//, '');
  const [authority] = address.split(/[/?#]/, 1);
  if (LOCAL_AUTHORITY_PATTERN.test(authority) || INTRANET_AUTHORITY_PATTERN.test(authority)) {
    // These hosts rarely have a TLS certificate.
    return `http://${address}`;
  }
  return DOMAIN_AUTHORITY_PATTERN.test(authority) ? `https://${address}` : text;
}

/** Returns the `href` of `address`. Parsing dominates an import's time, so it is skipped where it changes nothing. */
function serializeStorableUrl(address: string): Result<string, WebAddressFailure> {
  // The parser resolves the path segments `.` and `..`, in which a dot may be written as `%2e`.
  const mayHaveDotSegment = address.includes('/.') || address.includes('/%2');
  const isSerialized = address.length <= MAX_AUTHORITY_LENGTH && !mayHaveDotSegment && PLAIN_URL_PATTERN.test(address);
  return isSerialized ? createSuccess(address) : parseStorableUrl(address);
}

/**
 * Returns the value that duplicates share. It ignores the case of the scheme and host, a default port and one
 * trailing slash of the path. The case of the path, the query and the fragment count.
 */
export function getDuplicateKey(address: string): Result<string, WebAddressFailure> {
  const result = serializeStorableUrl(address);
  if (!result.ok) {
    return result;
  }
  const href = result.value;
  // Without a JIT, these three searches are several times faster than the regular expression.
  const mayHaveTrailingSlash = href.endsWith('/') || href.includes('/?') || href.includes('/#');
  return createSuccess(mayHaveTrailingSlash ? href.replace(/^([^?#]*)\/(?=[?#]|$)/, '$1') : href);
}

/** Returns the host of `url` without `www.`, or an empty string if `url` is not a web URL. */
export const getDisplayHost = memoizeByText(url => parseWebUrl(url)?.host.replace(/^www\.(?=.*\.)/, '') ?? '');
