import { createFailure, createSuccess } from '../../src/domain/result';
import type { Account, AuthFailure, AuthResult, AuthService } from '../../src/services/auth/AuthService';
import type { MemoryNetwork } from './memoryNetwork';
import type { MemoryServer } from './memoryServer';

const MIN_PASSWORD_LENGTH = 6;

/** One phone's session. Pass the same instance to a relaunched app to keep it signed in. */
export function createMemoryAuth(server: MemoryServer, network: MemoryNetwork): AuthService {
  const listeners = new Set<(account: Account | null) => void>();
  let currentAccount: Account | null = null;

  function setAccount(account: Account | null): undefined {
    currentAccount = account;
    listeners.forEach(listener => listener(account));
  }

  async function sendRequest(email: string, handleRequest: () => AuthFailure | undefined): Promise<AuthResult> {
    if (!network.isOnline()) {
      return createFailure('unreachable');
    }
    const failure = email.includes('@') ? handleRequest() : 'invalidEmail';
    return failure ? createFailure(failure) : createSuccess(undefined);
  }

  function findAccount(email: string, password: string): Account | undefined {
    const login = server.accountsByEmail.get(email);
    return login?.password === password ? login.account : undefined;
  }

  return {
    watchAccount(listener) {
      listeners.add(listener);
      // Like Firebase, reports the stored session asynchronously.
      Promise.resolve().then(() => listeners.has(listener) && listener(currentAccount));
      return () => listeners.delete(listener);
    },
    createAccount: (email, password) =>
      sendRequest(email, () => {
        if (server.accountsByEmail.has(email)) {
          return 'emailInUse';
        }
        return password.length < MIN_PASSWORD_LENGTH ? 'weakPassword' : setAccount(server.addAccount(email, password));
      }),
    signIn: (email, password) =>
      sendRequest(email, () => {
        const account = findAccount(email, password);
        return account ? setAccount(account) : 'invalidCredentials';
      }),
    sendPasswordReset: email => sendRequest(email, () => undefined),
    signOut: async () => setAccount(null),
    async deleteAccount(password) {
      const account = currentAccount;
      if (!account) {
        throw new Error('deleteAccount requires a signed-in account');
      }
      return sendRequest(account.email, () => {
        if (!findAccount(account.email, password)) {
          return 'invalidCredentials';
        }
        server.deleteAccount(account);
        return setAccount(null);
      });
    },
    async refreshSession() {
      if (!network.isOnline()) {
        throw new Error('refreshSession failed: the network stand-in is offline');
      }
      if (currentAccount && server.accountsByEmail.get(currentAccount.email)?.account !== currentAccount) {
        setAccount(null);
      }
      return currentAccount !== null;
    },
  };
}
