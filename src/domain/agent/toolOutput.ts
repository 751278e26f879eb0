import { getContentLocation, getItemLocation } from '../library/folderTree';
import type { Library } from '../library/library';
import { isBookmark, type Item } from '../library/records';
import { countBookmarks } from '../library/tree';
import { truncateText } from '../unicode';
import { MAX_AGENT_TITLE_LENGTH, MAX_AGENT_URL_LENGTH } from './limits';
import type { ToolOutput } from './toolResult';

/** Formats only the requested page of `values`. */
export function formatPage<Value>(
  values: readonly Value[],
  { offset, limit }: { offset: number; limit: number },
  formatValue: (value: Value) => ToolOutput,
): ToolOutput {
  const endOffset = offset + limit;
  return {
    items: values.slice(offset, endOffset).map(formatValue),
    totalCount: values.length,
    nextOffset: endOffset < values.length ? endOffset : null,
  };
}

/** Bounds `title` and `url`. `isTruncated` warns the agent not to write a shortened value back. */
export function formatTexts({ title, url }: { title: string; url?: string }): ToolOutput {
  const isTruncated = title.length > MAX_AGENT_TITLE_LENGTH || (url ?? '').length > MAX_AGENT_URL_LENGTH;
  return {
    title: truncateText(title, MAX_AGENT_TITLE_LENGTH),
    url: url && truncateText(url, MAX_AGENT_URL_LENGTH),
    ...(isTruncated && { isTruncated }),
  };
}

export function formatItem(library: Library, item: Item): ToolOutput {
  const addedAt = new Date(item.addedAt).toJSON();
  const fields = { id: item.id, ...formatTexts(item), addedAt, ...getItemLocation(library, item) };
  return isBookmark(item)
    ? { type: 'bookmark', ...fields }
    : { type: 'folder', ...fields, bookmarkCount: countBookmarks(library, getContentLocation(item)) };
}
