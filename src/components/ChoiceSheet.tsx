import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly subtitle?: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  footer?: ReactNode;
  onChange(value: NoInfer<Value>): void;
  /** Also called before `onChange`. */
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <Card>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              subtitle={option.subtitle}
              isSelected={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
            />
          ))}
        </Card>
      </View>
    </BottomSheet>
  );
}
