import { Platform } from 'react-native';
import type { WindowLevel } from '../../domain/quickAccess/launchPlan';
import { convertToFrame } from '../../domain/quickAccess/windowFrame';
import type { WindowControls, WindowService } from '../platform/WindowService';
import NativeSnapshot from './specs/NativeSnapshot';
import NativeWindowAndroid, { type Spec } from './specs/NativeWindowAndroid';

/** From Android 12, the system starts picture-in-picture when the user leaves. */
const MIN_FLOATING_API_LEVEL = 31;
/** From Android 12L, an app can start split screen. */
const MIN_SPLIT_API_LEVEL = 32;

function listWindowLevels(apiLevel: number, hasPictureInPicture: boolean): WindowLevel[] {
  const levels: WindowLevel[] = ['normal'];
  if (apiLevel >= MIN_FLOATING_API_LEVEL && hasPictureInPicture) {
    levels.push('floating');
  }
  if (apiLevel >= MIN_SPLIT_API_LEVEL) {
    levels.push('split');
  }
  return levels;
}

function createWindowControls(nativeWindow: Spec): WindowControls {
  return {
    levels: listWindowLevels(Number(Platform.Version), nativeWindow.hasPictureInPicture()),
    hide: () => nativeWindow.hide(),
    setLaunchPlan: plan => nativeWindow.setLaunchPlan(JSON.stringify(plan)),
    setFloatsOnLeave: floatsOnLeave => nativeWindow.setFloatsOnLeave(floatsOnLeave),
    watchFloating(listener) {
      const subscription = nativeWindow.onFloatingChanged(listener);
      return () => subscription.remove();
    },
    watchDisplays(listener) {
      const reportDisplays = async () => listener(await nativeWindow.listDisplays());
      const subscription = nativeWindow.onDisplaysChanged(reportDisplays);
      reportDisplays();
      return () => subscription.remove();
    },
    async getFrame(displayId) {
      const bounds = await nativeWindow.getWindowBounds();
      return bounds?.display.id === displayId ? convertToFrame(bounds, bounds.display) : null;
    },
  };
}

export function createDeviceWindow(nativeWindow = NativeWindowAndroid): WindowService {
  return {
    setSnapshotProtected: isProtected => NativeSnapshot.setSnapshotProtected(isProtected),
    controls: nativeWindow ? createWindowControls(nativeWindow) : null,
  };
}
