import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { listDeletions, type DeletedEntry } from '../../domain/library/deletions';
import { resolveDeletedSelection, type DeletedSelection } from '../../domain/library/deletionSelection';
import { listRestorableIds } from '../../domain/library/remainingEntries';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { DeletedContentSheet } from './components/DeletedContentSheet';
import { DeletedEntryMenu } from './components/DeletedEntryMenu';
import { DeletionList } from './components/DeletionList';
import { EraseDialog } from './components/EraseDialog';
import type { EntryActions } from './entryActions';
import { styles } from './RecentlyDeletedScreen.styles';
import { useRestore } from './useRestore';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const deletions = listDeletions(library);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [openedEntry, setOpenedEntry] = useState<DeletedEntry>();
  const [erasure, setErasure] = useState<{ title: string; selection: DeletedSelection }>();
  const { restoreEntries, restoreDialog } = useRestore();
  const isEmpty = deletions.length === 0;
  const actions: EntryActions = {
    onRestore: restoreEntries,
    onErase: entries => askToErase(t('recentlyDeleted.erase.question'), entries),
  };
  const EntrySheet = openedEntry?.children.length === 0 ? DeletedEntryMenu : DeletedContentSheet;

  function askToErase(title: string, entries: readonly DeletedEntry[]) {
    const selection = resolveDeletedSelection(library, listRestorableIds(library, entries));
    if (selection.count > 0) {
      setErasure({ title, selection });
    }
  }

  function askToEraseAll() {
    const entries = deletions.flatMap(deletion => deletion.entries);
    askToErase(t('recentlyDeleted.erase.allQuestion'), entries);
  }

  return (
    <>
      <Screen title={t('recentlyDeleted.title')} isScrollable={isEmpty}>
        {isEmpty ? (
          <EmptyState
            icon={ArchiveRestore}
            title={t('recentlyDeleted.empty.title')}
            message={t('recentlyDeleted.empty.message')}
          />
        ) : (
          <>
            <View style={styles.searchField}>
              <SearchField label={t('recentlyDeleted.search')} value={query} onChangeText={setQuery} />
            </View>
            {/* A new key scrolls each query's results to the top. */}
            <DeletionList
              key={deferredQuery}
              deletions={deletions}
              query={deferredQuery}
              onOpen={setOpenedEntry}
              onEraseAll={askToEraseAll}
              {...actions}
            />
          </>
        )}
      </Screen>
      {openedEntry && <EntrySheet entry={openedEntry} {...actions} onClose={() => setOpenedEntry(undefined)} />}
      {restoreDialog}
      {erasure && <EraseDialog {...erasure} onClose={() => setErasure(undefined)} />}
    </>
  );
}
