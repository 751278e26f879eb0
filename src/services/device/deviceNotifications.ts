import notifee, {
  AndroidImportance,
  AndroidLaunchActivityFlag,
  AuthorizationStatus,
  type NotificationAndroid,
  type NotificationIOS,
  type NotificationPressAction,
  type NotificationSettings,
} from '@notifee/react-native';
import { escapeText } from 'entities';
import { Linking, Platform } from 'react-native';
import type { NotificationKind, NotificationService, NotificationText } from '../platform/NotificationService';

const OPEN_ACTION: NotificationPressAction = { id: 'default' };

/** Starts an activity, so that it works after Android has stopped the process. */
const TOGGLE_ACTION: NotificationPressAction = {
  id: 'toggle',
  launchActivity: 'app.peekmark.ToggleActivity',
  // Without NO_USER_ACTION the press counts as leaving the app, which would start floating instead of hiding.
  launchActivityFlags: [AndroidLaunchActivityFlag.NEW_TASK, AndroidLaunchActivityFlag.NO_USER_ACTION],
};

const ONGOING: NotificationAndroid = { importance: AndroidImportance.LOW, ongoing: true, autoCancel: false };

const ANDROID_OPTIONS: Record<NotificationKind, NotificationAndroid> = {
  toggle: { ...ONGOING, pressAction: TOGGLE_ACTION },
  // The service takes its type, `specialUse`, from AndroidManifest.xml.
  agentService: { ...ONGOING, asForegroundService: true },
  approval: { importance: AndroidImportance.HIGH },
};

const IOS_OPTIONS: Partial<Record<NotificationKind, NotificationIOS>> = {
  toggle: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { list: true, alert: false, banner: false, sound: false, badge: false },
  },
};

async function showOnAndroid(kind: NotificationKind, text: NotificationText): Promise<void> {
  const { pressAction = OPEN_ACTION, ...options } = ANDROID_OPTIONS[kind];
  const channelId = await notifee.createChannel({ id: kind, name: text.channelName, importance: options.importance });
  // On Android, Notifee parses each text as HTML.
  const actions = text.actionLabel ? [{ title: escapeText(text.actionLabel), pressAction }] : [];
  await notifee.displayNotification({
    id: kind,
    title: escapeText(text.title),
    body: escapeText(text.body),
    android: { ...options, channelId, pressAction, actions, smallIcon: 'ic_logo' },
  });
}

async function showOnIos(kind: NotificationKind, { title, body, actionLabel }: NotificationText): Promise<void> {
  if (actionLabel) {
    const actions = [{ id: 'open', title: actionLabel, foreground: true }];
    await notifee.setNotificationCategories([{ id: kind, actions }]);
  }
  await notifee.displayNotification({ id: kind, title, body, ios: { ...IOS_OPTIONS[kind], categoryId: kind } });
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** React Native runs timers in the background for as long as the service's headless task is pending. */
function createForegroundService() {
  let task = Promise.resolve();
  let finishTask: (() => void) | undefined;
  notifee.registerForegroundService(() => task);
  return {
    start(text: NotificationText): Promise<void> {
      if (finishTask === undefined) {
        task = new Promise(resolve => {
          finishTask = resolve;
        });
      }
      return showOnAndroid('agentService', text);
    },
    stop(): Promise<void> {
      finishTask?.();
      finishTask = undefined;
      return notifee.stopForegroundService();
    },
  };
}

export function createDeviceNotifications(): NotificationService {
  const isAndroid = Platform.OS === 'android';
  const showNotification = isAndroid ? showOnAndroid : showOnIos;
  const service = createForegroundService();
  let lastOperation = Promise.resolve();

  /** Keeps a `hide` from overtaking the `show` before it, which takes two native calls. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  // Every press opens the app natively, but Notifee warns unless there is a handler.
  notifee.onBackgroundEvent(async () => {});

  return {
    canRunInBackground: isAndroid,
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSystemSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
    show: (kind, text) =>
      enqueueOperation(() => (kind === 'agentService' ? service.start(text) : showNotification(kind, text))),
    hide: kind =>
      enqueueOperation(() => (kind === 'agentService' ? service.stop() : notifee.cancelDisplayedNotification(kind))),
  };
}
