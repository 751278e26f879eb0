import { z } from 'zod';
import type { ItemSnapshot } from '../../domain/agent/agentAction';
import { MAX_AGENT_TITLE_LENGTH, MAX_BATCH_SIZE } from '../../domain/agent/limits';
import type { Change } from '../../domain/library/change';
import { getItemLocation } from '../../domain/library/folderTree';
import { mergeRecords, type Library } from '../../domain/library/library';
import { planAddBookmark, planAddFolder } from '../../domain/library/planners/planAdd';
import { planDeleteItems } from '../../domain/library/planners/planDelete';
import { planEditBookmark, planRenameFolder } from '../../domain/library/planners/planEdit';
import { planMove } from '../../domain/library/planners/planTransfer';
import { getLocationId, isFolder } from '../../domain/library/records';
import { createFailure } from '../../domain/result';
import { createLibraryNames } from '../../i18n/libraryNames';
import { createCurrentPlanContext } from '../library/changeThunks';
import { selectLibrary } from '../library/librarySelectors';
import { defineTool, DESTRUCTIVE, idSchema, NON_DESTRUCTIVE, urlSchema } from './agentTool';
import { createItemSnapshot } from './itemSnapshots';
import {
  findPermittedItem,
  findPermittedSelection,
  locationFields,
  resolveAddDestination,
  resolveLocation,
} from './libraryAccess';
import { getWrittenItem, planLibraryChange } from './libraryChange';

const titleSchema = z.string().max(MAX_AGENT_TITLE_LENGTH);
const idsSchema = z.array(idSchema).min(1).max(MAX_BATCH_SIZE).describe('The ids of bookmarks or folders.');

/** Returns the added or edited item as it will be after `change`. */
function previewItem(library: Library, change: Change): ItemSnapshot {
  return createItemSnapshot(mergeRecords(library, change.records), getWrittenItem(change));
}

export const addBookmarkTool = defineTool({
  scope: 'bookmarks',
  annotations: NON_DESTRUCTIVE,
  description: 'Adds a bookmark at the end of a folder, and returns it. It does not check for duplicates.',
  inputSchema: z.strictObject({
    url: urlSchema,
    title: titleSchema.default('').describe('Without a title, the bookmark shows its host.'),
    ...locationFields,
  }),
  planCall(state, { url, title, ...location }) {
    const destination = resolveAddDestination(state, location);
    if (!destination.ok) {
      return destination;
    }
    const library = selectLibrary(state);
    return planLibraryChange(
      planAddBookmark(library, { destination: destination.value, url, title }, createCurrentPlanContext()),
      change => ({ type: 'addBookmark', item: previewItem(library, change) }),
    );
  },
});

export const createFolderTool = defineTool({
  scope: 'bookmarks',
  annotations: NON_DESTRUCTIVE,
  description: 'Creates a folder inside the folder with folderId or at the top level of a profile, and returns it.',
  inputSchema: z.strictObject({ title: titleSchema.describe('The name of the new folder.'), ...locationFields }),
  planCall(state, { title, ...location }) {
    const destination = resolveAddDestination(state, location);
    if (!destination.ok) {
      return destination;
    }
    const library = selectLibrary(state);
    return planLibraryChange(
      planAddFolder(library, { destination: destination.value, title }, createCurrentPlanContext()),
      change => ({ type: 'addFolder', item: previewItem(library, change) }),
    );
  },
});

export const updateBookmarkTool = defineTool({
  scope: 'bookmarks',
  annotations: DESTRUCTIVE,
  description: 'Changes the title or URL of a bookmark, or renames a folder. An omitted field keeps its value.',
  inputSchema: z.strictObject({
    id: idSchema.describe('The id of a bookmark or folder.'),
    title: titleSchema.optional().describe('The new title.'),
    url: urlSchema.optional(),
  }),
  planCall(state, { id, title, url }) {
    const item = findPermittedItem(state, id);
    if (!item) {
      return createFailure('itemNotFound');
    }
    if (isFolder(item) && url !== undefined) {
      return createFailure('folderHasNoUrl');
    }
    const library = selectLibrary(state);
    const result = isFolder(item)
      ? planRenameFolder(library, { folderId: id, title: title ?? item.title }, createCurrentPlanContext())
      : planEditBookmark(library, { bookmarkId: id, title, url }, createCurrentPlanContext());
    return planLibraryChange(result, change => ({
      type: isFolder(item) ? 'renameFolder' : 'editBookmark',
      item: createItemSnapshot(library, item),
      editedItem: previewItem(library, change),
    }));
  },
});

export const moveBookmarksTool = defineTool({
  scope: 'bookmarks',
  annotations: NON_DESTRUCTIVE,
  description:
    'Moves bookmarks and folders to the end of the folder with folderId, or to the top level of a profile. ' +
    'It does not sort: siblings keep their order, and items that are already there do not move.',
  inputSchema: z.strictObject({ ids: idsSchema, ...locationFields }),
  planCall(state, { ids, ...input }) {
    const items = findPermittedSelection(state, ids);
    if (!items) {
      return createFailure('itemNotFound');
    }
    const location = resolveLocation(state, input);
    if (!location.ok) {
      return location;
    }
    const library = selectLibrary(state);
    const destination = location.value;
    return planLibraryChange(planMove(library, { itemIds: ids, destination }, createCurrentPlanContext()), () => ({
      type: 'moveItems',
      items: items
        .filter(item => getLocationId(getItemLocation(library, item)) !== getLocationId(destination))
        .map(item => createItemSnapshot(library, item)),
      destinationPath: createLibraryNames(library).getLocationPath(destination),
    }));
  },
});

export const deleteBookmarksTool = defineTool({
  scope: 'bookmarks',
  annotations: DESTRUCTIVE,
  description:
    'Deletes bookmarks, and folders with everything inside them, once the user approves. ' +
    'Pass all ids in one call, so that the user is asked once.',
  inputSchema: z.strictObject({ ids: idsSchema }),
  planCall(state, { ids }) {
    const items = findPermittedSelection(state, ids);
    if (!items) {
      return createFailure('itemNotFound');
    }
    const library = selectLibrary(state);
    return planLibraryChange(planDeleteItems(library, ids, createCurrentPlanContext()), () => ({
      type: 'deleteItems',
      items: items.map(item => createItemSnapshot(library, item)),
    }));
  },
});
