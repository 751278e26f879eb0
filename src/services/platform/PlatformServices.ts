import type { KeyboardService } from './KeyboardService';
import type { LinkService } from './LinkService';
import type { NotificationService } from './NotificationService';
import type { WindowService } from './WindowService';

/** The services that connect the app to the operating system's shell. */
export interface PlatformServices {
  readonly links: LinkService;
  readonly window: WindowService;
  readonly keyboard: KeyboardService;
  readonly notifications: NotificationService;
}
