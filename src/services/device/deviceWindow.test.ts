import { Platform } from 'react-native';
import { createDeviceWindow } from './deviceWindow';
import NativeSnapshot from './specs/NativeSnapshot';

jest.mock('./specs/NativeSnapshot', () => ({ setSnapshotProtected: jest.fn() }));

const MONITOR = { id: 'Monitor', width: 2000, height: 1000 };

function createControls(methods) {
  return createDeviceWindow({ hasPictureInPicture: () => true, ...methods }).controls;
}

test('iOS has no window controls', () => {
  expect(createDeviceWindow(null).controls).toBeNull();
});

test('snapshot protection reaches the native module', () => {
  createDeviceWindow(null).setSnapshotProtected(true);

  expect(NativeSnapshot.setSnapshotProtected).toHaveBeenCalledWith(true);
});

test.each([
  [30, true, ['normal']],
  [31, true, ['normal', 'floating']],
  [32, true, ['normal', 'floating', 'split']],
  [36, false, ['normal', 'split']],
])('API level %d with hasPictureInPicture %s offers %j', (apiLevel, hasPictureInPicture, expectedLevels) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(createControls({ hasPictureInPicture: () => hasPictureInPicture }).levels).toEqual(expectedLevels);
});

test('the launch plan is stored as JSON', () => {
  const setLaunchPlan = jest.fn();

  createControls({ setLaunchPlan }).setLaunchPlan({ isAdjacent: true, targets: [{ displayId: 'main' }] });

  expect(setLaunchPlan).toHaveBeenCalledWith('{"isAdjacent":true,"targets":[{"displayId":"main"}]}');
});

test('the window has a frame only on the display that it is on', async () => {
  const bounds = { display: MONITOR, left: 500, top: 0, right: 1500, bottom: 500 };
  const controls = createControls({ getWindowBounds: async () => bounds });

  expect(await controls.getFrame('Monitor')).toEqual({ left: 0.25, top: 0, right: 0.75, bottom: 0.5 });
  expect(await controls.getFrame('main')).toBeNull();
});

test('the displays are listed again after a change', async () => {
  const onDisplaysChanged = jest.fn();
  const listDisplays = jest.fn().mockResolvedValueOnce([]).mockResolvedValueOnce([MONITOR]);
  const listener = jest.fn();
  createControls({ listDisplays, onDisplaysChanged }).watchDisplays(listener);
  const [emitChange] = onDisplaysChanged.mock.lastCall;

  await emitChange();

  expect(listener.mock.calls).toEqual([[[]], [[MONITOR]]]);
});
