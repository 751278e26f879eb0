import { createMemoryWindow } from '../../../dev/standIns/memoryWindow';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { changeSettings } from '../settings/settingsSlice';
import {
  enableToggleNotification,
  refreshToggleNotification,
  selectIsToggleNotificationOn,
} from './toggleNotification';

async function createStoreWithNotification(services = createTestServices()) {
  const store = createTestStore(services);
  await store.dispatch(enableToggleNotification());
  await store.dispatch(refreshToggleNotification());
  return { store, notifications: services.notifications };
}

test('the action only shows the app where the app cannot hide', async () => {
  const services = createTestServices({ window: createMemoryWindow({ hasControls: false }) });

  const { notifications } = await createStoreWithNotification(services);

  expect(notifications.shown.get('toggle').actionLabel).toBe('Show Peekmark');
});

test('switching the setting off removes the notification', async () => {
  const { store, notifications } = await createStoreWithNotification();

  store.dispatch(changeSettings({ showToggleNotification: false }));
  await store.dispatch(refreshToggleNotification());

  expect(notifications.shown.has('toggle')).toBe(false);
});

test('the switch reads off after the permission is revoked', async () => {
  const { store, notifications } = await createStoreWithNotification();

  notifications.setPermission(false);
  await store.dispatch(refreshToggleNotification());

  expect(selectIsToggleNotificationOn(store.getState())).toBe(false);
});
