import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FolderField } from '../../../components/library/FolderField';
import { TextField } from '../../../components/TextField';
import { findBookmarkLocation } from '../../../domain/workflows/bookmarkLocation';
import { MAX_STEP_TITLE_LENGTH } from '../../../domain/workflows/step';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary, selectProfiles } from '../../../redux/library/librarySelectors';
import { AddressField } from './AddressField';
import { OptionalTextControl } from './OptionalTextControl';
import type { StepFieldsProps } from './stepFieldsProps';

export function BookmarkFields(props: StepFieldsProps<'addBookmark'>) {
  const { input, onChange } = props;
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const hasProfiles = useAppSelector(state => selectProfiles(state).length > 0);
  const location = findBookmarkLocation(library, input.location);
  const isFolderDeleted = input.location !== null && location === undefined;
  const firstProfileName = t('library.firstProfileName');
  const resetAction = {
    label: t('workflows.form.useProfile', { name: firstProfileName }),
    onPress: () => onChange({ ...input, location: null }),
  };
  return (
    <>
      <OptionalTextControl
        label={t('workflows.form.bookmarkTarget')}
        nullLabel={t('workflows.form.currentPage')}
        textLabel={t('workflows.form.otherAddress')}
        value={input.url}
        onChange={url => onChange({ ...input, url })}
      />
      {input.url !== null && <AddressField {...props} />}
      <TextField
        label={t('library.editor.title')}
        value={input.title}
        placeholder={t('library.editor.optional')}
        maxLength={MAX_STEP_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={title => onChange({ ...input, title })}
      />
      {hasProfiles && (
        <FolderField
          location={location}
          placeholder={isFolderDeleted ? t('library.editor.chooseFolder') : firstProfileName}
          onChange={chosenLocation => onChange({ ...input, location: chosenLocation })}
        />
      )}
      {isFolderDeleted && (
        <Banner
          tone="error"
          message={t('workflows.problems.folderDeleted')}
          actions={hasProfiles ? undefined : [resetAction]}
        />
      )}
      {!hasProfiles && !isFolderDeleted && (
        <Banner tone="neutral" icon={Folder} message={t('workflows.form.emptyLibrary', { name: firstProfileName })} />
      )}
    </>
  );
}
