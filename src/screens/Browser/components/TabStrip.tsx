import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { LEFT_TO_RIGHT, SortableTabs } from '../../../components/tabs/SortableTabs';
import { listTabsAround, splitByPinned, type Tab } from '../../../domain/browser/tab';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsPro } from '../../../redux/entitlement/entitlementSlice';
import { selectActiveTab, selectTabs } from '../../../redux/tabs/tabsSlice';
import { addTab } from '../../../redux/tabs/tabThunks';
import { useTheme } from '../../../theme/ThemeContext';
import { BAR_GUTTER } from '../BrowserScreen.styles';
import { getChipWidth, TabChip } from './TabChip';

const CHIP_GAP = 4;

/** Shows the tabs near the active one. The Tabs screen shows them all. */
export function TabStrip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRtl } = useTheme();
  const isPro = useAppSelector(selectIsPro);
  const activeTab = useAppSelector(selectActiveTab);
  const tabs = listTabsAround(useAppSelector(selectTabs), activeTab);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportWidth, setViewportWidth] = useState(0);
  // The strip must not slide into position each time it appears.
  const wasTouched = useRef(false);

  const maxOffset = Math.max(measureChips(tabs, activeTab) - viewportWidth, 0);
  const startOffset = Math.min(getStartOffset(tabs, activeTab, viewportWidth), maxOffset);
  const leftOffset = isRtl ? maxOffset - startOffset : startOffset;
  const revealActiveChip = useCallback(
    () => scrollRef.current?.scrollTo({ x: leftOffset, animated: wasTouched.current }),
    [leftOffset, scrollRef],
  );
  useEffect(revealActiveChip, [activeTab.id, revealActiveChip]);

  return (
    <View onTouchStart={() => (wasTouched.current = true)} style={styles.strip}>
      <Animated.ScrollView
        // A new sortable layout learns the offset only from a scroll event, which a new view sends.
        key={String(isPro)}
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={revealActiveChip}
        // The platforms disagree about the offsets of a right-to-left scroll view, so only the content is reversed.
        style={[styles.scrollView, LEFT_TO_RIGHT]}
        contentContainerStyle={[styles.groups, isRtl && styles.reversed]}
      >
        {splitByPinned(tabs).map(group => (
          <SortableTabs
            key={group.kind}
            tabs={group.tabs}
            gap={CHIP_GAP}
            isSingleRow
            isDraggable={isPro}
            scrollableRef={scrollRef}
            renderTab={tab => <TabChip tab={tab} isActive={tab === activeTab} />}
          />
        ))}
      </Animated.ScrollView>
      <IconButton
        icon={Plus}
        label={t('browser.newTab')}
        variant="plain"
        color="text"
        onPress={() => dispatch(addTab())}
      />
    </View>
  );
}

function measureChips(tabs: readonly Tab[], activeTab: Tab): number {
  return tabs.reduce((width, tab) => width + getChipWidth(tab, tab === activeTab) + CHIP_GAP, 0);
}

/** Returns 0 if the active chip fits in the first viewport, and otherwise the offset from the start that centers it. */
function getStartOffset(tabs: readonly Tab[], activeTab: Tab, viewportWidth: number): number {
  const chipEnd = measureChips(tabs.slice(0, tabs.indexOf(activeTab) + 1), activeTab);
  return chipEnd <= viewportWidth ? 0 : chipEnd - (getChipWidth(activeTab, true) + viewportWidth) / 2;
}

const styles = StyleSheet.create({
  strip: { zIndex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: BAR_GUTTER },
  scrollView: { flexGrow: 0 },
  groups: { gap: CHIP_GAP, paddingVertical: 2 },
  reversed: { flexDirection: 'row-reverse' },
});
