import { MAIN_DISPLAY_ID, type Display, type LaunchPlan } from '../../src/domain/quickAccess/launchPlan';
import type { WindowFrame } from '../../src/domain/quickAccess/windowFrame';
import type { WindowControls, WindowService } from '../../src/services/platform/WindowService';
import { createEmitter } from './emitter';

const MAIN_DISPLAY: Display = { id: MAIN_DISPLAY_ID, width: 1080, height: 2340 };
export const SECOND_DISPLAY: Display = { id: 'Desk monitor', width: 2560, height: 1440 };

interface WindowState {
  readonly isVisible: boolean;
  readonly isSnapshotProtected: boolean;
  readonly floatsOnLeave: boolean;
  readonly launchPlan: LaunchPlan | null;
  readonly displayId: string;
  readonly frame: WindowFrame;
}

export interface MemoryWindow extends WindowService {
  getState(): WindowState;
  setState(changes: Partial<WindowState>): void;
  watchState(listener: () => void): () => void;
  setFloating(isFloating: boolean): void;
  setSecondDisplayConnected(isConnected: boolean): void;
}

/** Has Android's capabilities unless `hasControls` is `false`. */
export function createMemoryWindow({ hasControls = true } = {}): MemoryWindow {
  const stateEmitter = createEmitter();
  const floatingEmitter = createEmitter<boolean>();
  const displaysEmitter = createEmitter<readonly Display[]>();
  let displays = [MAIN_DISPLAY];
  let state: WindowState = {
    isVisible: true,
    isSnapshotProtected: false,
    floatsOnLeave: false,
    launchPlan: null,
    displayId: MAIN_DISPLAY_ID,
    frame: { left: 0, top: 0, right: 1, bottom: 1 },
  };

  function setState(changes: Partial<WindowState>): void {
    state = { ...state, ...changes };
    stateEmitter.emit();
  }

  const controls: WindowControls = {
    levels: ['normal', 'floating', 'split'],
    hide: () => setState({ isVisible: false }),
    setLaunchPlan: launchPlan => setState({ launchPlan }),
    setFloatsOnLeave: floatsOnLeave => setState({ floatsOnLeave }),
    watchFloating: floatingEmitter.subscribe,
    watchDisplays(listener) {
      listener(displays);
      return displaysEmitter.subscribe(listener);
    },
    getFrame: async displayId => (displayId === state.displayId ? state.frame : null),
  };

  return {
    controls: hasControls ? controls : null,
    setSnapshotProtected: isSnapshotProtected => setState({ isSnapshotProtected }),
    getState: () => state,
    setState,
    watchState: stateEmitter.subscribe,
    setFloating: floatingEmitter.emit,
    setSecondDisplayConnected(isConnected) {
      displays = isConnected ? [MAIN_DISPLAY, SECOND_DISPLAY] : [MAIN_DISPLAY];
      displaysEmitter.emit(displays);
    },
  };
}
