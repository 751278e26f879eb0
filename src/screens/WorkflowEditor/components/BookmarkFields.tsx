import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FolderField } from '../../../components/library/FolderField';
import { TextField } from '../../../components/TextField';
import { describeBookmarkFolder } from '../../../components/workflows/stepTexts';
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
      {hasProfiles ? (
        <FolderField
          location={findBookmarkLocation(library, input.location)}
          placeholder={describeBookmarkFolder(input, library)}
          onChange={location => onChange({ ...input, location })}
        />
      ) : (
        <EmptyLibraryNotice {...props} />
      )}
    </>
  );
}

function EmptyLibraryNotice({ input, onChange }: StepFieldsProps<'addBookmark'>) {
  const { t } = useTranslation();
  const name = t('library.firstProfileName');
  if (input.location === null) {
    return <Banner tone="neutral" icon={Folder} message={t('workflows.form.emptyLibrary', { name })} />;
  }
  const action = {
    label: t('workflows.form.useProfile', { name }),
    onPress: () => onChange({ ...input, location: null }),
  };
  return <Banner tone="warning" message={t('workflows.details.deletedFolder')} actions={[action]} />;
}
