import AppWindow from 'lucide-react-native/icons/app-window';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '../../../components/HighlightedText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { RowPosition } from '../../../components/rowPosition';
import { SiteTile } from '../../../components/SiteTile';
import type { DeletedEntry, DeletedRecord } from '../../../domain/library/deletions';
import { getDisplayHost } from '../../../domain/url';
import { useAppSelector } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/bidi';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeEntry, getRecordTitle } from '../deletionTexts';

interface DeletedEntryRowProps {
  entry: DeletedEntry;
  position: RowPosition;
  /** The normalized words to highlight in the title. */
  words?: readonly string[];
  showsParent?: boolean;
  /** Called only for an entry that has children. */
  onOpen(): void;
  onRestore(): void;
}

export function DeletedEntryRow({ entry, position, words = [], showsParent, onOpen, onRestore }: DeletedEntryRowProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const title = getRecordTitle(library, entry.record);
  const subtitle = describeEntry(library, entry, showsParent);
  const hasChildren = entry.children.length > 0;
  return (
    <ListRow
      leading={<RecordTile record={entry.record} />}
      title={<HighlightedText text={title} words={words} />}
      subtitle={subtitle}
      // Only a pressable row has its subtitle as a hint.
      accessibilityLabel={hasChildren ? title : joinDetails([title, subtitle])}
      isSingleLine
      hasChevron={hasChildren}
      position={position}
      trailing={
        <IconButton
          icon={ArchiveRestore}
          label={t('recentlyDeleted.restoreNamed', { name: title })}
          variant="plain"
          color="accent"
          onPress={onRestore}
        />
      }
      onPress={hasChildren ? onOpen : undefined}
    />
  );
}

function RecordTile({ record }: { record: DeletedRecord }) {
  if ('profileId' in record) {
    return 'url' in record ? <SiteTile host={getDisplayHost(record.url)} /> : <IconTile icon={Folder} />;
  }
  return <IconTile icon={'sourceId' in record ? Globe : AppWindow} />;
}
