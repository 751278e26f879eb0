import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';
import { ScreenScrollRefContext } from './Screen';

interface SortableListProps<Item> {
  items: Item[];
  rowGap?: number;
  /** Names the item in its handle's label and menu. */
  getItemName(item: Item): string;
  /** `handle` belongs in the row's `trailing` slot. */
  renderItem(item: Item, index: number, handle: ReactNode): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

/** A short list, not virtualized, whose rows are dragged by a handle. Pressing the handle offers the moves as buttons. */
export function SortableList<Item extends { id: string }>({
  items,
  rowGap = 10,
  getItemName,
  renderItem,
  onMove,
}: SortableListProps<Item>) {
  const { t } = useTranslation();
  const scrollRef = useContext(ScreenScrollRefContext);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const isDragging = useRef(false);
  const menuIndex = items.findIndex(item => item.id === menuItemId);

  function renderHandle(item: Item) {
    return (
      <Sortable.Handle>
        <IconButton
          icon={GripVertical}
          label={t('library.dragItem', { name: getItemName(item) })}
          variant="plain"
          // This is for a screen reader or a keyboard. The release that ends a drag is not a press.
          onPress={() => !isDragging.current && setMenuItemId(item.id)}
        />
      </Sortable.Handle>
    );
  }

  return (
    <>
      <Sortable.Grid
        data={items}
        renderItem={({ item, index }) => renderItem(item, index, renderHandle(item))}
        rowGap={rowGap}
        customHandle
        scrollableRef={scrollRef}
        dragActivationDelay={0}
        // Activation still takes a frame, and by default a touch that moves 5 points in that time starts no drag.
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        onDragStart={() => (isDragging.current = true)}
        onActiveItemDropped={() => (isDragging.current = false)}
        // The drag takes every touch on the handle, so a tap arrives as a drag that ends at its starting index.
        onDragEnd={({ fromIndex, toIndex, data }) =>
          fromIndex === toIndex ? setMenuItemId(data[toIndex].id) : onMove(fromIndex, toIndex)
        }
      />
      {menuIndex !== -1 && (
        <MoveMenu
          title={getItemName(items[menuIndex])}
          index={menuIndex}
          lastIndex={items.length - 1}
          onMove={toIndex => onMove(menuIndex, toIndex)}
          onClose={() => setMenuItemId(null)}
        />
      )}
    </>
  );
}

interface MoveMenuProps {
  title: string;
  index: number;
  lastIndex: number;
  onMove(toIndex: number): void;
  onClose(): void;
}

function MoveMenu({ index, lastIndex, onMove, ...sheetProps }: MoveMenuProps) {
  const { t } = useTranslation();
  const moves = [
    { icon: ArrowUpToLine, label: t('library.actions.moveToTop'), toIndex: 0 },
    { icon: ArrowUp, label: t('library.actions.moveUp'), toIndex: Math.max(index - 1, 0) },
    { icon: ArrowDown, label: t('library.actions.moveDown'), toIndex: Math.min(index + 1, lastIndex) },
    { icon: ArrowDownToLine, label: t('library.actions.moveToBottom'), toIndex: lastIndex },
  ];
  const menuItems = moves.map(({ toIndex, ...move }) => ({
    ...move,
    isDisabled: toIndex === index,
    onPress: () => onMove(toIndex),
  }));
  return <MenuSheet {...sheetProps} items={menuItems} />;
}
