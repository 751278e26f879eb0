/** Omits the title, which a page can change at any time without becoming another page. */
export interface TabSnapshot {
  readonly id: string;
  readonly url: string;
  readonly isPinned: boolean;
}

interface BookmarkSnapshot {
  readonly title: string;
  readonly url: string;
  /** Names the browser, profile and folder that hold the item. */
  readonly path: string;
}

export interface FolderSnapshot extends Omit<BookmarkSnapshot, 'url'> {
  /** The counts include every depth. */
  readonly bookmarkCount: number;
  readonly folderCount: number;
  readonly firstTitles: readonly string[];
  /** Differs as soon as anything inside the folder is added, edited or removed. */
  readonly contentVersion: string;
}

export type ItemSnapshot = BookmarkSnapshot | FolderSnapshot;

/** What a tool call is about to change. The approval prompt displays it. */
export type AgentAction =
  | { readonly type: 'openTab' | 'openBackgroundTab' | 'openExternally'; readonly url: string }
  | { readonly type: 'navigateTab' | 'followRedirect'; readonly tab: TabSnapshot; readonly url: string }
  | { readonly type: 'activateTab' | 'closeTab' | 'reloadTab'; readonly tab: TabSnapshot }
  | { readonly type: 'addBookmark' | 'addFolder'; readonly item: ItemSnapshot }
  | { readonly type: 'editBookmark' | 'renameFolder'; readonly item: ItemSnapshot; readonly editedItem: ItemSnapshot }
  | { readonly type: 'moveItems'; readonly items: readonly ItemSnapshot[]; readonly destinationPath: string }
  | { readonly type: 'deleteItems'; readonly items: readonly ItemSnapshot[] };

export function isSameAction(first: AgentAction | undefined, second: AgentAction | undefined): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
