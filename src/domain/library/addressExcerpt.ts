import { truncateText } from '../unicode';
import { getDisplayHost } from '../url';
import type { Bookmark } from './records';
import { normalizeSearchText } from './searchText';

const MAX_SEGMENT_LENGTH = 200;

/** Returns `url` with its percent-escapes decoded, or unchanged if they are not UTF-8. */
export function decodeUrl(url: string): string {
  try {
    return decodeURIComponent(url);
  } catch {
    return url;
  }
}

/** Returns the host, or "…/segment" if one of the normalized `words` occurs only in that later part of the URL. */
export function getAddressExcerpt({ title, url }: Bookmark, words: readonly string[]): string {
  const host = getDisplayHost(url);
  const visibleText = normalizeSearchText(`${title} ${host}`);
  const hiddenWord = words.find(word => !visibleText.includes(word));
  if (hiddenWord === undefined) {
    return host;
  }
  const segmentsAfterHost = decodeUrl(url)
    .split(/[/?&#]+/)
    .slice(2);
  const matchingSegment = segmentsAfterHost.find(segment => normalizeSearchText(segment).includes(hiddenWord));
  return matchingSegment ? `…/${truncateText(matchingSegment, MAX_SEGMENT_LENGTH)}` : host;
}
