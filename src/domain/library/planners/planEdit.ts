import { createFailure, createSuccess } from '../../result';
import { completeWebAddress } from '../../url';
import { createChange, type PlanContext } from '../change';
import { getItemLocation } from '../folderTree';
import { findBookmark, findFolder, type Library } from '../library';
import { getNextOrder } from '../ordering';
import type { PlanResult } from '../planResult';
import { hasLocation } from '../profiles';
import { getLocationId, partitionItems, setStoredLocation, type FolderLocation, type Item } from '../records';
import { hasSameContent, updateRecord } from '../recordVersions';
import { summarizeItems } from '../selection';
import { cleanTitle } from '../titles';
import { listChildren } from '../tree';

/** An omitted field keeps its value. */
export interface BookmarkEdit {
  readonly bookmarkId: string;
  readonly title?: string;
  readonly url?: string;
  readonly location?: FolderLocation;
}

function planReplaceItem(item: Item, editedItem: Item, context: PlanContext): PlanResult {
  if (hasSameContent(item, editedItem)) {
    return createFailure('unchanged');
  }
  const items = [updateRecord(editedItem, {}, context.now)];
  return createSuccess(createChange(context, summarizeItems('edit', items), partitionItems(items)));
}

export function planEditBookmark(library: Library, edit: BookmarkEdit, context: PlanContext): PlanResult {
  const { location } = edit;
  const bookmark = findBookmark(library, edit.bookmarkId);
  if (!bookmark || (location && !hasLocation(library, location))) {
    return createFailure('notFound');
  }
  const keepsUrl = edit.url === undefined || edit.url === bookmark.url;
  const url = keepsUrl ? createSuccess(bookmark.url) : completeWebAddress(edit.url);
  if (!url.ok) {
    return url;
  }
  let edited = { ...bookmark, title: cleanTitle(edit.title ?? bookmark.title), url: url.value };
  if (location && getLocationId(location) !== getLocationId(getItemLocation(library, bookmark))) {
    edited = { ...setStoredLocation(edited, location), order: getNextOrder(listChildren(library, location)) };
  }
  return planReplaceItem(bookmark, edited, context);
}

export function planRenameFolder(
  library: Library,
  input: { folderId: string; title: string },
  context: PlanContext,
): PlanResult {
  const folder = findFolder(library, input.folderId);
  if (!folder) {
    return createFailure('notFound');
  }
  const title = cleanTitle(input.title);
  return title === '' ? createFailure('emptyName') : planReplaceItem(folder, { ...folder, title }, context);
}
