import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { ListRow } from './ListRow';

interface ChoicePickerRowProps<Value> {
  title: string;
  icon?: LucideIcon;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A row that shows the current choice and opens a sheet of `options`. */
export function ChoicePickerRow<Value extends string>({ icon, ...sheetProps }: ChoicePickerRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = sheetProps.options.find(option => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedOption?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
