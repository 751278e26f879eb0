import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { listRecentBookmarks } from '../../../domain/browser/bookmarkRanking';
import { suggestBookmarks, suggestTabs } from '../../../domain/browser/suggestions';
import type { Library } from '../../../domain/library/library';
import { splitQuery } from '../../../domain/library/searchText';
import { shortenText } from '../../../domain/unicode';
import { useLinkSharing } from '../../../hooks/useLinkSharing';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { getTabTitle } from '../../../i18n/tabNames';
import { selectActivePage } from '../../../redux/browser/browserSelectors';
import { switchToTab } from '../../../redux/browser/browserThunks';
import { selectActiveTab, selectTabs } from '../../../redux/tabs/tabsSlice';
import { BookmarkRows, SiteRow } from './SiteRow';

/** The row of the current page wraps so that it shows the whole host. A long title would fill the screen. */
const MAX_SHOWN_TITLE_LENGTH = 48;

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
  const privacyNote = t('browser.suggestions.privacyNote');
  if (page.url === '' && recentBookmarks.length === 0) {
    return <EmptyState icon={Search} title={t('browser.suggestions.emptyTitle')} message={privacyNote} />;
  }
  return (
    <>
      {page.url !== '' && (
        <Section title={t('browser.suggestions.currentPage')}>
          <SiteRow
            site={{ url: page.url, title: shortenText(page.title, MAX_SHOWN_TITLE_LENGTH) }}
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
      <Note text={privacyNote} />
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
