import { useEffect } from 'react';
import { AppState } from 'react-native';
import { appStatusChanged } from '../../redux/appState/appStateSlice';
import { useAppDispatch } from '../useStore';

/** Mirrors React Native's `AppState` into the store, where thunks can read and watch it. */
export function useAppStatus(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(appStatusChanged(AppState.currentState));
    const subscription = AppState.addEventListener('change', status => dispatch(appStatusChanged(status)));
    return () => subscription.remove();
  }, [dispatch]);
}
