import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore, launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { FRAME_PRESETS } from '../../domain/quickAccess/windowFrame';
import { appStatusChanged, selectIsAppHidden } from '../appState/appStateSlice';
import { changeSettings } from '../settings/settingsSlice';
import { chooseDisplay, saveFrame } from './quickAccessSlice';
import { startWindowControl } from './windowThunks';

function startStore(services = createTestServices()) {
  const store = createTestStore(services);
  store.dispatch(startWindowControl());
  return { store, window: services.window };
}

test.each([
  ['normal', { floatsOnLeave: false, launchPlan: { isAdjacent: false } }],
  ['floating', { floatsOnLeave: true, launchPlan: { isAdjacent: false } }],
  ['split', { floatsOnLeave: false, launchPlan: { isAdjacent: true } }],
])('the level %s is applied to the window', (windowLevel, expected) => {
  const { store, window } = startStore();

  store.dispatch(changeSettings({ windowLevel }));

  expect(window.getState()).toMatchObject(expected);
});

test('a level that the device does not support counts as normal', () => {
  const services = createTestServices();
  services.window.controls.levels = ['normal'];
  const { store, window } = startStore(services);

  store.dispatch(changeSettings({ windowLevel: 'floating' }));

  expect(window.getState().floatsOnLeave).toBe(false);
});

test('a floating window does not count as hidden', () => {
  const { store, window } = startStore();

  window.setFloating(true);
  store.dispatch(appStatusChanged('background'));

  expect(selectIsAppHidden(store.getState())).toBe(false);
});

test('the display and its frame survive a restart', async () => {
  const { storage } = createTestServices();
  const firstStore = await launchTestStore(createTestServices({ storage }));
  firstStore.dispatch(chooseDisplay('Monitor'));
  firstStore.dispatch(saveFrame({ displayId: 'Monitor', frame: FRAME_PRESETS.center }));
  await waitUntilSaved(firstStore);
  const services = createTestServices({ storage });

  const store = await launchTestStore(services);
  store.dispatch(startWindowControl());

  const [firstTarget] = services.window.getState().launchPlan.targets;
  expect(firstTarget).toEqual({ displayId: 'Monitor', frame: FRAME_PRESETS.center });
});
