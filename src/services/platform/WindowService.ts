import type { Display, LaunchPlan, WindowLevel } from '../../domain/quickAccess/launchPlan';
import type { WindowFrame } from '../../domain/quickAccess/windowFrame';

export interface WindowControls {
  /** The levels that this device supports. It always includes `normal`. */
  readonly levels: readonly WindowLevel[];
  /** Returns to the previous app. The pages stay loaded. */
  hide(): void;
  /** Stores `plan` where the toggle can read it without JavaScript. */
  setLaunchPlan(plan: LaunchPlan): void;
  setFloatsOnLeave(floatsOnLeave: boolean): void;
  /** Calls `listener` when the window starts or stops floating. Returns the unsubscribe function. */
  watchFloating(listener: (isFloating: boolean) => void): () => void;
  /** Calls `listener` with the connected displays, and after each change. Returns the unsubscribe function. */
  watchDisplays(listener: (displays: readonly Display[]) => void): () => void;
  /** Resolves to `null` unless the window is on `displayId`. */
  getFrame(displayId: string): Promise<WindowFrame | null>;
}

export interface WindowService {
  /** While `isProtected`, the app switcher shows none of the app's content. */
  setSnapshotProtected(isProtected: boolean): void;
  /** `null` on iOS, where an app can neither hide nor position its window. */
  readonly controls: WindowControls | null;
}
