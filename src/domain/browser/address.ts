import { replaceLoneSurrogates } from '../unicode';
import { completeWebAddress } from '../url';
import { SEARCH_ENGINES, type SearchEngineId } from './searchEngines';

const WEB_ADDRESS_PATTERN = /^https?:\/\/\S+$/i;

export interface Destination {
  readonly kind: 'page' | 'search';
  readonly url: string;
}

/**
 * Returns where the address bar goes for `input`, or `undefined` if `input` is blank. A malformed http or https address
 * can hold a secret, so it stays a `page`, which fails to open, and never reaches the search engine.
 */
export function resolveAddress(input: string, searchEngineId: SearchEngineId): Destination | undefined {
  const text = replaceLoneSurrogates(input.trim());
  if (text === '') {
    return undefined;
  }
  const address = completeWebAddress(text);
  if (address.ok || WEB_ADDRESS_PATTERN.test(text)) {
    return { kind: 'page', url: address.ok ? address.value : text };
  }
  return { kind: 'search', url: SEARCH_ENGINES[searchEngineId].queryUrlPrefix + encodeURIComponent(text) };
}
