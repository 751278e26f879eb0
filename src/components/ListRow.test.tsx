import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderWithProviders } from '../../tests/support/renderWithProviders';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { SwitchRow } from './SwitchRow';

test("a trailing control is outside the row's accessible element", () => {
  renderWithProviders(
    <ListRow title="Travel" onPress={jest.fn()} trailing={<Button label="Restore" onPress={jest.fn()} />} />,
  );

  const row = screen.getByRole('button', { name: 'Travel' });

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(within(row).queryByText('Restore')).toBeNull();
});

test('screen readers get the subtitle and value as the hint', () => {
  renderWithProviders(<ListRow title="Profile" subtitle="Chrome" value="Work" onPress={jest.fn()} />);

  expect(screen.getByHintText('Chrome, Work')).toHaveAccessibleName('Profile');
});

test('pressing a switch row inverts its value', () => {
  const onValueChange = jest.fn();
  renderWithProviders(<SwitchRow title="Sync" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Sync', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
