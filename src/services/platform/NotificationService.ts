/**
 * At most one notification of each kind is shown.
 * - `toggle` is ongoing and silent. Its action shows or hides the app.
 * - `agentService` is ongoing and silent. While it is shown, the process and its JavaScript timers keep running.
 * - `approval` alerts the user, and a press opens the app.
 */
export type NotificationKind = 'toggle' | 'agentService' | 'approval';

/** Plain text in the user's language. */
export interface NotificationText {
  /** Names this kind of notification in Android's settings. */
  readonly channelName: string;
  readonly title: string;
  readonly body: string;
  readonly actionLabel?: string;
}

export interface NotificationService {
  /** Whether `agentService` may be shown. It is `false` on iOS, which suspends an app in the background. */
  readonly canRunInBackground: boolean;
  hasPermission(): Promise<boolean>;
  /** Asks the user if the system still allows asking. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Shows or replaces the notification. Calls of `show` and `hide` take effect in the order that they were made. */
  show(kind: NotificationKind, text: NotificationText): Promise<void>;
  hide(kind: NotificationKind): Promise<void>;
}
