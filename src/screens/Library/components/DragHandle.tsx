import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZE } from '../../../theme/tokens';

/** Starts dragging its row. A screen reader offers Move up and Move down, which call `onMoveBy`. */
export function DragHandle({ name, onMoveBy }: { name: string; onMoveBy(rowOffset: number): void }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      aria-label={t('library.dragItem', { name })}
      accessibilityActions={[
        { name: 'moveUp', label: t('library.actions.moveUp') },
        { name: 'moveDown', label: t('library.actions.moveDown') },
      ]}
      onAccessibilityAction={event => onMoveBy(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { width: SIZE.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
