import type { Result } from '../../domain/result';

export interface Account {
  readonly uid: string;
  readonly email: string;
}

export type AuthFailure =
  | 'invalidEmail'
  | 'invalidCredentials'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'tooManyAttempts'
  | 'unreachable';

export type AuthResult = Result<void, AuthFailure>;

/** Methods resolve to a failure for an expected refusal and reject for any other error. They apply no timeout. */
export interface AuthService {
  /** Calls `listener` once the stored session is known and after each change. Returns the unsubscribe function. */
  watchAccount(listener: (account: Account | null) => void): () => void;
  /** If `isCancelled` returns true when the response arrives, the account is created but no session starts. */
  createAccount(email: string, password: string, isCancelled?: () => boolean): Promise<AuthResult>;
  /** If `isCancelled` returns true when the response arrives, no session starts and the result is `unreachable`. */
  signIn(email: string, password: string, isCancelled?: () => boolean): Promise<AuthResult>;
  sendPasswordReset(email: string): Promise<AuthResult>;
  signOut(): Promise<void>;
  /** Authenticates again with `password`, then deletes the signed-in account. */
  deleteAccount(password: string): Promise<AuthResult>;
  /**
   * Refreshes the ID token. If the account is deleted or disabled, signs out and resolves to `false`.
   * Rejects if the server is unreachable.
   */
  refreshSession(): Promise<boolean>;
}
