import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { listDeletions, type DeletedEntry } from '../../domain/library/deletions';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { DeletedContentSheet } from './components/DeletedContentSheet';
import { DeletionList } from './components/DeletionList';
import { styles } from './RecentlyDeletedScreen.styles';
import { useRestore } from './useRestore';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const deletions = listDeletions(useAppSelector(selectLibrary));
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [openedEntry, setOpenedEntry] = useState<DeletedEntry>();
  const { restoreEntries, restoreDialog } = useRestore();
  const isEmpty = deletions.length === 0;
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
              onRestore={restoreEntries}
            />
          </>
        )}
      </Screen>
      {openedEntry && (
        <DeletedContentSheet entry={openedEntry} onRestore={restoreEntries} onClose={() => setOpenedEntry(undefined)} />
      )}
      {restoreDialog}
    </>
  );
}
