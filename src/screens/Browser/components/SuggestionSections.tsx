import Link from 'lucide-react-native/icons/link';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { listRecentBookmarks } from '../../../domain/browser/bookmarkRanking';
import { suggestBookmarks, suggestTabs } from '../../../domain/browser/suggestions';
import type { Library } from '../../../domain/library/library';
import { splitQuery } from '../../../domain/library/searchText';
import { useLinkSharing } from '../../../hooks/useLinkSharing';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { getTabTitle } from '../../../i18n/tabNames';
import { selectActivePage } from '../../../redux/browser/browserSelectors';
import { switchToTab } from '../../../redux/browser/browserThunks';
import { selectActiveTab, selectTabs } from '../../../redux/tabs/tabsSlice';
import { BookmarkRows, SiteRow } from './SiteRow';

function Note({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color="textMuted" isCentered>
      {text}
    </AppText>
  );
}

/** What the address bar offers before anything is typed. */
export function InitialSuggestions({ library }: { library: Library }) {
  const { t } = useTranslation();
  const { copyLink } = useLinkSharing();
  const page = useAppSelector(selectActivePage);
  const recentBookmarks = listRecentBookmarks(library);
  return (
    <>
      {page.url !== '' && (
        <Section title={t('browser.suggestions.currentPage')}>
          <SiteRow
            site={page}
            isSingleLine={false}
            trailing={
              <IconButton
                icon={Link}
                label={t('library.actions.copyLink')}
                variant="plain"
                onPress={() => copyLink(page.url)}
              />
            }
          />
        </Section>
      )}
      {recentBookmarks.length > 0 && (
        <Section title={t('browser.blankTab.recentlyAdded')}>
          <BookmarkRows bookmarks={recentBookmarks} />
        </Section>
      )}
      <Note text={t('browser.suggestions.privacyNote')} />
    </>
  );
}

interface MatchingSuggestionsProps {
  library: Library;
  query: string;
  isPreparing: boolean;
}

export const MatchingSuggestions = memo(({ library, query, isPreparing }: MatchingSuggestionsProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeTab = useAppSelector(selectActiveTab);
  const otherTabs = useAppSelector(selectTabs).filter(tab => tab !== activeTab);
  const tabs = suggestTabs(otherTabs, query);
  const bookmarks = useMemo(() => (isPreparing ? [] : suggestBookmarks(library, query)), [isPreparing, library, query]);
  const words = splitQuery(query);
  return (
    <>
      {tabs.length > 0 && (
        <Section title={t('browser.suggestions.openTabs')}>
          {tabs.map(tab => (
            <SiteRow
              key={tab.id}
              site={tab}
              words={words}
              hasChevron
              accessibilityLabel={t('browser.suggestions.switchToTab', { title: getTabTitle(tab) })}
              onPress={() => dispatch(switchToTab(tab.id))}
            />
          ))}
        </Section>
      )}
      {bookmarks.length > 0 && (
        <Section title={t('browser.suggestions.bookmarks')}>
          <BookmarkRows bookmarks={bookmarks} words={words} />
        </Section>
      )}
      {isPreparing && <Note text={t('browser.suggestions.preparing')} />}
    </>
  );
});
