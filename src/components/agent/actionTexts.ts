import type { AgentAction, FolderSnapshot, ItemSnapshot } from '../../domain/agent/agentAction';
import { shortenText } from '../../domain/unicode';
import { getDisplayHost } from '../../domain/url';
import { isolateLeftToRight, isolateText } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';

const MAX_CONTENT_TITLE_LENGTH = 40;

/** Returns "2 folders and 12 bookmarks". A count of 0 is omitted. */
function describeCounts(folderCount: number, bookmarkCount: number): string {
  const folders = i18n.t('changes.subjects.folder', { count: folderCount });
  const bookmarks = i18n.t('changes.subjects.bookmark', { count: bookmarkCount });
  if (folderCount > 0 && bookmarkCount > 0) {
    return i18n.t('agent.promptDetails.foldersAndBookmarks', { folders, bookmarks });
  }
  return folderCount > 0 ? folders : bookmarks;
}

/** Counts `items` together with everything inside them. */
function describeTotal(items: readonly ItemSnapshot[]): string {
  return describeCounts(
    items.reduce((sum, item) => sum + ('url' in item ? 0 : 1 + item.folderCount), 0),
    items.reduce((sum, item) => sum + ('url' in item ? 1 : item.bookmarkCount), 0),
  );
}

export function describeFolderContent({ folderCount, bookmarkCount, firstTitles }: FolderSnapshot): string {
  if (firstTitles.length === 0) {
    return i18n.t('agent.promptDetails.emptyFolder');
  }
  const titles = firstTitles.map(title => isolateText(shortenText(title, MAX_CONTENT_TITLE_LENGTH)));
  const unnamedCount = folderCount + bookmarkCount - titles.length;
  if (unnamedCount > 0) {
    titles.push(i18n.t('agent.promptDetails.moreTitles', { count: unnamedCount }));
  }
  return i18n.t('agent.promptDetails.content', {
    subject: describeCounts(folderCount, bookmarkCount),
    titles: titles.join(i18n.t('agent.listSeparator')),
  });
}

export function findCommonPath(items: readonly ItemSnapshot[]): string | undefined {
  return items.every(item => item.path === items[0].path) ? items[0].path : undefined;
}

function getPromptValues(action: AgentAction): { subject?: string; path?: string } {
  if (action.type === 'moveItems') {
    return { subject: describeTotal(action.items), path: action.destinationPath };
  }
  if (action.type === 'deleteItems') {
    const path = findCommonPath(action.items) ?? i18n.t('agent.promptDetails.library');
    return { subject: describeTotal(action.items), path };
  }
  if ('item' in action) {
    return { path: action.item.path };
  }
  return 'url' in action ? { subject: isolateLeftToRight(getDisplayHost(action.url)) } : {};
}

export function describeAction(action: AgentAction): { title: string; message: string } {
  const values = getPromptValues(action);
  return {
    title: i18n.t(`agent.prompts.${action.type}.title`, values),
    message: i18n.t(`agent.prompts.${action.type}.message`, values),
  };
}
