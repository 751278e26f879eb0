import { parseWebUrl } from '../url';

/** A WebExtension match pattern that applies to http or https pages. */
export interface MatchPattern {
  readonly scheme: string;
  /** A lowercase ASCII host name, or `*` for every host. */
  readonly hostname: string;
  readonly includesSubdomains: boolean;
  /** Digits, or `*` for every port. */
  readonly port: string;
  /** A glob over the path and the query. */
  readonly path: string;
}

const WEB_PATTERN = /^(\*|https?):\/\/(?:\*|(\*\.)?([^\s*/\\:@?#]+|\[[\da-f:]+\]))(?::(\*|\d+))?(\/.*)$/i;

/** Returns whether `text` is for pages that the app never opens, such as `file:///*`. */
export function hasNonWebScheme(text: string): boolean {
  return /^(?!https?:)[a-z-]+:/i.test(text);
}

export function parseMatchPattern(text: string): MatchPattern | undefined {
  const match = WEB_PATTERN.exec(text === '<all_urls>' ? '*://*/*' : text);
  if (!match) {
    return undefined;
  }
  const [, scheme, subdomainWildcard, host, port = '*', path] = match;
  const hostname = host ? parseWebUrl(`http://${host}`)?.hostname.replace(/\.$/, '') : '*';
  return hostname
    ? { scheme: scheme.toLowerCase(), hostname, includesSubdomains: Boolean(subdomainWildcard), port, path }
    : undefined;
}

/** Returns a regular expression source in which each `*` of `glob` is `wildcardSource` and the rest is literal. */
function convertWildcards(glob: string, wildcardSource: string): string {
  return glob.replace(/[\\^$.*+?()[\]{}|]/g, character => (character === '*' ? wildcardSource : `\\${character}`));
}

/** Returns the source of a regular expression for `<scheme>://<hostname>:<port><path>?<query>`. */
export function compileMatchPattern({ scheme, hostname, includesSubdomains, port, path }: MatchPattern): string {
  const host = (includesSubdomains ? '(?:[^/]+\\.)?' : '') + convertWildcards(hostname, '[^/]+');
  const origin = `${convertWildcards(scheme, 'https?')}://${host}:${convertWildcards(port, '\\d+')}`;
  return `^${origin}${convertWildcards(path, '.*')}$`;
}

/** Returns the source of a regular expression for a whole URL. In `glob`, `?` stands for one character. */
export function compileUrlGlob(glob: string): string {
  const segments = glob.split('?').map(segment => convertWildcards(segment, '.*'));
  return `^${segments.join('.')}$`;
}
