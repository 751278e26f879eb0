import type { FileEntry, FileFolder, FileLink } from '../bookmarkHtml/bookmarkFile';
import { groupBy } from '../groupBy';
import type { PlanContext } from '../library/change';
import { listChildFolders } from '../library/folderTree';
import type { Library } from '../library/library';
import { getNextOrder, ORDER_GAP } from '../library/ordering';
import type { Bookmark, Folder } from '../library/records';
import { listChildren } from '../library/tree';

/** The library folder that receives the content of one folder of the file. */
interface Destination {
  readonly folderId: string | null;
  /** The existing subfolders that no folder of the file has been merged into yet. */
  readonly unmatchedFoldersByTitle: Map<string, Folder[]>;
  nextOrder: number;
}

interface RecordBuilder {
  readonly folders: readonly Folder[];
  readonly bookmarks: readonly Bookmark[];
  addFolder(fileFolder: FileFolder): void;
  addBookmark(link: FileLink, addedAt: number): void;
}

/**
 * Turns entries, passed in file order, into records that follow the content that `profileId` has in `library`.
 * The nth folder of a title is merged into the nth existing folder of that title in the same parent. Same-named
 * siblings therefore stay apart, and a second import of a file creates no folder.
 */
export function createRecordBuilder(library: Library, profileId: string, context: PlanContext): RecordBuilder {
  const { now } = context;
  const folders: Folder[] = [];
  const bookmarks: Bookmark[] = [];
  const rootDestination = createDestination(null);
  const destinations = new Map<FileFolder | null, Destination>();

  function createDestination(folderId: string | null): Destination {
    const location = { profileId, folderId };
    return {
      folderId,
      unmatchedFoldersByTitle: groupBy(listChildFolders(library, location), folder => folder.title),
      nextOrder: getNextOrder(listChildren(library, location)),
    };
  }

  function getDestination(entry: FileEntry): Destination {
    return destinations.get(entry.parent) ?? rootDestination;
  }

  function allocateOrder(destination: Destination): number {
    const order = destination.nextOrder;
    destination.nextOrder += ORDER_GAP;
    return order;
  }

  function addFolder(fileFolder: FileFolder): void {
    const destination = getDestination(fileFolder);
    let folder = destination.unmatchedFoldersByTitle.get(fileFolder.title)?.shift();
    if (!folder) {
      folder = {
        id: context.createRecordId(),
        profileId,
        parentId: destination.folderId,
        title: fileFolder.title,
        order: allocateOrder(destination),
        addedAt: fileFolder.addedAt ?? now,
        updatedAt: now,
        deleted: false,
      };
      folders.push(folder);
    }
    destinations.set(fileFolder, createDestination(folder.id));
  }

  function addBookmark(link: FileLink, addedAt: number): void {
    const destination = getDestination(link);
    bookmarks.push({
      id: context.createRecordId(),
      profileId,
      folderId: destination.folderId,
      title: link.title,
      url: link.url,
      order: allocateOrder(destination),
      addedAt,
      updatedAt: now,
      deleted: false,
    });
  }

  return { folders, bookmarks, addFolder, addBookmark };
}
