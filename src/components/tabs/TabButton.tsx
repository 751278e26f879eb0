import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tab } from '../../domain/browser/tab';
import { getDisplayHost } from '../../domain/url';
import { useAppDispatch } from '../../hooks/useStore';
import { getTabTitle } from '../../i18n/tabNames';
import { requestTabReorder } from '../../redux/tabs/tabThunks';
import { Touchable } from '../Touchable';
import { DRAG_ACTIVATION_DELAY_MS } from './SortableTabs';

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onPress(): void;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pressable area of a tab in `SortableTabs`. A long press is an attempt to drag it. */
export function TabButton({ tab, isActive, onLongPress, ...touchableProps }: TabButtonProps) {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      role="tab"
      aria-label={getTabTitle(tab)}
      aria-selected={isActive}
      accessibilityHint={getDisplayHost(tab.url)}
      delayLongPress={DRAG_ACTIVATION_DELAY_MS}
      onLongPress={onLongPress ?? (() => dispatch(requestTabReorder()))}
      {...touchableProps}
    />
  );
}
