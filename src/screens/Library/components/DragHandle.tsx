import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Item } from '../../../domain/library/records';
import { getItemTitle } from '../../../i18n/libraryNames';
import { SIZE } from '../../../theme/tokens';

/** Starts dragging its row. A screen reader offers Move up and Move down, which call `onMoveBy`. */
function DragHandleView({ item, onMoveBy }: { item: Item; onMoveBy(item: Item, rowOffset: number): void }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      aria-label={t('library.dragItem', { name: getItemTitle(item) })}
      accessibilityActions={[
        { name: 'moveUp', label: t('library.actions.moveUp') },
        { name: 'moveDown', label: t('library.actions.moveDown') },
      ]}
      onAccessibilityAction={event => onMoveBy(item, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="textMuted" />
    </Touchable>
  );
}

export const DragHandle = memo(DragHandleView);

const styles = StyleSheet.create({
  handle: { width: SIZE.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
