import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore, launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { selectTabs, tabUpdated } from '../tabs/tabsSlice';
import { addTab } from '../tabs/tabThunks';
import { selectCustomEmulations } from './emulationsSlice';
import { deleteEmulation, saveEmulation } from './emulationThunks';

const KIOSK_FORM = { name: 'Kiosk', width: '1080', height: '1920', userAgent: 'Kiosk/1.0' };

test('a custom emulation survives a restart', async () => {
  const services = createTestServices();
  const store = await launchTestStore(services);
  store.dispatch(saveEmulation('kiosk', KIOSK_FORM));
  await waitUntilSaved(store);

  const restartedStore = await launchTestStore(services);

  expect(selectCustomEmulations(restartedStore.getState())).toMatchObject([{ name: 'Kiosk', width: 1080 }]);
});

test('saving an existing id edits that emulation', () => {
  const store = createTestStore();
  store.dispatch(saveEmulation('kiosk', KIOSK_FORM));

  store.dispatch(saveEmulation('kiosk', { ...KIOSK_FORM, width: '720' }));

  expect(selectCustomEmulations(store.getState())).toMatchObject([{ width: 720 }]);
});

test('deleting an emulation turns it off in its tabs and in no others', () => {
  const store = createTestStore();
  store.dispatch(saveEmulation('kiosk', KIOSK_FORM));
  for (const emulationId of ['kiosk', 'desktop', 'kiosk']) {
    store.dispatch(tabUpdated({ tabId: store.dispatch(addTab()).value, emulationId }));
  }

  store.dispatch(deleteEmulation('kiosk'));

  expect(selectTabs(store.getState()).map(tab => tab.emulationId)).toEqual([null, null, 'desktop', null]);
});
