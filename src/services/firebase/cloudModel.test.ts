import { FirebaseError } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import { createFailure, createSuccess } from '../../domain/result';
import { createCloudModel } from './cloudModel';

jest.mock('firebase/auth', () => ({ ...jest.requireActual('firebase/auth'), signInAnonymously: jest.fn() }));

const REQUEST = { task: 'summarize', text: 'Trains run at night.', language: 'en' };

let client;
let fetchMock;

function createSignedOutAuth() {
  return { currentUser: null, authStateReady: async () => {} };
}

function generateText() {
  return createCloudModel(client).generateText(REQUEST, new AbortController().signal);
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ result: createSuccess('A summary') }));
  client = {
    auth: createSignedOutAuth(),
    getAnonymousAuth: jest.fn(createSignedOutAuth),
    functionsUrl: 'https://functions.example',
  };
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('waits for a session that is being restored instead of creating an anonymous user', async () => {
  client.auth.authStateReady = async () => {
    await new Promise(resolve => setTimeout(resolve, 1_000));
    client.auth.currentUser = { getIdToken: async () => 'account-token' };
  };

  generateText();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(fetchMock.mock.lastCall[1].headers.Authorization).toBe('Bearer account-token');
  expect(client.getAnonymousAuth).not.toHaveBeenCalled();
});

test('an anonymous sign-in that does not answer in 15 seconds is a timeout', async () => {
  signInAnonymously.mockReturnValue(new Promise(() => {}));

  const result = generateText();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual(createFailure('timeout'));
});

test('a project without anonymous sign-in counts as not configured', async () => {
  signInAnonymously.mockRejectedValue(new FirebaseError('auth/admin-restricted-operation', 'Provider is disabled'));

  expect(await generateText()).toEqual(createFailure('cloudNotConfigured'));
});
