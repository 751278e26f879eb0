import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { rootReducer } from './rootReducer';

export function createStore(services: Services) {
  const listeners = createListenerMiddleware({ onError: error => services.crashReporter.reportError(error) });
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would walk the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
