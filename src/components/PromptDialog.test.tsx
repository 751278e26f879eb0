import { fireEvent, screen } from '@testing-library/react-native';
import { mockAndroidBack } from '../../tests/support/mockAndroidBack';
import { renderWithProviders } from '../../tests/support/renderWithProviders';
import { PromptDialog } from './PromptDialog';

afterEach(() => jest.restoreAllMocks());

function renderPromptWithText(text, onSubmit = jest.fn()) {
  const onCancel = jest.fn();
  renderWithProviders(
    <PromptDialog title="New folder" label="Name" submitLabel="Create" onSubmit={onSubmit} onCancel={onCancel} />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  return { onSubmit, onCancel };
}

test('submits the trimmed text', () => {
  const { onSubmit } = renderPromptWithText('  Travel ');

  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(onSubmit).toHaveBeenCalledWith('Travel');
});

test('the return key does not submit blank text', () => {
  const { onSubmit } = renderPromptWithText('  ');

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(onSubmit).not.toHaveBeenCalled();
});

test('shows the error that onSubmit returns', () => {
  renderPromptWithText('Travel', () => 'That name is taken.');

  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(screen.getByRole('alert')).toHaveTextContent('That name is taken.');
});

test('Android Back asks before it discards typed text', () => {
  const pressBack = mockAndroidBack();
  const { onCancel } = renderPromptWithText('Travel');

  pressBack();
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Travel');
  expect(onCancel).not.toHaveBeenCalled();
});
