import punycode from 'punycode.js';
import { createFailure, createSuccess, type Result } from '../result';
import { parseWebUrl } from '../url';

export type PatternFailure =
  | 'empty'
  | 'unsupportedScheme'
  | 'severalHosts'
  | 'missingTopLevelDomain'
  | 'wildcardInInternationalLabel'
  | 'invalidHost';

type PatternKind = 'everyHost' | 'exactHost' | 'ipAddress' | 'withSubdomains' | 'wildcard';

/** The limit of DNS. */
const MAX_HOST_LENGTH = 253;

/** Text that is copied from a right-to-left app carries these. */
const DIRECTION_MARKS_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Captures the scheme, if any, and the authority. It matches every text. */
const ADDRESS_PATTERN = /^(?:([\w*+.-]+):\/\/)?([^/\\?#]*)/;
const IP_ADDRESS_PATTERN = /^(?:\d+(?:\.\d+){3}|\[.*\])$/;
const DOMAIN_GLOB_PATTERN = /^[\w*-]+(?:\.[\w*-]+)*$/;

/** Returns the pattern to store for `input`, which is a host glob or a URL in any case and script. */
export function parseHostPattern(input: string): Result<string, PatternFailure> {
  // A phone keyboard adds a space after a period.
  const text = input.replace(DIRECTION_MARKS_PATTERN, '').trim().replace(/\. +/g, '.').toLowerCase();
  if (text === '') {
    return createFailure('empty');
  }
  const [, scheme = '', authority = ''] = ADDRESS_PATTERN.exec(text) ?? [];
  if (!['', '*', 'http', 'https'].includes(scheme)) {
    return createFailure('unsupportedScheme');
  }
  if (/[\s,;،]/.test(authority) || /\shttps?:/.test(text)) {
    return createFailure('severalHosts');
  }
  const pattern = parseAuthority(authority);
  const isEmailAddress = scheme === '' && authority.includes('@');
  if (pattern === undefined || isEmailAddress) {
    return createFailure('invalidHost');
  }
  // Punycode reorders the characters of a label, so a wildcard in it would match the wrong hosts.
  if (pattern.split('.').some(label => label.startsWith('xn--') && label.includes('*'))) {
    return createFailure('wildcardInInternationalLabel');
  }
  // "youtube" would never match youtube.com. An intranet host is written with its scheme.
  return scheme === '' && isSingleWord(pattern) ? createFailure('missingTopLevelDomain') : createSuccess(pattern);
}

/** Returns the ASCII host glob of `authority`. `.example.com` means `*.example.com`. */
function parseAuthority(authority: string): string | undefined {
  const host = parseWebUrl(`http://${authority.replace(/^\.(?=.)/, '*.')}`)?.hostname.replace(/\.$/, '') ?? '';
  // The URL parser completes a partial IP address: 192.168 becomes 192.0.0.168.
  const isValid = IP_ADDRESS_PATTERN.test(host) ? authority.includes(host) : DOMAIN_GLOB_PATTERN.test(host);
  return isValid && host.length <= MAX_HOST_LENGTH ? host : undefined;
}

function isSingleWord(pattern: string): boolean {
  return /^[\w-]+$/.test(pattern) && pattern !== 'localhost';
}

/** Returns `pattern` itself if its Punycode is malformed. */
function decodePunycode(pattern: string): string {
  try {
    const decodedPattern = punycode.toUnicode(pattern);
    return parseAuthority(decodedPattern) === pattern ? decodedPattern : pattern;
  } catch {
    return pattern;
  }
}

/** Returns `pattern` as the user would type it. `parseHostPattern` reverses this. */
export function formatHostPattern(pattern: string): string {
  return (isSingleWord(pattern) ? 'http://' : '') + decodePunycode(pattern);
}

export function getPatternKind(pattern: string): PatternKind {
  if (pattern === '*') {
    return 'everyHost';
  }
  if (!pattern.includes('*')) {
    return IP_ADDRESS_PATTERN.test(pattern) ? 'ipAddress' : 'exactHost';
  }
  return /^\*\.[^*]+$/.test(pattern) ? 'withSubdomains' : 'wildcard';
}

/** Returns `*.example.com` for `example.com` and for `www.example.com`. */
export function includeSubdomains(pattern: string): string {
  return `*.${pattern.replace(/^www\.(?=.*\.)/, '')}`;
}

export function excludeSubdomains(pattern: string): string {
  return pattern.replace(/^\*\./, '');
}
