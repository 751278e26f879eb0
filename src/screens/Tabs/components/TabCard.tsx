import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActionBarItem } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Logo } from '../../../components/Logo';
import { SiteTile } from '../../../components/SiteTile';
import { HostText } from '../../../components/tabs/HostText';
import { TabButton } from '../../../components/tabs/TabButton';
import { Touchable } from '../../../components/Touchable';
import { isBlankTab, type Tab } from '../../../domain/browser/tab';
import { getDisplayHost } from '../../../domain/url';
import { useShowBrowser } from '../../../hooks/useShowBrowser';
import { useAppDispatch } from '../../../hooks/useStore';
import { getTabTitle } from '../../../i18n/tabNames';
import { requestTabClose } from '../../../redux/browser/browserThunks';
import { tabActivated } from '../../../redux/tabs/tabsSlice';
import { moveTabBy, setTabPinned } from '../../../redux/tabs/tabThunks';
import { getCoverColors } from '../../../theme/siteColors';
import { useTheme } from '../../../theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/tokens';
import { getToneColors } from '../../../theme/tones';
import { useStyles } from '../../../theme/useStyles';
import { createStyles } from './TabCard.styles';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

interface TabCardProps {
  tab: Tab;
  isActive: boolean;
  /** Replaces Pin and Close with arrows that move the tab. */
  isReordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onLongPress?: () => void;
}

export const TabCard = memo(({ tab, isActive, isReordering, isFirst, isLast, onLongPress }: TabCardProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showBrowser = useShowBrowser();
  const styles = useStyles(createStyles);
  const { colors, isDark, isRtl } = useTheme();
  const title = getTabTitle(tab);
  const host = getDisplayHost(tab.url);
  const isBlank = isBlankTab(tab);
  const { background, foreground } = isBlank ? getToneColors(colors, 'accent') : getCoverColors(host, isDark);

  function showTab() {
    dispatch(tabActivated(tab.id));
    showBrowser();
  }

  const cornerActions: ActionBarItem[] = isReordering
    ? [
        {
          icon: isRtl ? ArrowRight : ArrowLeft,
          label: t('browser.tabs.moveEarlier', { title }),
          isDisabled: isFirst,
          onPress: () => dispatch(moveTabBy(tab, -1)),
        },
        {
          icon: isRtl ? ArrowLeft : ArrowRight,
          label: t('browser.tabs.moveLater', { title }),
          isDisabled: isLast,
          onPress: () => dispatch(moveTabBy(tab, 1)),
        },
      ]
    : [
        {
          icon: tab.pinned ? PinOff : Pin,
          label: t(tab.pinned ? 'browser.tabs.unpin' : 'browser.tabs.pin', { title }),
          isDisabled: isBlank && !tab.pinned,
          onPress: () => dispatch(setTabPinned(tab.id, !tab.pinned)),
        },
        { icon: X, label: t('browser.tabs.close', { title }), onPress: () => dispatch(requestTabClose(tab.id)) },
      ];

  return (
    <View style={styles.card}>
      {isActive && <View style={styles.activeOutline} />}
      <TabButton tab={tab} isActive={isActive} onPress={showTab} onLongPress={onLongPress} style={styles.button}>
        <View style={[styles.cover, { backgroundColor: background }]}>
          {isBlank ? <Logo size={44} /> : <SiteTile host={host} size={isDark ? 48 : 88} />}
        </View>
        <View style={styles.texts}>
          <AppText {...LINE_PROPS} variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {isBlank || tab.background ? (
            <AppText {...LINE_PROPS} variant="secondary" color="textMuted">
              {t(isBlank ? 'browser.tabs.blank' : 'browser.tabs.notLoaded')}
            </AppText>
          ) : (
            <HostText url={tab.url} variant="secondary" color="textMuted" />
          )}
        </View>
      </TabButton>
      <View style={styles.cornerButtons}>
        {cornerActions.map(({ icon: Glyph, label, ...touchableProps }, index) => (
          <Touchable key={index} aria-label={label} style={styles.cornerButton} {...touchableProps}>
            <Glyph size={18} color={foreground} />
          </Touchable>
        ))}
      </View>
    </View>
  );
});
