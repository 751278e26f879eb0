import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable, { type SortableFlexDragEndParams, type SortableFlexProps } from 'react-native-sortables';
import type { Tab } from '../../domain/browser/tab';
import { useAppDispatch } from '../../hooks/useStore';
import { moveTab } from '../../redux/tabs/tabThunks';
import { useTheme } from '../../theme/ThemeContext';
import { TRANSITION_MS } from '../../theme/tokens';

export const DRAG_ACTIVATION_DELAY_MS = 350;
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface SortableTabsProps extends Pick<SortableFlexProps, 'scrollableRef'> {
  tabs: readonly Tab[];
  gap: number;
  /** Lays the tabs out in one row. Otherwise they wrap. */
  isSingleRow?: boolean;
  isDraggable: boolean;
  renderTab(tab: Tab): ReactNode;
}

/**
 * Lays out `tabs`, and stores their order after a drag. react-native-sortables assumes a left-to-right container,
 * so a right-to-left layout is a reversed row inside one.
 */
export function SortableTabs({ tabs, gap, isSingleRow, isDraggable, scrollableRef, renderTab }: SortableTabsProps) {
  const dispatch = useAppDispatch();
  const { direction, isRtl } = useTheme();
  const layout = {
    gap,
    flexDirection: isRtl ? 'row-reverse' : 'row',
    flexWrap: isSingleRow ? 'nowrap' : 'wrap',
  } as const;
  const items = tabs.map(tab => (
    <View key={tab.id} style={{ direction }}>
      {renderTab(tab)}
    </View>
  ));

  function moveDraggedTab({ fromIndex, toIndex }: SortableFlexDragEndParams) {
    const [tab, targetTab] = [tabs.at(fromIndex), tabs.at(toIndex)];
    if (tab && targetTab && tab !== targetTab) {
      dispatch(moveTab(tab.id, targetTab.id));
    }
  }

  return (
    <View role="tablist" style={LEFT_TO_RIGHT}>
      {isDraggable ? (
        <Sortable.Flex
          {...layout}
          scrollableRef={scrollableRef}
          autoScrollDirection={isSingleRow ? 'horizontal' : 'vertical'}
          overDrag={isSingleRow ? 'horizontal' : 'both'}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          activationAnimationDuration={TRANSITION_MS}
          dropAnimationDuration={TRANSITION_MS}
          activeItemScale={1.05}
          enableActiveItemSnap={false}
          onDragEnd={moveDraggedTab}
        >
          {items}
        </Sortable.Flex>
      ) : (
        <View style={layout}>{items}</View>
      )}
    </View>
  );
}
