import { createMemoryCloud } from '../../../dev/standIns/memoryCloud';
import { createMemoryNetwork } from '../../../dev/standIns/memoryNetwork';
import { createMemoryServer } from '../../../dev/standIns/memoryServer';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { createFailure, createSuccess } from '../../domain/result';
import { NETWORK_TIMEOUT_MS } from '../../services/timeout';
import { selectActiveToast } from '../toast/toastSlice';
import { selectAccount, selectIsSignInUnreachable } from './accountSlice';
import { deleteAccount, signIn } from './accountThunks';
import { watchAccountSession } from './sessionThunks';

const AMIRA = { email: 'amira@example.com', password: 'amira-password' };
const BEN = { email: 'ben@example.com', password: 'ben-password' };

let services;
let store;

beforeEach(() => {
  jest.useFakeTimers();
  const server = createMemoryServer();
  server.addAccount(BEN.email, BEN.password);
  services = createTestServices({ cloud: createMemoryCloud(server, createMemoryNetwork()) });
  store = createTestStore(services);
});

afterEach(() => {
  jest.useRealTimers();
});

/** Leaves the next call of the auth `method` pending until `resolve` is called. */
function stallNextRequest(method) {
  const request = {};
  jest
    .spyOn(services.cloud.auth, method)
    .mockImplementationOnce(
      (_email, _password, isCancelled) => new Promise(resolve => Object.assign(request, { resolve, isCancelled })),
    );
  return request;
}

describe('signIn', () => {
  beforeEach(() => {
    store.dispatch(watchAccountSession());
  });

  test('stays pending until the network timeout', async () => {
    const request = stallNextRequest('signIn');
    store.dispatch(signIn(AMIRA));

    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS - 1);

    expect(request.isCancelled()).toBe(false);
  });

  test('is cancelled at the network timeout', async () => {
    const request = stallNextRequest('signIn');
    const result = store.dispatch(signIn(AMIRA));

    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

    expect(await result).toEqual(createFailure('unreachable'));
    expect(request.isCancelled()).toBe(true);
  });

  test('is cancelled by a newer request, even a refused one', async () => {
    const request = stallNextRequest('signIn');
    store.dispatch(signIn(AMIRA));

    await store.dispatch(signIn({ ...BEN, password: 'wrong-password' }));

    expect(request.isCancelled()).toBe(true);
  });

  test('raises no banner if it times out after a newer request signed in', async () => {
    stallNextRequest('signIn');
    store.dispatch(signIn(AMIRA));
    await store.dispatch(signIn(BEN));

    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

    expect(selectIsSignInUnreachable(store.getState())).toBe(false);
  });

  test('reports an unexpected error', async () => {
    const error = new Error('auth/operation-not-allowed');
    jest.spyOn(services.cloud.auth, 'signIn').mockRejectedValue(error);

    expect(await store.dispatch(signIn(BEN))).toEqual(createFailure('unexpected'));
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});

test('a deletion that succeeds after its timeout is announced', async () => {
  const request = stallNextRequest('deleteAccount');
  store.dispatch(deleteAccount(BEN.password));
  await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

  request.resolve(createSuccess(undefined));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectActiveToast(store.getState()).message).toMatch('Account deleted');
});

describe('a stored session that is not restored within the network timeout', () => {
  let reportAccount;

  beforeEach(async () => {
    jest.spyOn(services.cloud.auth, 'watchAccount').mockImplementation(listener => {
      reportAccount = listener;
      return () => {};
    });
    store.dispatch(watchAccountSession());
    await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);
  });

  test('raises the banner without signing out', () => {
    expect(selectIsSignInUnreachable(store.getState())).toBe(true);
    expect(selectAccount(store.getState())).toBeUndefined();
  });

  test('removes the banner once it is restored', () => {
    reportAccount({ uid: 'uid-1', email: BEN.email });

    expect(selectIsSignInUnreachable(store.getState())).toBe(false);
  });
});
