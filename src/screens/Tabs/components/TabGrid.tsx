import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { SectionTitle } from '../../../components/SectionTitle';
import { SortableTabs } from '../../../components/tabs/SortableTabs';
import { splitByPinned, type Tab } from '../../../domain/browser/tab';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveTab } from '../../../redux/tabs/tabsSlice';
import { SPACING } from '../../../theme/tokens';
import { TabCard } from './TabCard';

const CARD_GAP = 12;

export function TabGrid({ tabs, isReordering }: { tabs: readonly Tab[]; isReordering: boolean }) {
  const { t } = useTranslation();
  const activeTab = useAppSelector(selectActiveTab);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [cardWidth] = useState(169);
  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {splitByPinned(tabs).map(group => (
        <View key={group.kind}>
          <SectionTitle title={t(`browser.tabs.${group.kind}`)} />
          <SortableTabs
            tabs={group.tabs}
            gap={CARD_GAP}
            scrollableRef={scrollRef}
            renderTab={(tab, index) => (
              <TabCard
                tab={tab}
                width={cardWidth}
                isActive={tab === activeTab}
                isReordering={isReordering}
                isFirst={index === 0}
                isLast={index === group.tabs.length - 1}
              />
            )}
          />
        </View>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
