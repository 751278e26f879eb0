import { useState } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';

interface OptionalTextControlProps {
  label: string;
  nullLabel: string;
  textLabel: string;
  value: string | null;
  onChange(value: string | null): void;
}

/** Switches `value` between `null` and a text. Switching back restores the text that the user had typed. */
export function OptionalTextControl({ label, nullLabel, textLabel, value, onChange }: OptionalTextControlProps) {
  const [lastText, setLastText] = useState('');

  function chooseOption(option: 'null' | 'text') {
    const text = value ?? lastText;
    setLastText(text);
    onChange(option === 'text' ? text : null);
  }

  return (
    <SegmentedControl
      label={label}
      options={[
        { value: 'null', label: nullLabel },
        { value: 'text', label: textLabel },
      ]}
      value={value === null ? 'null' : 'text'}
      onChange={chooseOption}
    />
  );
}
