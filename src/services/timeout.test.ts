import { runAbortable, runWithTimeout } from './timeout';

const TIMEOUT_MS = 1_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPendingOperation() {
  return jest.fn(() => new Promise(() => {}));
}

test('resolves to the value of the operation and clears its timer', async () => {
  const result = await runWithTimeout(async () => 'value', TIMEOUT_MS);

  expect(result).toEqual({ ok: true, value: 'value' });
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects with the error of the operation', async () => {
  const error = new Error('The operation failed');

  await expect(runWithTimeout(() => Promise.reject(error), TIMEOUT_MS)).rejects.toBe(error);
});

test('aborts the operation at the timeout', async () => {
  const operation = createPendingOperation();
  const result = runWithTimeout(operation, TIMEOUT_MS);

  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, error: 'timeout' });
  expect(operation.mock.lastCall[0].aborted).toBe(true);
});

test('aborts the operation synchronously when the caller cancels', async () => {
  const controller = new AbortController();
  const operation = createPendingOperation();
  const result = runWithTimeout(operation, TIMEOUT_MS, controller.signal);

  controller.abort();

  expect(operation.mock.lastCall[0].aborted).toBe(true);
  expect(await result).toEqual({ ok: false, error: 'cancelled' });
});

test('does not start the operation if the caller has already cancelled', async () => {
  const operation = createPendingOperation();

  const result = await runWithTimeout(operation, TIMEOUT_MS, AbortSignal.abort());

  expect(result).toEqual({ ok: false, error: 'cancelled' });
  expect(operation).not.toHaveBeenCalled();
});

test('the time before setTimeoutMs does not count', () => {
  const operation = createPendingOperation();
  runAbortable(operation);
  const [signal, setTimeoutMs] = operation.mock.lastCall;
  jest.advanceTimersByTime(TIMEOUT_MS);

  setTimeoutMs(TIMEOUT_MS);
  jest.advanceTimersByTime(TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});
