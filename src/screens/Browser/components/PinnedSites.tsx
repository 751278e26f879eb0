import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionTitle } from '../../../components/SectionTitle';
import { SiteTile } from '../../../components/SiteTile';
import { Touchable } from '../../../components/Touchable';
import { isBlankTab } from '../../../domain/browser/tab';
import { getDisplayHost } from '../../../domain/url';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { getTabTitle } from '../../../i18n/tabNames';
import { switchToTab } from '../../../redux/browser/browserThunks';
import { selectTabs } from '../../../redux/tabs/tabsSlice';

export function PinnedSites() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tabs = useAppSelector(selectTabs).filter(tab => tab.pinned && !isBlankTab(tab));
  return (
    tabs.length > 0 && (
      <View>
        <SectionTitle title={t('browser.tabs.pinned')} />
        <View style={styles.grid}>
          {tabs.map(tab => (
            <Touchable
              key={tab.id}
              aria-label={t('browser.suggestions.switchToTab', { title: getTabTitle(tab) })}
              onPress={() => dispatch(switchToTab(tab.id))}
              style={styles.site}
            >
              <SiteTile host={getDisplayHost(tab.url)} size={60} />
              <AppText variant="caption" isCentered numberOfLines={2} style={styles.title}>
                {getTabTitle(tab)}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -8 },
  site: { alignItems: 'center', gap: 6, width: '25%', maxWidth: 96 },
  title: { alignSelf: 'stretch', paddingHorizontal: 4, lineHeight: 16 },
});
