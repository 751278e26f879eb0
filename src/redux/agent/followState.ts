import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';

/** Like `watchState`, but also calls `onValue` with the current value. */
export function followState<Value>(
  selectValue: (state: RootState) => Value,
  onValue: (value: Value) => void,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    const unsubscribe = dispatch(watchState(selectValue, onValue));
    onValue(selectValue(getState()));
    return unsubscribe;
  };
}
