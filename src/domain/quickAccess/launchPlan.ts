import { z } from 'zod';
import type { Settings } from '../settings';
import { windowFrameSchema, type WindowFrame } from './windowFrame';

export type WindowLevel = Settings['windowLevel'];

export const MAIN_DISPLAY_ID = 'main';

export interface Display {
  /** `MAIN_DISPLAY_ID`, or the display's name. Android's numeric id changes each time a display is connected. */
  readonly id: string;
  /** In pixels, like `height`. */
  readonly width: number;
  readonly height: number;
}

export const displaySettingsSchema = z.object({
  preferredDisplayId: z.string(),
  /** By display id. On a display without an entry, the system positions the window. */
  frames: z.record(z.string(), windowFrameSchema),
});

export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

/** How the toggle shows the window. It is computed in advance, because the toggle can run before JavaScript does. */
export interface LaunchPlan {
  /** Opens in split screen, beside the current app. */
  readonly isAdjacent: boolean;
  /** The first target whose display is connected applies. */
  readonly targets: readonly { readonly displayId: string; readonly frame?: WindowFrame }[];
}

export function planLaunch(level: WindowLevel, { preferredDisplayId, frames }: DisplaySettings): LaunchPlan {
  const isAdjacent = level === 'split';
  const displayIds = new Set([preferredDisplayId, MAIN_DISPLAY_ID]);
  return {
    isAdjacent,
    // A frame requests a free window, which would override split screen.
    targets: [...displayIds].map(displayId => ({ displayId, frame: isAdjacent ? undefined : frames[displayId] })),
  };
}

/** Returns `level` if this device supports it. The setting may have been made on another device. */
export function resolveWindowLevel(level: WindowLevel, supportedLevels: readonly WindowLevel[]): WindowLevel {
  return supportedLevels.includes(level) ? level : 'normal';
}

/** Returns the main display, the other connected displays, and then the disconnected ones that `settings` mention. */
export function listKnownDisplayIds(connectedDisplays: readonly Display[], settings: DisplaySettings): string[] {
  const connectedIds = connectedDisplays.map(display => display.id);
  return [...new Set([MAIN_DISPLAY_ID, ...connectedIds, settings.preferredDisplayId, ...Object.keys(settings.frames)])];
}
