import { runTaskInSlices } from './task';

const STEP_DURATION_MS = 1_000;

/** Each step takes longer than a time slice. */
function* runSlowSteps() {
  for (const progress of [0.25, 0.75]) {
    jest.setSystemTime(Date.now() + STEP_DURATION_MS);
    yield progress;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns to the event loop after a time slice', () => {
  const onProgress = jest.fn();

  runTaskInSlices(runSlowSteps(), { onProgress, isCancelled: () => false });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('resolves to the value of the task', async () => {
  const result = runTaskInSlices(runSlowSteps(), { onProgress: jest.fn(), isCancelled: () => false });

  await jest.runAllTimersAsync();

  expect(await result).toBe('result');
});

test('runs no step after a cancellation', async () => {
  const observer = { onProgress: jest.fn(), isCancelled: jest.fn(() => false) };
  const result = runTaskInSlices(runSlowSteps(), observer);

  observer.isCancelled.mockReturnValue(true);
  await jest.runAllTimersAsync();

  expect(await result).toBeUndefined();
  expect(observer.onProgress).toHaveBeenCalledTimes(1);
});
