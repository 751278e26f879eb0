import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { SectionTitle } from '../../../components/SectionTitle';
import { SortableTabs } from '../../../components/tabs/SortableTabs';
import { splitByPinned, type Tab } from '../../../domain/browser/tab';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsPro } from '../../../redux/entitlement/entitlementSlice';
import { selectActiveTab } from '../../../redux/tabs/tabsSlice';
import { SPACING } from '../../../theme/tokens';
import { LazyCell, TopRowIndexContext } from './LazyCell';
import { TabCard } from './TabCard';

const CARD_GAP = 12;
const CARD_HEIGHT = 166;
const ROW_HEIGHT = CARD_HEIGHT + CARD_GAP;
const MIN_COLUMN_WIDTH = 180;
const MIN_COLUMN_COUNT = 2;
/** Draggable cells are slow to mount, so with more tabs than this they wait for Reorder mode. */
const MAX_ALWAYS_DRAGGABLE_TAB_COUNT = 40;

interface TabGridProps {
  tabs: readonly Tab[];
  isReordering: boolean;
  onStartReordering(): void;
}

/** Opens scrolled to the active tab. */
export function TabGrid({ tabs, isReordering, onStartReordering }: TabGridProps) {
  const { t } = useTranslation();
  const activeTab = useAppSelector(selectActiveTab);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT);
  const cardWidth = Math.floor((width - 2 * SPACING.gutter + CARD_GAP) / columnCount - CARD_GAP);
  const rowIndexAboveActiveTab = Math.max(Math.floor(tabs.indexOf(activeTab) / columnCount) - 1, 0);
  const [topRowIndex, setTopRowIndex] = useState(rowIndexAboveActiveTab);
  const scrollOffset = useRef(rowIndexAboveActiveTab * ROW_HEIGHT);
  const isDraggable = useAppSelector(selectIsPro) && (isReordering || tabs.length <= MAX_ALWAYS_DRAGGABLE_TAB_COUNT);

  // Scrolling must not hand the sortable layouts new children.
  const sections = useMemo(
    () =>
      splitByPinned(tabs).map(group => (
        <View key={group.kind}>
          <SectionTitle title={t(`browser.tabs.${group.kind}`)} />
          <SortableTabs
            tabs={group.tabs}
            gap={CARD_GAP}
            isDraggable={isDraggable}
            scrollableRef={scrollRef}
            renderTab={tab => (
              <LazyCell rowIndex={Math.floor(tabs.indexOf(tab) / columnCount)} width={cardWidth} height={CARD_HEIGHT}>
                <TabCard
                  tab={tab}
                  isActive={tab === activeTab}
                  isReordering={isReordering}
                  isFirst={tab === group.tabs[0]}
                  isLast={tab === group.tabs.at(-1)}
                  onLongPress={isDraggable ? undefined : onStartReordering}
                />
              </LazyCell>
            )}
          />
        </View>
      )),
    [activeTab, cardWidth, columnCount, isDraggable, isReordering, onStartReordering, scrollRef, t, tabs],
  );

  return (
    <Animated.ScrollView
      // A new sortable layout learns the offset only from a scroll event. Restoring the offset of a new view sends one.
      key={String(isDraggable)}
      ref={scrollRef}
      scrollEventThrottle={16}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ y: scrollOffset.current, animated: false })}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        setTopRowIndex(Math.floor(scrollOffset.current / ROW_HEIGHT));
      }}
      contentContainerStyle={styles.content}
    >
      <TopRowIndexContext value={topRowIndex}>{sections}</TopRowIndexContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
