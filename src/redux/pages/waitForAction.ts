import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { AppThunk } from '../types';

type WaitResult<Value> = Result<Value, 'timeout' | 'cancelled'>;

/** Calls `findValue` after each action, and resolves to the first value that is not `undefined`. */
export function waitForAction<Value>(
  findValue: (action: UnknownAction) => Value | undefined,
  timeoutMs: number,
  signal?: AbortSignal,
): AppThunk<Promise<WaitResult<Value>>> {
  return dispatch =>
    new Promise(resolve => {
      const cancelWait = () => endWait(createFailure('cancelled'));
      const timer = setTimeout(() => endWait(createFailure('timeout')), timeoutMs);
      const listener = {
        predicate: () => true,
        effect(action: UnknownAction) {
          const value = findValue(action);
          if (value !== undefined) {
            endWait(createSuccess(value));
          }
        },
      };
      function endWait(result: WaitResult<Value>): void {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancelWait);
        dispatch(removeListener(listener));
        resolve(result);
      }
      dispatch(addListener(listener));
      signal?.addEventListener('abort', cancelWait);
      if (signal?.aborted) {
        cancelWait();
      }
    });
}
