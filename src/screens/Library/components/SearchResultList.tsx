import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DIVIDER_WIDTH, ROW_VERTICAL_PADDING } from '../../../components/ListRow.styles';
import { getRowPosition } from '../../../components/rowPosition';
import { SectionTitle } from '../../../components/SectionTitle';
import { groupBy } from '../../../domain/groupBy';
import type { Item } from '../../../domain/library/records';
import type { SearchResults } from '../../../domain/library/search';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary, selectProfiles } from '../../../redux/library/librarySelectors';
import { useTheme } from '../../../theme/ThemeContext';
import { SPACING, TYPOGRAPHY } from '../../../theme/tokens';
import { describeSearchResult } from '../itemSubtitles';
import { ITEM_LIST_PROPS } from '../listProps';
import type { LibrarySearch } from '../useLibrarySearch';
import { ItemRow, type RowHandlers } from './ItemRow';
import { ListEmptyState } from './ListEmptyState';

const MATCH_KINDS = ['titleMatches', 'urlMatches'] as const;

interface SearchResultListProps
  extends Pick<LibrarySearch, 'results' | 'words' | 'scope' | 'isPreparing' | 'setScope'> {
  handlers: RowHandlers;
}

/** The items of a profile are adjacent, so the usual case of one profile needs no pass over `items`. */
function groupByProfileId(items: Item[]): Map<string, Item[]> {
  const hasOneProfile = items.length > 0 && items[0].profileId === items[items.length - 1].profileId;
  return hasOneProfile ? new Map([[items[0].profileId, items]]) : groupBy(items, item => item.profileId);
}

/** Returns one section for the title matches of each profile, followed by one for the URL matches of each. */
function createSections(results: SearchResults) {
  return MATCH_KINDS.flatMap(kind => {
    const itemsByProfileId = groupByProfileId(results[kind]);
    return Array.from(itemsByProfileId, ([profileId, data]) => ({
      key: `${kind}/${profileId}`,
      kind,
      profileId,
      data,
    }));
  });
}

/**
 * Fits two title lines and a subtitle. The list caches the offset of each key, so heights that changed with the query
 * would leave gaps between those offsets, and it would then render every result.
 */
function getResultRowHeight(fontScale: number): number {
  const textHeight = (2 * TYPOGRAPHY.label.lineHeight + TYPOGRAPHY.secondary.lineHeight) * fontScale;
  return Math.ceil(textHeight) + 2 * ROW_VERTICAL_PADDING + DIVIDER_WIDTH;
}

function SearchResultListView({ results, words, scope, isPreparing, setScope, handlers }: SearchResultListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const library = useAppSelector(selectLibrary);
  const names = useLibraryNames();
  const rowHeight = getResultRowHeight(useWindowDimensions().fontScale);
  const sections = useMemo(() => createSections(results), [results]);
  const resultCount = results.titleMatches.length + results.urlMatches.length;
  const listRef = useRef<SectionList<Item, (typeof sections)[number]>>(null);
  useAnnouncement(isPreparing ? undefined : t('library.search.resultCount', { count: resultCount }));
  // A new search starts at the top.
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scope, words]);

  if (isPreparing) {
    return (
      <ListEmptyState icon={Search} title={t('library.search.preparing')}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </ListEmptyState>
    );
  }
  if (resultCount === 0) {
    return <NoResults scope={scope} setScope={setScope} />;
  }
  return (
    <SectionList
      {...ITEM_LIST_PROPS}
      ref={listRef}
      // With the index as key, a keystroke updates the mounted rows instead of mounting new ones.
      keyExtractor={(_item, index) => String(index)}
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section: { kind, profileId, data } }) => (
        <View style={styles.sectionHeader}>
          <View style={styles.sectionTitle}>
            <SectionTitle title={names.getProfileLabel(profileId)} />
          </View>
          <AppText variant="secondary" color="textMuted" style={styles.sectionCount}>
            {kind === 'titleMatches'
              ? t('library.search.resultCount', { count: data.length })
              : t('library.search.addressMatches', { total: data.length })}
          </AppText>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ItemRow
          item={item}
          subtitle={describeSearchResult(library, item, words)}
          position={getRowPosition(index, section.data.length)}
          height={rowHeight}
          words={words}
          handlers={handlers}
        />
      )}
      style={styles.list}
    />
  );
}

/** Memoized, so that the search field shows a keystroke without rendering the previous results. */
export const SearchResultList = memo(SearchResultListView);

function NoResults({ scope, setScope }: Pick<LibrarySearch, 'scope' | 'setScope'>) {
  const { t } = useTranslation();
  const canWidenScope = useAppSelector(selectProfiles).length > 1 && scope === 'thisProfile';
  return (
    <ListEmptyState icon={SearchX} title={t('library.search.emptyTitle')} message={t('library.search.emptyMessage')}>
      {canWidenScope && (
        <Button label={t('library.search.searchAllProfiles')} variant="tonal" onPress={() => setScope('allProfiles')} />
      )}
    </ListEmptyState>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 4 },
  sectionHeader: { flexDirection: 'row', paddingTop: SPACING.gap },
  sectionTitle: { flex: 1 },
  sectionCount: { paddingTop: 2, paddingHorizontal: 4 },
});
