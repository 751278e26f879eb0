import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getItemLocation } from '../../domain/library/folderTree';
import { findBookmark, type Library } from '../../domain/library/library';
import type { PlanResult } from '../../domain/library/planResult';
import { hasLocation } from '../../domain/library/profiles';
import type { FolderLocation } from '../../domain/library/records';
import { findRecord } from '../../domain/library/recordTable';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { addBookmark, editBookmark } from '../../redux/library/itemThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';
import { revealItem } from '../../redux/libraryLocation/libraryLocationThunks';

type EditorParams = RouteParams['BookmarkEditor'];

interface BookmarkFields {
  readonly url?: string;
  readonly title?: string;
  readonly location?: FolderLocation;
}

function getOriginalFields(library: Library, params: EditorParams): BookmarkFields {
  if (!('bookmarkId' in params)) {
    return params;
  }
  // A deleted record is read too, so that the form keeps its values if another phone deletes the bookmark.
  const record = findRecord(library.bookmarks, params.bookmarkId);
  return record ? { url: record.url, title: record.title, location: getItemLocation(library, record) } : {};
}

/** Holds only the fields that the user edited, so another phone's change to the others is kept. */
export function useBookmarkForm(params: EditorParams) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const currentLocation = useAppSelector(selectCurrentLocation);
  const [edits, setEdits] = useState<BookmarkFields>({});

  const bookmark = 'bookmarkId' in params ? findBookmark(library, params.bookmarkId) : undefined;
  const original = getOriginalFields(library, params);
  const { url = '', title = '', location: chosenLocation = currentLocation } = { ...original, ...edits };
  const isFolderMissing = chosenLocation !== undefined && !hasLocation(library, chosenLocation);
  const location = isFolderMissing ? currentLocation : chosenLocation;

  function saveBookmark(): PlanResult {
    if (bookmark) {
      return dispatch(editBookmark({ bookmarkId: bookmark.id, url, title, location }));
    }
    const destination = location ?? { newProfileName: t('library.firstProfileName') };
    const result = dispatch(addBookmark({ destination, url, title }));
    if (result.ok) {
      dispatch(revealItem(result.value.records.bookmarks[0]));
    }
    return result;
  }

  return {
    /** The live bookmark that is being edited, if any. */
    bookmark,
    url,
    title,
    /** `undefined` while the library has no profile. */
    location,
    isFolderMissing,
    hasUnsavedEdits:
      url !== (original.url ?? '') ||
      title !== (original.title ?? '') ||
      !shallowEqual(chosenLocation, original.location ?? currentLocation),
    editFields: (fields: BookmarkFields) => setEdits(previousEdits => ({ ...previousEdits, ...fields })),
    saveBookmark,
  };
}
