import { memoizeByIdentity } from '../memoizeByIdentity';
import { completeWebAddress, getDuplicateKey, parseWebUrl } from '../url';
import { decodeUrl } from './addressExcerpt';
import { listBookmarkGroups } from './bookmarkGroups';
import type { Library } from './library';
import type { Bookmark } from './records';

const ORIGIN_PATTERN = /^[^:]*:\/*[^/?#]*/;
const PERCENT_ESCAPES_PATTERN = /(?:%[\da-f]{2})+/gi;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Returns the path, query and fragment of `url`, without the slashes and escapes in which duplicates can differ. */
function getPathSpelling(url: string): string {
  return url.replace(ORIGIN_PATTERN, '').replace(PERCENT_ESCAPES_PATTERN, decodeUrl).replaceAll('/', '');
}

/** Returns the last ASCII word after the origin of `url`. Every duplicate of `url` contains it. */
function getLastPathWord(url: string): string {
  return url.replace(ORIGIN_PATTERN, '').replace(PERCENT_ESCAPES_PATTERN, ' ').match(/\w+/g)?.at(-1) ?? '';
}

/** The parser resolves dot segments and backslashes, so the spelling of such a path rules out no duplicate. */
function needsPathResolution(url: string): boolean {
  return url.includes('/.') || url.includes('\\');
}

/** One search of this text rules out a whole group. */
const joinLowercaseUrls = memoizeByIdentity((group: readonly Bookmark[]) => ({
  text: group
    .map(bookmark => bookmark.url)
    .join()
    .toLowerCase(),
}));

function hasSameKey(firstUrl: string, secondUrl: string): boolean {
  const firstKey = getDuplicateKey(firstUrl);
  const secondKey = getDuplicateKey(secondUrl);
  return firstKey.ok && secondKey.ok && firstKey.value === secondKey.value;
}

/**
 * Returns a bookmark other than `ignoredId` with the same normalized URL as `address`, in `profileId` or else in any
 * profile. It runs for each keystroke and each page, so it parses only the URLs that pass cheaper checks.
 */
export function findDuplicateBookmark(
  library: Library,
  address: string,
  profileId?: string,
  ignoredId?: string,
): Bookmark | undefined {
  const completedUrl = completeWebAddress(address);
  const webUrl = completedUrl.ok ? parseWebUrl(completedUrl.value) : undefined;
  if (!webUrl) {
    return undefined;
  }
  const { href, hostname } = webUrl;
  const maxLength = href.length + ':443/'.length;
  const lastPathWord = getLastPathWord(href);
  const pathSpelling = getPathSpelling(href);
  const isPunycode = hostname.includes('xn--');
  const mayHaveSamePath = (url: string) =>
    needsPathResolution(url) ||
    (url.length <= maxLength && url.includes(lastPathWord) && getPathSpelling(url) === pathSpelling);
  const mayHaveSameHost = (url: string) =>
    url.toLowerCase().includes(hostname) || (isPunycode && NON_ASCII_PATTERN.test(url));
  const isDuplicate = ({ id, url }: Bookmark) =>
    id !== ignoredId && mayHaveSamePath(url) && mayHaveSameHost(url) && hasSameKey(url, href);

  return listBookmarkGroups(library.bookmarkGroups)
    .filter(group => profileId === undefined || group[0].profileId === profileId)
    .filter(group => isPunycode || joinLowercaseUrls(group).text.includes(hostname))
    .map(group => group.find(isDuplicate))
    .find(duplicate => duplicate !== undefined);
}
