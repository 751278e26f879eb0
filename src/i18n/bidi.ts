import { getDirection } from './i18n';
import { isolateInDirection, LEFT_TO_RIGHT_ISOLATE } from './isolation';

export const RIGHT_TO_LEFT_MARK = '\u200F';

/** Keeps a user's `text` from reordering the sentence around it. In a translation, write `{{name, isolate}}`. */
export function isolateText(text: string): string {
  return isolateInDirection(text, getDirection());
}

/** Keeps a URL, host, e-mail address or file name left to right in every language. */
export function isolateLeftToRight(text: string): string {
  return isolateInDirection(text, getDirection(), LEFT_TO_RIGHT_ISOLATE);
}

function joinInReadingOrder(parts: readonly string[], separator: string): string {
  // A paragraph takes its direction from its first strong character outside an isolate.
  const prefix = getDirection() === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  const joined = parts.filter(Boolean).map(isolateText).join(separator);
  return joined && prefix + joined;
}

/** Returns "Chrome · 12 bookmarks". Empty parts are omitted. */
export function joinDetails(parts: readonly string[]): string {
  return joinInReadingOrder(parts, ' · ');
}

/** Returns "Health › Running". The separator mirrors in right-to-left text. */
export function joinPath(titles: readonly string[]): string {
  return joinInReadingOrder(titles, ' › ');
}
