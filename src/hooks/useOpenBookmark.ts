import { useCallback } from 'react';
import type { Bookmark } from '../domain/library/records';
import { useOpenUrl } from './useOpenUrl';

/** The tab does not get the bookmark's title, because an agent may be permitted to list tabs but not bookmarks. */
export function useOpenBookmark(): (bookmark: Bookmark) => void {
  const openUrl = useOpenUrl();
  return useCallback(({ url }) => openUrl(url, 'currentTabIfReplaceable'), [openUrl]);
}
