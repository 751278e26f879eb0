import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { MAX_AGENT_TITLE_LENGTH } from '../../domain/agent/limits';
import { formatItem, formatPage, formatTexts } from '../../domain/agent/toolOutput';
import { getFolderPath } from '../../domain/library/folderTree';
import { getRootLocation } from '../../domain/library/profiles';
import type { FolderLocation } from '../../domain/library/records';
import { prepareSearch, searchLibrary } from '../../domain/library/search';
import { countBookmarks, listChildren, listDescendants } from '../../domain/library/tree';
import { createFailure, createSuccess } from '../../domain/result';
import { runTaskInSlices } from '../../domain/task';
import { truncateText } from '../../domain/unicode';
import { createLibraryNames } from '../../i18n/libraryNames';
import { selectLibrary } from '../library/librarySelectors';
import type { RootState } from '../rootReducer';
import { defineTool, idSchema, pagingFields, planOutput, READ_ONLY } from './agentTool';
import { listPermittedProfileIds, locationFields, resolveLocation } from './libraryAccess';

const MAX_QUERY_LENGTH = 200;

/** Memoized, so that only the first page of a recursive listing walks the tree. */
const selectDescendants = createSelector(
  [
    selectLibrary,
    (_state: RootState, { profileId }: FolderLocation) => profileId,
    (_state: RootState, { folderId }: FolderLocation) => folderId,
  ],
  (library, profileId, folderId) => listDescendants(library, { profileId, folderId }),
);

export const listProfilesTool = defineTool({
  scope: 'bookmarks',
  annotations: READ_ONLY,
  description: 'Lists the profiles that you may use. A profile holds the bookmarks and folders of one browser profile.',
  inputSchema: z.strictObject(pagingFields),
  planCall(state, paging) {
    const library = selectLibrary(state);
    const names = createLibraryNames(library);
    return planOutput(
      formatPage(listPermittedProfileIds(state), paging, id => ({
        id,
        name: truncateText(names.getProfileName(id), MAX_AGENT_TITLE_LENGTH),
        browser: truncateText(names.getProfileSourceName(id), MAX_AGENT_TITLE_LENGTH),
        bookmarkCount: countBookmarks(library, getRootLocation(id)),
      })),
    );
  },
});

export const listBookmarksTool = defineTool({
  scope: 'bookmarks',
  annotations: READ_ONLY,
  description:
    'Lists the bookmarks and folders in a folder, in display order, and the path of folders down to it. ' +
    'The folderId of an item names its parent folder.',
  inputSchema: z.strictObject({
    ...locationFields,
    recursive: z.boolean().default(false).describe('Whether each folder is followed by everything inside it.'),
    ...pagingFields,
  }),
  planCall(state, input) {
    const location = resolveLocation(state, input);
    if (!location.ok) {
      return location;
    }
    const library = selectLibrary(state);
    const items = input.recursive ? selectDescendants(state, location.value) : listChildren(library, location.value);
    const path = getFolderPath(library, location.value.folderId).map(folder => ({
      id: folder.id,
      ...formatTexts(folder),
    }));
    return planOutput({ path, ...formatPage(items, input, item => formatItem(library, item)) });
  },
});

export const searchBookmarksTool = defineTool({
  scope: 'bookmarks',
  annotations: READ_ONLY,
  description:
    'Finds the bookmarks and folders that have every word of query in their title or URL, ignoring case and accents. ' +
    'Matches in the title come first. The folderId of a match names its parent folder. ' +
    'To list a folder that matches, pass its id to list_bookmarks as folderId.',
  inputSchema: z.strictObject({
    query: z.string().trim().min(1).max(MAX_QUERY_LENGTH).describe('Words or parts of words, in any order.'),
    profileId: idSchema.optional().describe('An id from list_profiles. Omit it to search all of them.'),
    ...pagingFields,
  }),
  planCall(state, { query, profileId, ...paging }) {
    const profileIds = listPermittedProfileIds(state, profileId);
    if (profileId !== undefined && profileIds.length === 0) {
      return createFailure('profileNotFound');
    }
    return createSuccess({
      async run(_dispatch, getState) {
        // In one piece, the first search of a large library would freeze the screen.
        await runTaskInSlices(prepareSearch(selectLibrary(state), profileIds), {
          onProgress: () => {},
          isCancelled: () => false,
        });
        // The library and the permissions may have changed between the slices.
        const library = selectLibrary(getState());
        const results = searchLibrary(library, query, listPermittedProfileIds(getState(), profileId));
        const items = results.titleMatches.concat(results.urlMatches);
        return createSuccess(formatPage(items, paging, item => formatItem(library, item)));
      },
    });
  },
});
