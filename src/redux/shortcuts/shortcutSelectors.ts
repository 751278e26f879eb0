import { createSelector } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { resolveShortcuts, type ShortcutPlatform } from '../../domain/shortcuts/shortcuts';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';

export function getShortcutPlatform(): ShortcutPlatform {
  return Platform.OS === 'ios' ? 'ios' : 'android';
}

export function selectShortcutOverrides(state: RootState) {
  return selectSettings(state).shortcuts;
}

export const selectShortcuts = createSelector(selectShortcutOverrides, getShortcutPlatform, resolveShortcuts);
