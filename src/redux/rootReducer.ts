import { combineReducers } from '@reduxjs/toolkit';
import { libraryReducer } from './library/librarySlice';
import { libraryLocationSlice } from './libraryLocation/libraryLocationSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { settingsSlice } from './settings/settingsSlice';
import { startupSlice } from './startup/startupSlice';
import { toastSlice } from './toast/toastSlice';

export const rootReducer = combineReducers({
  library: libraryReducer,
  libraryLocation: libraryLocationSlice.reducer,
  persistence: persistenceSlice.reducer,
  settings: settingsSlice.reducer,
  startup: startupSlice.reducer,
  toast: toastSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
