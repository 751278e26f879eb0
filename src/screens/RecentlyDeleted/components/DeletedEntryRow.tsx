import AppWindow from 'lucide-react-native/icons/app-window';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '../../../components/HighlightedText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { RowPosition } from '../../../components/rowPosition';
import { SiteTile } from '../../../components/SiteTile';
import type { DeletedEntry } from '../../../domain/library/deletions';
import type { AnyRecord } from '../../../domain/library/records';
import { getDisplayHost } from '../../../domain/url';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeEntry, getRecordTitle } from '../deletionTexts';

interface DeletedEntryRowProps {
  entry: DeletedEntry;
  position: RowPosition;
  /** The normalized words to highlight in the title. */
  words?: readonly string[];
  showsParent?: boolean;
  onOpen(): void;
  onRestore(): void;
}

export function DeletedEntryRow({ entry, position, words = [], showsParent, onOpen, onRestore }: DeletedEntryRowProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const title = getRecordTitle(library, entry.record);
  return (
    <ListRow
      leading={<RecordTile record={entry.record} />}
      title={<HighlightedText text={title} words={words} />}
      subtitle={describeEntry(library, entry, showsParent)}
      accessibilityLabel={title}
      isSingleLine
      hasChevron={entry.children.length > 0}
      position={position}
      trailing={
        <IconButton
          icon={RotateCcw}
          label={t('recentlyDeleted.restoreNamed', { name: title })}
          variant="plain"
          color="accent"
          onPress={onRestore}
        />
      }
      onPress={onOpen}
    />
  );
}

function RecordTile({ record }: { record: AnyRecord }) {
  if ('profileId' in record) {
    return 'url' in record ? <SiteTile host={getDisplayHost(record.url)} /> : <IconTile icon={Folder} />;
  }
  return <IconTile icon={'sourceId' in record ? Globe : AppWindow} />;
}
