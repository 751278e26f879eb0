import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';
import { SiteTile } from '../../../components/SiteTile';
import { TabButton } from '../../../components/tabs/TabButton';
import { Touchable } from '../../../components/Touchable';
import { isBlankTab, type Tab } from '../../../domain/browser/tab';
import { getDisplayHost } from '../../../domain/url';
import { useAppDispatch } from '../../../hooks/useStore';
import { getTabTitle } from '../../../i18n/tabNames';
import { requestTabClose } from '../../../redux/browser/browserThunks';
import { tabActivated } from '../../../redux/tabs/tabsSlice';
import type { Theme } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SIZE } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';

const TILE_SIZE = 24;
const ACTIVE_CHIP_WIDTH = 164;
const INACTIVE_CHIP_WIDTH = 120;

/** The widths are fixed, so that the strip can scroll to a chip without measuring it. */
export function getChipWidth(tab: Tab, isActive: boolean): number {
  if (tab.pinned) {
    return SIZE.touchTarget;
  }
  return isActive ? ACTIVE_CHIP_WIDTH : INACTIVE_CHIP_WIDTH;
}

export const TabChip = memo(({ tab, isActive }: { tab: Tab; isActive: boolean }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const title = getTabTitle(tab);
  const isClosable = isActive && !tab.pinned;
  return (
    <View style={[styles.chip, { width: getChipWidth(tab, isActive) }]}>
      <View style={[styles.background, isActive && styles.activeBackground]} />
      <TabButton
        tab={tab}
        isActive={isActive}
        onPress={() => dispatch(tabActivated(tab.id))}
        style={[styles.button, !isClosable && styles.endPadding]}
      >
        {isBlankTab(tab) ? <Logo size={TILE_SIZE} /> : <SiteTile host={getDisplayHost(tab.url)} size={TILE_SIZE} />}
        {!tab.pinned && (
          <AppText
            variant="secondaryStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
      </TabButton>
      {isClosable && (
        <Touchable
          aria-label={t('browser.tabs.close', { title })}
          onPress={() => dispatch(requestTabClose(tab.id))}
          style={styles.closeButton}
        >
          <Icon icon={X} size={16} />
        </Touchable>
      )}
    </View>
  );
});

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    chip: { flexDirection: 'row', height: SIZE.touchTarget },
    // The visible chip is lower than its touch target.
    background: {
      position: 'absolute',
      inset: 0,
      marginVertical: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    activeBackground: { backgroundColor: colors.accentContainer },
    button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingStart: 10 },
    endPadding: { paddingEnd: 10 },
    title: { flex: 1 },
    closeButton: { alignItems: 'center', justifyContent: 'center', width: SIZE.touchTarget },
  });
}
