import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { appStatusChanged, floatingChanged } from '../appState/appStateSlice';
import { changeSettings } from '../settings/settingsSlice';
import { hidePrivacyCover, recordActivity, selectIsPrivacyCoverShown } from './privacySlice';
import { startPrivacyMode } from './privacyThunks';

const IDLE_TIMEOUT_MS = 30_000;

let services;
let store;

function isCoverShownAfter(durationMs) {
  jest.advanceTimersByTime(durationMs);
  return selectIsPrivacyCoverShown(store.getState());
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  store = createTestStore(services);
  store.dispatch(changeSettings({ privacyBlur: true, idleSeconds: IDLE_TIMEOUT_MS / 1_000 }));
  store.dispatch(startPrivacyMode());
});

afterEach(() => jest.useRealTimers());

test('the cover is shown when the idle time ends', () => {
  expect(isCoverShownAfter(IDLE_TIMEOUT_MS - 1)).toBe(false);
  expect(isCoverShownAfter(1)).toBe(true);
});

test.each([
  ['recorded activity', () => store.dispatch(recordActivity())],
  ['a hardware key', () => services.keyboard.press('KeyA')],
])('%s restarts the idle time', (_name, performActivity) => {
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  performActivity();

  expect(isCoverShownAfter(IDLE_TIMEOUT_MS - 1)).toBe(false);
  expect(isCoverShownAfter(1)).toBe(true);
});

test('recording activity leaves the state identical, so nothing renders', () => {
  const state = store.getState();

  store.dispatch(recordActivity());

  expect(store.getState()).toBe(state);
});

test('activity does not remove the cover', () => {
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  store.dispatch(recordActivity());

  expect(isCoverShownAfter(0)).toBe(true);
});

test('a removed cover returns after the idle time', () => {
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  store.dispatch(hidePrivacyCover());

  expect(isCoverShownAfter(IDLE_TIMEOUT_MS)).toBe(true);
});

test('a new idle time applies at once', () => {
  store.dispatch(changeSettings({ idleSeconds: 15 }));

  expect(isCoverShownAfter(15_000)).toBe(true);
});

test.each([false, true])('the app returns from the background covered (floating: %s)', isFloating => {
  store.dispatch(floatingChanged(isFloating));

  store.dispatch(appStatusChanged('background'));
  store.dispatch(appStatusChanged('active'));

  expect(isCoverShownAfter(0)).toBe(true);
});

test('nothing shows the cover once privacy mode is off', () => {
  store.dispatch(changeSettings({ privacyBlur: false }));

  store.dispatch(appStatusChanged('background'));

  expect(isCoverShownAfter(IDLE_TIMEOUT_MS)).toBe(false);
});

test.each([true, false])('snapshot protection follows privacy mode (on: %s)', privacyBlur => {
  store.dispatch(changeSettings({ privacyBlur }));

  expect(services.window.getState().isSnapshotProtected).toBe(privacyBlur);
});
