import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { findDuplicateBookmark } from '../domain/library/duplicateBookmark';
import { getRootLocation } from '../domain/library/profiles';
import type { Bookmark } from '../domain/library/records';
import { describeLibraryFailure } from '../i18n/describeChange';
import { createLibraryNames } from '../i18n/libraryNames';
import { selectActivePage } from '../redux/browser/browserSelectors';
import { addBookmark } from '../redux/library/itemThunks';
import { selectLibrary } from '../redux/library/librarySelectors';
import { selectCurrentLocation } from '../redux/libraryLocation/libraryLocationSelectors';
import type { RootState } from '../redux/rootReducer';
import { showToast } from '../redux/toast/toastSlice';
import { useAppDispatch } from './useStore';

/** Returns a function that adds the active page to the root of the current profile, or edits its bookmark. */
export function useBookmarkPage(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getState } = useStore<RootState>();
  const navigation = useNavigation();

  function openEditor(bookmark: Bookmark) {
    navigation.navigate('BookmarkEditor', { bookmarkId: bookmark.id });
  }

  function addPage(url: string, title: string) {
    const profileId = selectCurrentLocation(getState())?.profileId;
    const destination = profileId ? getRootLocation(profileId) : { newProfileName: t('library.firstProfileName') };
    const result = dispatch(addBookmark({ destination, url, title }));
    if (!result.ok) {
      dispatch(showToast({ message: describeLibraryFailure(result.error) }));
      return;
    }
    const [bookmark] = result.value.records.bookmarks;
    const name = createLibraryNames(selectLibrary(getState())).getProfileName(bookmark.profileId);
    const action = { label: t('library.actions.edit'), onPress: () => openEditor(bookmark) };
    dispatch(showToast({ message: t('browser.star.added', { name }), action }));
  }

  return () => {
    const { url, title } = selectActivePage(getState());
    const bookmark = findDuplicateBookmark(selectLibrary(getState()), url);
    if (bookmark) {
      openEditor(bookmark);
    } else if (url !== '') {
      addPage(url, title);
    }
  };
}
