import { completeWebAddress, getScheme } from '../url';

type LinkRequest =
  | { readonly kind: 'toggle' }
  /** `url` has not been validated. */
  | { readonly kind: 'open'; readonly url: string }
  | { readonly kind: 'noUrl' };

export const TOGGLE_URL = 'peekmark://toggle';

const TOGGLE_PATTERN = /^peekmark:\/\/toggle\/?(?:[?#]|$)/i;
const OPEN_PATTERN = /^peekmark:\/\/open\/?\?([^#]*)/i;
/** Ends at white space, a quotation mark, an angle bracket or a bidirectional control character. */
const EMBEDDED_URL_PATTERN = /https?:\/\/[^\s"“”«»<>\u200E\u200F\u202A-\u202E\u2066-\u2069]+/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’…،؛؟";

function decodeUrlParameter(appUrl: string): string | undefined {
  const query = OPEN_PATTERN.exec(appUrl)?.[1] ?? '';
  const parameter = query.split('&').find(pair => pair.startsWith('url='));
  try {
    return parameter && decodeURIComponent(parameter.slice('url='.length));
  } catch {
    // The percent-encoding is malformed.
    return undefined;
  }
}

/** Returns the first web URL in `text`, without the punctuation of the sentence around it. */
function findEmbeddedUrl(text: string): string | undefined {
  const url = EMBEDDED_URL_PATTERN.exec(text)?.[0];
  if (url === undefined) {
    return undefined;
  }
  // A closing bracket belongs to the URL if the URL has an opening one, as in `/wiki/Mercury_(planet)`.
  const punctuation = SENTENCE_PUNCTUATION + (url.includes('(') ? '' : ')') + (url.includes('[') ? '' : ']');
  let endIndex = url.length;
  while (punctuation.includes(url[endIndex - 1])) {
    endIndex -= 1;
  }
  return url.slice(0, endIndex);
}

function findUrl(text: string): string | undefined {
  if (getScheme(text) === 'peekmark') {
    return decodeUrlParameter(text);
  }
  const address = /\s/.test(text) ? undefined : completeWebAddress(text);
  return address?.ok ? address.value : findEmbeddedUrl(text);
}

/** Interprets a web URL, a `peekmark://` URL or shared text that another app sent. */
export function parseIncomingLink(input: string): LinkRequest {
  const text = input.trim();
  if (TOGGLE_PATTERN.test(text)) {
    return { kind: 'toggle' };
  }
  const url = findUrl(text);
  return url ? { kind: 'open', url } : { kind: 'noUrl' };
}
