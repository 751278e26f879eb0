/**
 * Loads the SDK's React Native build, as the phone does.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "require"]}
 */
import { confirmPasswordReset, signInAnonymously } from 'firebase/auth';
import { createFailure, createSuccess } from '../../src/domain/result';
import { disableAccount, findPasswordResetCode } from './emulatorAdmin';
import {
  createClient,
  createClientWithAccount,
  createSignedInClient,
  createUniqueEmail,
  PASSWORD,
  readAccount,
} from './testClients';

const SUCCESS = createSuccess(undefined);

function disconnectNetwork() {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.error());
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a cancelled request', () => {
  const isCancelled = () => true;

  test('leaves the session of another account in place', async () => {
    const { email } = await createClientWithAccount();
    const client = await createClientWithAccount();

    expect(await client.auth.signIn(email, PASSWORD, isCancelled)).toEqual(createFailure('unreachable'));
    expect(await readAccount(client)).toEqual({ uid: client.uid, email: client.email });
  });

  test('starts no session for the account that it creates', async () => {
    const client = createClient();

    await client.auth.createAccount(createUniqueEmail(), PASSWORD, isCancelled);

    expect(await readAccount(client)).toBeNull();
  });

  test('does not block a concurrent retry for the same account', async () => {
    const { uid, email } = await createClientWithAccount();
    const client = createClient();

    await Promise.all([client.auth.signIn(email, PASSWORD), client.auth.signIn(email, PASSWORD, isCancelled)]);

    expect(await readAccount(client)).toEqual({ uid, email });
  });
});

describe('createAccount', () => {
  test('signs the new account in', async () => {
    const client = createClient();
    const email = createUniqueEmail();

    expect(await client.auth.createAccount(email, PASSWORD)).toEqual(SUCCESS);
    expect(await readAccount(client)).toEqual({ uid: expect.any(String), email });
  });

  test('refuses an address that is in use', async () => {
    const { email } = await createClientWithAccount();

    expect(await createClient().auth.createAccount(email, PASSWORD)).toEqual(createFailure('emailInUse'));
  });

  test.each(['', 'no-at-sign'])('refuses the address "%s"', async email => {
    expect(await createClient().auth.createAccount(email, PASSWORD)).toEqual(createFailure('invalidEmail'));
  });

  test('refuses a short password', async () => {
    expect(await createClient().auth.createAccount(createUniqueEmail(), '12345')).toEqual(
      createFailure('weakPassword'),
    );
  });
});

describe('signIn', () => {
  test('opens the same account on a second client', async () => {
    const { uid, email } = await createClientWithAccount();
    const client = createClient();

    expect(await client.auth.signIn(email, PASSWORD)).toEqual(SUCCESS);
    expect(await readAccount(client)).toEqual({ uid, email });
  });

  test('refuses a wrong password', async () => {
    const { email } = await createClientWithAccount();

    expect(await createClient().auth.signIn(email, 'wrong-password')).toEqual(createFailure('invalidCredentials'));
  });

  test('refuses an unknown address like a wrong password', async () => {
    expect(await createClient().auth.signIn(createUniqueEmail(), PASSWORD)).toEqual(
      createFailure('invalidCredentials'),
    );
  });

  test('refuses a disabled account', async () => {
    const { uid, email } = await createClientWithAccount();
    await disableAccount(uid);

    expect(await createClient().auth.signIn(email, PASSWORD)).toEqual(createFailure('accountDisabled'));
  });

  test('reports an unreachable server', async () => {
    disconnectNetwork();

    expect(await createClient().auth.signIn(createUniqueEmail(), PASSWORD)).toEqual(createFailure('unreachable'));
  });

  test('rejects with an error that is not an expected refusal', async () => {
    const response = Response.json({ error: { message: 'OPERATION_NOT_ALLOWED' } }, { status: 400 });
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);

    await expect(createClient().auth.signIn(createUniqueEmail(), PASSWORD)).rejects.toThrow(
      'auth/operation-not-allowed',
    );
  });
});

describe('watchAccount', () => {
  test('reports no account after sign-out', async () => {
    const client = await createClientWithAccount();

    await client.auth.signOut();

    expect(await readAccount(client)).toBeNull();
  });

  test('reports an anonymous user as signed out', async () => {
    const client = createClient();

    await signInAnonymously(client.firebase.auth);

    expect(await readAccount(client)).toBeNull();
  });
});

describe('sendPasswordReset', () => {
  test('sends a code that sets a new password', async () => {
    const { email } = await createClientWithAccount();
    const client = createClient();

    await client.auth.sendPasswordReset(email);
    await confirmPasswordReset(client.firebase.auth, await findPasswordResetCode(email), 'new-password');

    expect(await client.auth.signIn(email, 'new-password')).toEqual(SUCCESS);
  });

  test('does not reveal that an address has no account', async () => {
    expect(await createClient().auth.sendPasswordReset(createUniqueEmail())).toEqual(SUCCESS);
  });
});

describe('deleteAccount', () => {
  test('signs out and ends the login', async () => {
    const client = await createClientWithAccount();

    expect(await client.auth.deleteAccount(PASSWORD)).toEqual(SUCCESS);
    expect(await readAccount(client)).toBeNull();
    expect(await client.auth.signIn(client.email, PASSWORD)).toEqual(createFailure('invalidCredentials'));
  });

  test('keeps the account if the password is wrong', async () => {
    const client = await createClientWithAccount();

    expect(await client.auth.deleteAccount('wrong-password')).toEqual(createFailure('invalidCredentials'));
    expect(await client.auth.refreshSession()).toBe(true);
  });
});

describe('refreshSession', () => {
  test('signs out of an account that another client deleted', async () => {
    const firstClient = await createClientWithAccount();
    const secondClient = await createSignedInClient(firstClient.email);
    await firstClient.auth.deleteAccount(PASSWORD);

    expect(await secondClient.auth.refreshSession()).toBe(false);
    expect(await readAccount(secondClient)).toBeNull();
  });

  test('signs out of a disabled account', async () => {
    const client = await createClientWithAccount();
    await disableAccount(client.uid);

    expect(await client.auth.refreshSession()).toBe(false);
    expect(await readAccount(client)).toBeNull();
  });

  test('rejects and stays signed in if the server is unreachable', async () => {
    const client = await createClientWithAccount();
    disconnectNetwork();

    await expect(client.auth.refreshSession()).rejects.toThrow('auth/network-request-failed');
    expect(await readAccount(client)).toEqual({ uid: client.uid, email: client.email });
  });
});
