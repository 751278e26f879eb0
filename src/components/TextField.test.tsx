import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { renderWithProviders } from '../../tests/support/renderWithProviders';
import { BottomSheet } from './BottomSheet';
import { SearchField } from './SearchField';
import { TextField } from './TextField';

function FieldInSheet({ Field = TextField, filterText = text => text, ...fieldProps }) {
  const [text, setText] = useState('1');
  return (
    <BottomSheet title="Sheet" onClose={jest.fn()}>
      <Field label="Code" value={text} onChangeText={nextText => setText(filterText(nextText))} {...fieldProps} />
    </BottomSheet>
  );
}

test('a field in an overlay never renders its previous value after a keystroke', () => {
  renderWithProviders(<FieldInSheet />);
  const renderedValues = new Set();
  const renderInput = TextInput.prototype.render;
  const renderSpy = jest.spyOn(TextInput.prototype, 'render').mockImplementation(function recordValue() {
    renderedValues.add(this.props.value);
    return renderInput.call(this);
  });

  fireEvent.changeText(screen.getByLabelText('Code'), '12');

  renderSpy.mockRestore();
  expect([...renderedValues]).toEqual(['12']);
});

test('a field reverts a keystroke that its owner rejects', () => {
  renderWithProviders(<FieldInSheet filterText={text => text.replace(/\D/g, '')} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '1a');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('1');
});

test('an error replaces the hint', () => {
  renderWithProviders(<FieldInSheet hint="Four digits" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('Four digits')).not.toBeOnTheScreen();
});

test('a secure field is masked until it is revealed', () => {
  renderWithProviders(<FieldInSheet isSecure />);
  expect(screen.getByLabelText('Code')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Code')).toHaveProp('secureTextEntry', false);
});

test('Clear empties a search field', () => {
  renderWithProviders(<FieldInSheet Field={SearchField} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});
