import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { getChangeName } from '../../../i18n/describeChange';
import { selectLastUndoEntry } from '../../../redux/library/librarySelectors';
import { undoIfLatest } from '../../../redux/library/undoThunks';

export function UndoButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectLastUndoEntry);
  const name = entry ? getChangeName(entry.summary) : '';
  return (
    <IconButton
      icon={Undo2}
      label={entry ? t('library.undoChange', { name }) : t('library.nothingToUndo')}
      isDisabled={!entry}
      onPress={() => entry && dispatch(undoIfLatest(entry.id, name))}
    />
  );
}
