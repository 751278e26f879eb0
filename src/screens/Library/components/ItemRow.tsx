import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Folder from 'lucide-react-native/icons/folder';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckMark } from '../../../components/CheckMark';
import { HighlightedText } from '../../../components/HighlightedText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { RowPosition } from '../../../components/rowPosition';
import { SiteTile } from '../../../components/SiteTile';
import { isBookmark, type Item } from '../../../domain/library/records';
import { getDisplayHost } from '../../../domain/url';
import { getItemTitle } from '../../../i18n/libraryNames';
import { CheckedIdsContext } from '../useSelection';
import { DragHandle } from './DragHandle';

/** The object must keep its identity between renders, or every row renders again. */
export interface RowHandlers {
  onOpen(item: Item): void;
  onToggle(item: Item): void;
  onShowMenu(item: Item): void;
}

interface ItemRowProps {
  item: Item;
  subtitle: string;
  position: RowPosition;
  height?: number;
  isHighlighted?: boolean;
  /** The normalized search words to highlight. */
  words?: readonly string[];
  handlers: RowHandlers;
  /** If given, the row has a drag handle in multi-select. */
  onMoveBy?: (item: Item, rowOffset: number) => void;
}

/** `isChecked` is `undefined` outside multi-select. */
function ItemRowView(props: ItemRowProps & { isChecked: boolean | undefined }) {
  const { item, subtitle, position, height, isChecked, isHighlighted, words = [], handlers, onMoveBy } = props;
  const { t } = useTranslation();
  const title = getItemTitle(item);
  const isSelecting = isChecked !== undefined;
  const trailingControl = isSelecting ? (
    onMoveBy && <DragHandle item={item} onMoveBy={onMoveBy} />
  ) : (
    <IconButton
      icon={EllipsisVertical}
      label={t('library.itemOptions', { name: title })}
      variant="plain"
      onPress={() => handlers.onShowMenu(item)}
    />
  );
  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      leading={
        <>
          {isSelecting && <CheckMark isChecked={isChecked} />}
          {isBookmark(item) ? <SiteTile host={getDisplayHost(item.url)} /> : <IconTile icon={Folder} />}
        </>
      }
      title={<HighlightedText text={title} words={words} />}
      subtitle={<HighlightedText text={subtitle} words={words} />}
      trailing={trailingControl}
      isSingleLine
      // A matching word is often beyond the first line.
      maxTitleLineCount={words.length > 0 ? 2 : 1}
      position={position}
      height={height}
      isChecked={isChecked}
      isSelected={isChecked ?? isHighlighted}
      onPress={() => (isSelecting ? handlers.onToggle(item) : handlers.onOpen(item))}
      onLongPress={() => handlers.onToggle(item)}
    />
  );
}

const MemoizedItemRow = memo(ItemRowView);

export function ItemRow(props: ItemRowProps) {
  return <MemoizedItemRow {...props} isChecked={useContext(CheckedIdsContext)?.has(props.item.id)} />;
}
