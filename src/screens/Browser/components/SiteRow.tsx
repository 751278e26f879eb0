import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { SiteTile } from '../../../components/SiteTile';
import type { Bookmark } from '../../../domain/library/records';
import { getDisplayHost } from '../../../domain/url';
import { useOpenBookmark } from '../../../hooks/useOpenBookmark';
import { isolateLeftToRight } from '../../../i18n/bidi';

interface SiteRowProps
  extends Pick<ListRowProps, 'accessibilityLabel' | 'hasChevron' | 'isSingleLine' | 'trailing' | 'onPress'> {
  /** A bookmark, a tab or a page. */
  site: { readonly title: string; readonly url: string };
  /** The normalized words to highlight. */
  words?: readonly string[];
}

export function SiteRow({ site, words = [], ...rowProps }: SiteRowProps) {
  const host = getDisplayHost(site.url);
  const title = site.title || host;
  return (
    <ListRow
      title={<HighlightedText text={title} words={words} />}
      subtitle={<HighlightedText text={isolateLeftToRight(host)} words={words} />}
      leading={<SiteTile host={host} />}
      isSingleLine
      accessibilityLabel={title}
      accessibilityHint={host}
      {...rowProps}
    />
  );
}

export function BookmarkRows({ bookmarks, words }: { bookmarks: readonly Bookmark[]; words?: readonly string[] }) {
  const openBookmark = useOpenBookmark();
  return bookmarks.map(bookmark => (
    <SiteRow key={bookmark.id} site={bookmark} words={words} onPress={() => openBookmark(bookmark)} />
  ));
}
