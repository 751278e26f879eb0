import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FolderField } from '../../components/library/FolderField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_TITLE_LENGTH } from '../../domain/library/limits';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch } from '../../hooks/useStore';
import { describeLibraryFailure } from '../../i18n/describeChange';
import type { ScreenProps } from '../../navigation/routes';
import { deleteItems } from '../../redux/library/itemThunks';
import { useBookmarkForm } from './useBookmarkForm';
import { useDuplicateHint } from './useDuplicateHint';

export function BookmarkEditorScreen({ navigation, route }: ScreenProps<'BookmarkEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showChange, showResult } = useChangeFeedback();
  const form = useBookmarkForm(route.params);
  const { bookmark, url, title, location, editFields } = form;
  const discardGuard = useDiscardGuard(form.hasUnsavedEdits);
  const duplicateHint = useDuplicateHint(url, location?.profileId, bookmark?.id);
  const [addressError, setAddressError] = useState<string>();
  const addressRef = useRef<TextInput>(null);
  const titleRef = useRef<TextInput>(null);
  const isEditing = 'bookmarkId' in route.params;

  function closeEditor() {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function changeAddress(text: string) {
    editFields({ url: text });
    setAddressError(undefined);
  }

  function submitForm() {
    const result = form.saveBookmark();
    if (result.ok) {
      showChange(result.value);
      closeEditor();
    } else if (result.error === 'unchanged') {
      closeEditor();
    } else {
      setAddressError(describeLibraryFailure(result.error));
      addressRef.current?.focus();
    }
  }

  function deleteBookmark(bookmarkId: string) {
    showResult(dispatch(deleteItems([bookmarkId])));
    closeEditor();
  }

  return (
    <Screen
      title={t(isEditing ? 'library.editor.editTitle' : 'library.editor.addTitle')}
      footer={<Button label={t('general.save')} onPress={submitForm} />}
    >
      {isEditing && !bookmark && <Banner tone="warning" message={t('library.editor.bookmarkMissing')} />}
      <TextField
        ref={addressRef}
        label={t('library.editor.address')}
        value={url}
        placeholder="example.com"
        error={addressError}
        hint={duplicateHint}
        isLeftToRight
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={url === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={changeAddress}
        onSubmitEditing={() => titleRef.current?.focus()}
      />
      <TextField
        ref={titleRef}
        label={t('library.editor.title')}
        value={title}
        placeholder={t('library.editor.optional')}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={text => editFields({ title: text })}
        onSubmitEditing={submitForm}
      />
      {location && form.isFolderMissing && <Banner tone="warning" message={t('library.editor.folderMissing')} />}
      {location && (
        <FolderField location={location} onChange={nextLocation => editFields({ location: nextLocation })} />
      )}
      {bookmark && (
        <Button
          label={t('library.editor.delete')}
          icon={Trash}
          variant="text"
          color="error"
          onPress={() => deleteBookmark(bookmark.id)}
        />
      )}
      {discardGuard.dialog}
    </Screen>
  );
}
