import { addListener, removeListener } from '@reduxjs/toolkit';
import type { RootState } from './rootReducer';
import type { AppThunk } from './types';

/**
 * Calls `onChange` after each action that changes the selected value. An error that it throws or rejects with is
 * reported. Returns the unsubscribe function.
 */
export function watchState<Value>(
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => unknown,
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    let lastValue = selectValue(getState());
    const listener = {
      // Reads the current state, not the action's: another listener may have dispatched in the meantime.
      predicate: () => !isEqual(selectValue(getState()), lastValue),
      async effect() {
        lastValue = selectValue(getState());
        await onChange(lastValue);
      },
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  };
}

/** Like `watchState`, but also calls `onValue` with the current value. */
export function watchStateImmediately<Value>(
  selectValue: (state: RootState) => Value,
  onValue: (value: Value) => unknown,
  isEqual?: (first: Value, second: Value) => boolean,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    const unsubscribe = dispatch(watchState(selectValue, onValue, isEqual));
    onValue(selectValue(getState()));
    return unsubscribe;
  };
}
