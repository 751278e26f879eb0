import { listChildBookmarks } from '../../../domain/library/tree';
import { createFailure, createSuccess } from '../../../domain/result';
import { findBookmarkLocation } from '../../../domain/workflows/bookmarkLocation';
import type { Step } from '../../../domain/workflows/step';
import { i18n } from '../../../i18n/i18n';
import { createLibraryNames } from '../../../i18n/libraryNames';
import { addBookmark } from '../../library/itemThunks';
import { selectLibrary } from '../../library/librarySelectors';
import { waitForPageLoad, type LoadedPage } from '../../pages/waitForPageLoad';
import type { AppThunk } from '../../types';
import { queryCurrentPage } from './currentPage';
import type { StepContext, StepResult, StepThunk } from './stepContext';

export function executeAddBookmark(step: Step<'addBookmark'>, context: StepContext): StepThunk {
  return async dispatch => {
    if (step.url !== null) {
      return dispatch(saveBookmark(step, { url: step.url, title: '' }));
    }
    const { tabId } = context.page;
    const load = await dispatch(queryCurrentPage(waitForPageLoad(tabId, context.signal), context));
    if (!load.ok) {
      return load;
    }
    const saved = dispatch(saveBookmark(step, load.value));
    return saved.ok ? createSuccess({ ...saved.value, page: { tabId, url: load.value.url } }) : saved;
  };
}

/** Adds nothing if the folder has the URL already, so that repeated runs do not fill it with copies. */
function saveBookmark(step: Step<'addBookmark'>, { url, title }: LoadedPage): AppThunk<StepResult> {
  return (dispatch, getState) => {
    const library = selectLibrary(getState());
    const location = findBookmarkLocation(library, step.location);
    if (step.location && !location) {
      return createFailure('folderDeleted');
    }
    const folderName = location
      ? createLibraryNames(library).getLocationName(location)
      : i18n.t('library.firstProfileName');
    if (location && listChildBookmarks(library, location).some(bookmark => bookmark.url === url)) {
      return createSuccess({ outcome: { kind: 'bookmarkExists', url, folderName } });
    }
    const destination = location ?? { newProfileName: folderName };
    const change = dispatch(addBookmark({ destination, url, title: step.title || title }));
    return change.ok
      ? createSuccess({ outcome: { kind: 'bookmarkAdded', url, folderName } })
      : createFailure('invalidUrl');
  };
}
