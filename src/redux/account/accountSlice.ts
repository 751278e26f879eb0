import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../services/auth/AuthService';

interface AccountState {
  /** `null` while signed out, and `undefined` until the stored session is known. */
  current: Account | null | undefined;
  /** The only request that may still start a session. */
  signInRequestId: string | null;
  /** The latest sign-in, or the restoring of the stored session, got no response. */
  isSignInUnreachable: boolean;
  /** The user closed the other-account prompt without choosing. */
  isAccountChoiceDeferred: boolean;
}

const initialState: AccountState = {
  current: undefined,
  signInRequestId: null,
  isSignInUnreachable: false,
  isAccountChoiceDeferred: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged(state, { payload: account }: PayloadAction<Account | null>) {
      return { ...initialState, current: account, signInRequestId: account ? null : state.signInRequestId };
    },
    sessionRestoreTimedOut(state) {
      state.isSignInUnreachable = true;
    },
    signInRequested(state, { payload: requestId }: PayloadAction<string>) {
      state.signInRequestId = requestId;
      state.isSignInUnreachable = false;
    },
    signInUnreachable(state, { payload: requestId }: PayloadAction<string>) {
      if (state.signInRequestId === requestId) {
        state.signInRequestId = null;
        state.isSignInUnreachable = true;
      }
    },
    signInBannerDismissed(state) {
      state.isSignInUnreachable = false;
    },
    accountChoiceDeferred(state) {
      state.isAccountChoiceDeferred = true;
    },
    accountChoiceReopened(state) {
      state.isAccountChoiceDeferred = false;
    },
  },
  selectors: {
    selectAccount: state => state.current,
    selectIsSignedIn: state => Boolean(state.current),
    selectIsSignInUnreachable: state => state.isSignInUnreachable,
    selectIsAccountChoiceDeferred: state => state.isAccountChoiceDeferred,
  },
});

export const {
  accountChanged,
  sessionRestoreTimedOut,
  signInRequested,
  signInUnreachable,
  signInBannerDismissed,
  accountChoiceDeferred,
  accountChoiceReopened,
} = accountSlice.actions;
export const { selectAccount, selectIsSignedIn, selectIsSignInUnreachable, selectIsAccountChoiceDeferred } =
  accountSlice.selectors;
