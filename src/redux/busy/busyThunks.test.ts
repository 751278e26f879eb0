import { createTestStore } from '../../../tests/support/createTestStore';
import { findItemIds, getLibraryTree, seedProfile } from '../../../tests/support/libraryFixtures';
import { deleteItems } from '../library/itemThunks';
import { undoIfLatest } from '../library/undoThunks';
import { selectIsBusy } from './busySlice';
import { MIN_BUSY_RECORD_COUNT, runWithBusyDialog } from './busyThunks';

jest.useFakeTimers();

let store;

beforeEach(() => {
  store = createTestStore();
});

test('a small change runs synchronously', () => {
  const applyChange = jest.fn();

  store.dispatch(runWithBusyDialog(MIN_BUSY_RECORD_COUNT - 1, applyChange));

  expect(applyChange).toHaveBeenCalledTimes(1);
});

test('a large change that is requested twice runs once', () => {
  const applyChange = jest.fn();

  store.dispatch(runWithBusyDialog(MIN_BUSY_RECORD_COUNT, applyChange));
  store.dispatch(runWithBusyDialog(MIN_BUSY_RECORD_COUNT, applyChange));
  jest.runOnlyPendingTimers();

  expect(applyChange).toHaveBeenCalledTimes(1);
});

test('a change that throws ends the busy state', () => {
  store.dispatch(
    runWithBusyDialog(MIN_BUSY_RECORD_COUNT, () => {
      throw new Error('Out of memory');
    }),
  );

  expect(() => jest.runOnlyPendingTimers()).toThrow('Out of memory');

  expect(selectIsBusy(store.getState())).toBe(false);
});

test('the undo of a large change is busy until it is applied', () => {
  seedProfile(store, [{ News: Array(MIN_BUSY_RECORD_COUNT).fill('Alpha') }]);
  const change = store.dispatch(deleteItems(findItemIds(store, ['News']))).value;

  store.dispatch(undoIfLatest(change.id, 'Delete 1 folder'));
  expect(selectIsBusy(store.getState())).toBe(true);
  jest.runOnlyPendingTimers();

  expect(selectIsBusy(store.getState())).toBe(false);
  expect(getLibraryTree(store)[0].News).toHaveLength(MIN_BUSY_RECORD_COUNT);
});
