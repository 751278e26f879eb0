import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CenteredMessage } from '../../../components/CenteredMessage';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Section } from '../../../components/Section';
import { StorageBanner } from '../../../components/StorageBanner';
import { EmptyLibrarySyncStatus } from '../../../components/sync/EmptyLibrarySyncStatus';
import { SyncBanners } from '../../../components/sync/SyncBanners';
import { listRecentBookmarks } from '../../../domain/browser/bookmarkRanking';
import { getRootLocation, listProfiles } from '../../../domain/library/profiles';
import { countBookmarks } from '../../../domain/library/tree';
import { SPACING } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';
import { createStyles } from '../BrowserScreen.styles';
import { useLibraryWhileFocused } from '../useLibraryWhileFocused';
import { ImportIllustration } from './ImportIllustration';
import { PinnedSites } from './PinnedSites';
import { BookmarkRows } from './SiteRow';

export function BlankTab() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { coverContent } = useStyles(createStyles);
  const library = useLibraryWhileFocused();
  const profiles = listProfiles(library);
  const bookmarkCount = profiles.reduce((sum, { id }) => sum + countBookmarks(library, getRootLocation(id)), 0);
  const librarySummary = t('browser.blankTab.librarySummary', {
    bookmarks: t('general.bookmarkCount', { count: bookmarkCount }),
    count: profiles.length,
  });
  const isEmpty = bookmarkCount === 0;
  return (
    <ScrollView contentContainerStyle={coverContent}>
      <View style={styles.header}>
        <Logo />
        <View style={styles.names}>
          <AppText role="heading" variant="screenTitle">
            {t('general.appName')}
          </AppText>
          <AppText color="textMuted">{t('browser.blankTab.tagline')}</AppText>
        </View>
      </View>
      <StorageBanner />
      <SyncBanners />
      <PinnedSites />
      {isEmpty && (
        <Card isPadded>
          <ImportIllustration />
          <CenteredMessage title={t('browser.blankTab.importTitle')} message={t('browser.blankTab.importMessage')} />
          <View style={styles.importActions}>
            <Button label={t('library.empty.import')} icon={Download} onPress={() => navigate('Import')} />
            <EmptyLibrarySyncStatus />
          </View>
        </Card>
      )}
      <Section title={isEmpty ? undefined : t('browser.blankTab.recentlyAdded')}>
        <BookmarkRows bookmarks={listRecentBookmarks(library)} />
        <ListRow
          icon={LibraryBig}
          title={t('browser.blankTab.openLibrary')}
          subtitle={isEmpty ? t('browser.blankTab.emptyLibrary') : librarySummary}
          hasChevron
          onPress={() => navigate('Library')}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingTop: 18, paddingBottom: 10 },
  names: { flex: 1 },
  importActions: { gap: 6, paddingTop: 6 },
});
