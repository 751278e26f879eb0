import { fireEventAsync, screen } from '@testing-library/react-native';
import { createMemoryWindow } from '../../../../dev/standIns/memoryWindow';
import { createTestServices } from '../../../../tests/support/createTestServices';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { pressButton } from '../../../../tests/support/screenActions';
import { useToggleNotification } from '../../../hooks/root/useToggleNotification';
import { selectSettings } from '../../../redux/settings/settingsSlice';
import { QuickAccessSection } from './QuickAccessSection';

function SectionWithNotification() {
  useToggleNotification();
  return <QuickAccessSection />;
}

function getNotificationSwitch() {
  return screen.getByRole('switch', { name: 'Notification button' });
}

test('switching the notification button on shows the notification', async () => {
  const { services } = renderWithProviders(<SectionWithNotification />);

  await fireEventAsync.press(getNotificationSwitch());

  expect(getNotificationSwitch()).toBeChecked();
  expect(services.notifications.shown.get('toggle').actionLabel).toBe('Show or hide');
});

test('a refused permission leaves the switch off and offers the system settings', async () => {
  const { services } = renderWithProviders(<QuickAccessSection />);
  const openSystemSettings = jest.spyOn(services.notifications, 'openSystemSettings');
  services.notifications.setPermission(false);

  await fireEventAsync.press(getNotificationSwitch());
  await pressButton('Open settings');

  expect(getNotificationSwitch()).not.toBeChecked();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('the window behavior can be chosen', async () => {
  const { store } = renderWithProviders(<QuickAccessSection />);

  await pressButton(/^Window/);
  await fireEventAsync.press(screen.getByRole('radio', { name: /^Floating/ }));

  expect(selectSettings(store.getState()).windowLevel).toBe('floating');
});

test('without window controls, there are no window or display settings', () => {
  const services = createTestServices({ window: createMemoryWindow({ hasControls: false }) });

  renderWithProviders(<QuickAccessSection />, { services });

  expect(screen.queryByRole('button', { name: /^(Window|Display)/ })).not.toBeOnTheScreen();
});
