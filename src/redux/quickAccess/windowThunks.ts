import { shallowEqual } from 'react-redux';
import { planLaunch, resolveWindowLevel } from '../../domain/quickAccess/launchPlan';
import { floatingChanged } from '../appState/appStateSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { watchStateImmediately } from '../watchState';
import { saveFrame, selectDisplaySettings } from './quickAccessSlice';

function selectWindowSettings(state: RootState) {
  return { windowLevel: selectSettings(state).windowLevel, displaySettings: selectDisplaySettings(state) };
}

/** Applies the window settings now and after each change, and tracks floating. Returns the function that stops it. */
export function startWindowControl(): AppThunk<() => void> {
  return (dispatch, _getState, { window: { controls } }) => {
    if (controls === null) {
      return () => {};
    }
    const applySettings = ({ windowLevel, displaySettings }: ReturnType<typeof selectWindowSettings>) => {
      const level = resolveWindowLevel(windowLevel, controls.levels);
      controls.setLaunchPlan(planLaunch(level, displaySettings));
      controls.setFloatsOnLeave(level === 'floating');
    };
    const stopWatchingSettings = dispatch(watchStateImmediately(selectWindowSettings, applySettings, shallowEqual));
    const stopWatchingFloating = controls.watchFloating(isFloating => dispatch(floatingChanged(isFloating)));
    return () => {
      stopWatchingSettings();
      stopWatchingFloating();
    };
  };
}

/** Saves where the window is now. Resolves to `false` if it is not on `displayId`. */
export function saveCurrentFrame(displayId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { window }) => {
    const frame = await window.controls?.getFrame(displayId);
    if (!frame) {
      return false;
    }
    dispatch(saveFrame({ displayId, frame }));
    return true;
  };
}
