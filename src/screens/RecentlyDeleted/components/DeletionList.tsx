import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { getRowPosition } from '../../../components/rowPosition';
import { SectionTitle } from '../../../components/SectionTitle';
import type { DeletedEntry, Deletion } from '../../../domain/library/deletions';
import { searchDeletion } from '../../../domain/library/deletionSearch';
import type { Library } from '../../../domain/library/library';
import { canRevertReplace } from '../../../domain/library/planners/planRevertReplace';
import { splitQuery } from '../../../domain/library/searchText';
import { useAppSelector } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/bidi';
import { formatRelativeTime } from '../../../i18n/formatting';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeOrigin, hasSeveralLocations } from '../deletionTexts';
import type { EntryActions } from '../entryActions';
import { styles } from '../RecentlyDeletedScreen.styles';
import { DeletedEntryRow } from './DeletedEntryRow';
import { EarlierVersionBanner } from './EarlierVersionBanner';

interface DeletionSection {
  readonly key: string;
  readonly deletion: Deletion;
  /** The top-level entries, or those that match the query. */
  readonly data: readonly DeletedEntry[];
  readonly origin: string;
  readonly showsParents: boolean;
}

function listSections(
  library: Library,
  deletions: readonly Deletion[],
  words: readonly string[],
  t: TFunction,
): DeletionSection[] {
  const isSearching = words.length > 0;
  return deletions
    .map(deletion => ({ deletion, data: isSearching ? searchDeletion(deletion, words) : deletion.entries }))
    .filter(({ data }) => data.length > 0)
    .map(({ deletion, data }) => ({
      key: String(deletion.deletedAt),
      deletion,
      data,
      origin: describeOrigin(library, deletion.entries, t),
      showsParents: isSearching || hasSeveralLocations(data),
    }));
}

interface DeletionListProps extends EntryActions {
  deletions: readonly Deletion[];
  query: string;
  onOpen(entry: DeletedEntry): void;
  onEraseAll(): void;
}

export function DeletionList({ deletions, query, onOpen, onRestore, onErase, onEraseAll }: DeletionListProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const words = useMemo(() => splitQuery(query), [query]);
  const isSearching = words.length > 0;
  const sections = useMemo(() => listSections(library, deletions, words, t), [library, deletions, words, t]);
  return (
    <SectionList<DeletedEntry, DeletionSection>
      sections={sections}
      keyExtractor={entry => entry.record.id}
      renderSectionHeader={({ section }) => (
        <>
          <DeletionHeader section={section} isSearching={isSearching} onRestore={onRestore} onErase={onErase} />
          {!isSearching && canRevertReplace(library, section.deletion.deletedAt) && (
            <EarlierVersionBanner deletion={section.deletion} />
          )}
        </>
      )}
      renderItem={({ item: entry, index, section }) => (
        <DeletedEntryRow
          entry={entry}
          position={getRowPosition(index, section.data.length)}
          words={words}
          showsParent={section.showsParents}
          onOpen={() => onOpen(entry)}
          onRestore={() => onRestore([entry])}
        />
      )}
      ListHeaderComponent={isSearching ? null : <RetentionRow onEraseAll={onEraseAll} />}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('recentlyDeleted.noMatches.title')}
          message={t('recentlyDeleted.noMatches.message')}
        />
      }
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.listContent}
    />
  );
}

function RetentionRow({ onEraseAll }: { onEraseAll(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.retentionRow}>
      <AppText variant="secondary" color="textMuted" style={styles.retentionText}>
        {t('recentlyDeleted.retention')}
      </AppText>
      <Button label={t('recentlyDeleted.erase.all')} variant="text" color="error" onPress={onEraseAll} />
    </View>
  );
}

interface DeletionHeaderProps extends EntryActions {
  section: DeletionSection;
  isSearching: boolean;
}

function DeletionHeader({ section, isSearching, onRestore, onErase }: DeletionHeaderProps) {
  const { t } = useTranslation();
  const { deletion, data, origin } = section;
  const time = formatRelativeTime(deletion.deletedAt);
  const hasSeveralRows = data.length > 1;
  const showsCount = hasSeveralRows && !isSearching;
  const details = joinDetails([
    showsCount ? t('general.bookmarkCount', { count: deletion.bookmarkCount }) : '',
    origin,
  ]);
  const restoreLabel = t(isSearching ? 'recentlyDeleted.restoreMatches' : 'recentlyDeleted.restoreAll');
  return (
    <View style={styles.deletionHeader}>
      <View style={styles.deletionTexts}>
        <SectionTitle title={time} />
        {details ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={2} style={styles.origin}>
            {details}
          </AppText>
        ) : null}
      </View>
      {hasSeveralRows && (
        <Button
          label={restoreLabel}
          accessibilityLabel={joinDetails([restoreLabel, details, time])}
          variant="text"
          onPress={() => onRestore(data)}
        />
      )}
      <IconButton
        icon={Trash}
        label={joinDetails([t('recentlyDeleted.erase.label'), details, time])}
        variant="plain"
        color="textMuted"
        onPress={() => onErase(data)}
      />
    </View>
  );
}
