import { useCallback } from 'react';
import type { Bookmark } from '../domain/library/records';
import { useOpenUrl } from './useOpenUrl';

export function useOpenBookmark(): (bookmark: Bookmark) => void {
  const openUrl = useOpenUrl();
  return useCallback(({ url, title }) => openUrl(url, 'currentTabIfReplaceable', title), [openUrl]);
}
