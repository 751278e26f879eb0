import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'leading' | 'isChecked'> {
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow(props: ChoiceRowProps) {
  return (
    <ListRow
      {...props}
      role="radio"
      isChecked={props.isSelected}
      leading={<CheckMark isChecked={props.isSelected} />}
    />
  );
}
