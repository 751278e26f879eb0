import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAIN_DISPLAY_ID, type DisplaySettings } from '../../domain/quickAccess/launchPlan';
import type { WindowFrame } from '../../domain/quickAccess/windowFrame';

interface ForwardedLink {
  readonly url: string;
  readonly forwardedAt: number;
}

interface QuickAccessState {
  /** Stored on this device, and never synced. */
  displaySettings: DisplaySettings;
  isNotificationBlocked: boolean;
  /** The latest incoming link that a routing rule sent to another browser. */
  lastForwardedLink: ForwardedLink | null;
}

const initialState: QuickAccessState = {
  displaySettings: { preferredDisplayId: MAIN_DISPLAY_ID, frames: {} },
  isNotificationBlocked: false,
  lastForwardedLink: null,
};

export const quickAccessSlice = createSlice({
  name: 'quickAccess',
  initialState,
  reducers: {
    displaySettingsLoaded(state, action: PayloadAction<DisplaySettings>) {
      state.displaySettings = action.payload;
    },
    chooseDisplay(state, { payload: displayId }: PayloadAction<string>) {
      state.displaySettings.preferredDisplayId = displayId;
    },
    saveFrame(state, { payload }: PayloadAction<{ displayId: string; frame: WindowFrame }>) {
      state.displaySettings.frames[payload.displayId] = payload.frame;
    },
    clearFrame(state, { payload: displayId }: PayloadAction<string>) {
      delete state.displaySettings.frames[displayId];
    },
    notificationPermissionChecked(state, { payload: isGranted }: PayloadAction<boolean>) {
      state.isNotificationBlocked = !isGranted;
    },
    linkForwarded(state, action: PayloadAction<ForwardedLink>) {
      state.lastForwardedLink = action.payload;
    },
  },
  selectors: {
    selectDisplaySettings: state => state.displaySettings,
    selectIsNotificationBlocked: state => state.isNotificationBlocked,
    selectLastForwardedLink: state => state.lastForwardedLink,
  },
});

export const {
  displaySettingsLoaded,
  chooseDisplay,
  saveFrame,
  clearFrame,
  notificationPermissionChecked,
  linkForwarded,
} = quickAccessSlice.actions;
export const { selectDisplaySettings, selectIsNotificationBlocked, selectLastForwardedLink } =
  quickAccessSlice.selectors;
