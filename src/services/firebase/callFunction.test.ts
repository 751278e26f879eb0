import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { NETWORK_TIMEOUT_MS } from '../timeout';
import { callFunction } from './callFunction';

const PENDING = new Promise(() => {});

let fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(PENDING);
});

afterEach(() => {
  fetchMock.mockRestore();
  jest.useRealTimers();
});

function callEcho(options = {}, currentUser = { getIdToken: async () => 'id-token' }) {
  const client = { auth: { currentUser }, functionsUrl: 'https://functions.example' };
  return callFunction(client, { name: 'echo', data: { text: 'Hello' }, resultSchema: z.string(), ...options });
}

test('posts the data with the ID token and returns the result', async () => {
  fetchMock.mockResolvedValue(Response.json({ result: 'Hello' }));

  expect(await callEcho()).toEqual({ ok: true, value: 'Hello' });
  expect(fetchMock.mock.lastCall).toMatchObject([
    'https://functions.example/echo',
    { method: 'POST', headers: { Authorization: 'Bearer id-token' }, body: '{"data":{"text":"Hello"}}' },
  ]);
});

test('sends nothing while signed out', async () => {
  expect(await callEcho({}, null)).toEqual({ ok: false, error: 'unauthenticated' });
  expect(fetchMock).not.toHaveBeenCalled();
});

test('aborts the request at the network timeout', async () => {
  const result = callEcho();

  await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, error: 'timeout' });
  expect(fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
});

test('counts the wait for the ID token toward the timeout', async () => {
  const result = callEcho({ getIdToken: () => PENDING });

  await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, error: 'timeout' });
});

test('aborts the request when the caller cancels', async () => {
  const controller = new AbortController();
  const result = callEcho({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toEqual({ ok: false, error: 'cancelled' });
  expect(fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
});

test('sends nothing if the caller has already cancelled', async () => {
  expect(await callEcho({ signal: AbortSignal.abort() })).toEqual({ ok: false, error: 'cancelled' });
  expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['the error page of a proxy', async () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
])('reports %s as unreachable', async (_description, createResponse) => {
  fetchMock.mockImplementation(createResponse);

  expect(await callEcho()).toEqual({ ok: false, error: 'unreachable' });
});

test('reports a failed token refresh as unreachable', async () => {
  const getIdToken = () => Promise.reject(new FirebaseError('auth/network-request-failed', ''));

  expect(await callEcho({ getIdToken })).toEqual({ ok: false, error: 'unreachable' });
});

test('reports the status UNAVAILABLE as a failure', async () => {
  fetchMock.mockResolvedValue(Response.json({ error: { status: 'UNAVAILABLE', message: '' } }));

  expect(await callEcho()).toEqual({ ok: false, error: 'unavailable' });
});

test.each([
  ['an internal error', { error: { status: 'INTERNAL', message: 'INTERNAL' } }],
  ['a result of another shape', { result: 1 }],
])('rejects for %s', async (_description, reply) => {
  fetchMock.mockResolvedValue(Response.json(reply));

  await expect(callEcho()).rejects.toThrow();
});
