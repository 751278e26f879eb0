import { addListener, isAnyOf, removeListener } from '@reduxjs/toolkit';
import { selectIsInBackground } from '../appState/appStateSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { watchStateImmediately } from '../watchState';
import { hidePrivacyCover, recordActivity, showPrivacyCover } from './privacySlice';

/** Returns `null` while privacy mode is off. */
function selectIdleTimeoutMs(state: RootState): number | null {
  const { privacyBlur, idleSeconds } = selectSettings(state);
  return privacyBlur ? idleSeconds * 1_000 : null;
}

/** A floating window counts as background, because Android stops the idle timer there. */
function selectIsPrivateInBackground(state: RootState): boolean {
  return selectSettings(state).privacyBlur && selectIsInBackground(state);
}

/**
 * While privacy mode is on, protects the app switcher's snapshot and shows the cover after the idle time or in the
 * background. Returns the stop function.
 */
export function startPrivacyMode(): AppThunk<() => void> {
  return (dispatch, getState, services) => {
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      const timeoutMs = selectIdleTimeoutMs(getState());
      if (timeoutMs !== null) {
        idleTimer = setTimeout(() => dispatch(showPrivacyCover()), timeoutMs);
      }
    }

    function applySettings(): void {
      services.window.setSnapshotProtected(selectSettings(getState()).privacyBlur);
      restartIdleTimer();
    }

    const activityListener = { predicate: isAnyOf(recordActivity, hidePrivacyCover), effect: restartIdleTimer };
    dispatch(addListener(activityListener));
    const unwatchKeys = services.keyboard.watchKeyActivity(restartIdleTimer);
    const unwatchSettings = dispatch(watchStateImmediately(selectIdleTimeoutMs, applySettings));
    const unwatchBackground = dispatch(
      watchStateImmediately(selectIsPrivateInBackground, isPrivate => isPrivate && dispatch(showPrivacyCover())),
    );

    return () => {
      dispatch(removeListener(activityListener));
      unwatchKeys();
      unwatchSettings();
      unwatchBackground();
      clearTimeout(idleTimer);
    };
  };
}
