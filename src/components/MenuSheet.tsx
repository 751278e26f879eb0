import type { ActionBarItem } from './ActionBar';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ListRow } from './ListRow';

export interface MenuItem extends ActionBarItem {
  readonly subtitle?: string;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  /** Also called before the `onPress` of the chosen item. */
  onClose(): void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <Card>
        {items.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
