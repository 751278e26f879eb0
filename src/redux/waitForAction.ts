import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';
import { runWithTimeout, type AbortableResult } from '../services/timeout';
import type { RootState } from './rootReducer';
import type { AppThunk } from './types';

/** Calls `findValue` after each action, and resolves to the first value that is not `undefined`. */
export function waitForAction<Value>(
  findValue: (action: UnknownAction) => Value | undefined,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): AppThunk<Promise<AbortableResult<Value>>> {
  return dispatch => {
    function listenForValue(signal: AbortSignal): Promise<Value> {
      return new Promise(resolve => {
        const listener = {
          predicate: () => true,
          effect(action: UnknownAction) {
            const value = findValue(action);
            if (value !== undefined) {
              resolve(value);
            }
          },
        };
        dispatch(addListener(listener));
        signal.addEventListener('abort', () => dispatch(removeListener(listener)));
      });
    }
    return runWithTimeout(listenForValue, timeoutMs, callerSignal);
  };
}

/** Resolves to `true` as soon as `predicate` holds, or to `false` after `timeoutMs` or when `signal` aborts. */
export function waitForState(
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (predicate(getState())) {
      return true;
    }
    const result = await dispatch(
      waitForAction(action => (predicate(getState()) ? action : undefined), timeoutMs, signal),
    );
    return result.ok;
  };
}
