import type { PlatformServices } from '../platform/PlatformServices';
import { createDeviceKeyboard } from './deviceKeyboard';
import { createDeviceLinks } from './deviceLinks';
import { createDeviceNotifications } from './deviceNotifications';
import { createDeviceWindow } from './deviceWindow';

export function createPlatformServices(): PlatformServices {
  return {
    links: createDeviceLinks(),
    window: createDeviceWindow(),
    keyboard: createDeviceKeyboard(),
    notifications: createDeviceNotifications(),
  };
}
