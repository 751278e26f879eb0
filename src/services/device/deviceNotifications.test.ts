const TEXT = { channelName: 'Channel', title: 'Title', body: 'Body' };

/** Runs the real Notifee, which validates each notification, against a mock of its native module. */
function loadNotifications(platform) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  const nativeNotifee = {
    ANDROID_API_LEVEL: 36,
    addListener: () => {},
    removeListeners: () => {},
    createChannel: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
    requestPermission: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeNotifee;
  const taskProviders = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => {
    taskProviders[name] = provider;
  });
  return {
    notifications: require('./deviceNotifications').createDeviceNotifications(),
    nativeNotifee,
    getDisplayed: () => nativeNotifee.displayNotification.mock.lastCall[0],
    startServiceTask: () => taskProviders['app.notifee.foreground-service-headless-task']()({}),
  };
}

test('on Android, the toggle is ongoing and its action starts ToggleActivity', async () => {
  const { notifications, getDisplayed } = loadNotifications('android');

  await notifications.show('toggle', { ...TEXT, actionLabel: 'Show or hide' });

  expect(getDisplayed().android).toMatchObject({
    ongoing: true,
    autoCancel: false,
    actions: [{ title: 'Show or hide', pressAction: { launchActivity: 'app.peekmark.ToggleActivity' } }],
  });
});

test('on iOS, the action of the toggle opens the app', async () => {
  const { notifications, nativeNotifee, getDisplayed } = loadNotifications('ios');

  await notifications.show('toggle', { ...TEXT, actionLabel: 'Show' });

  expect(nativeNotifee.setNotificationCategories.mock.lastCall[0]).toMatchObject([
    { id: getDisplayed().ios.categoryId, actions: [{ title: 'Show', foreground: true }] },
  ]);
});

test('a press on an approval opens the app', async () => {
  const { notifications, getDisplayed } = loadNotifications('android');

  await notifications.show('approval', TEXT);

  expect(getDisplayed().android.pressAction.launchActivity).toBe('default');
});

test.each([
  ['android', '&lt;b&gt;Q&amp;A'],
  ['ios', '<b>Q&A'],
])('on %s, markup in a text is shown as written', async (platform, expectedBody) => {
  const { notifications, getDisplayed } = loadNotifications(platform);

  await notifications.show('approval', { ...TEXT, body: '<b>Q&A' });

  expect(getDisplayed().body).toBe(expectedBody);
});

test('the agent notification starts the foreground service', async () => {
  const { notifications, getDisplayed } = loadNotifications('android');

  await notifications.show('agentService', TEXT);

  expect(getDisplayed().android.asForegroundService).toBe(true);
});

test('hiding the agent notification ends the service and its headless task', async () => {
  const { notifications, nativeNotifee, startServiceTask } = loadNotifications('android');
  await notifications.show('agentService', TEXT);
  const task = startServiceTask();

  await notifications.hide('agentService');

  await expect(task).resolves.toBeUndefined();
  expect(nativeNotifee.stopForegroundService).toHaveBeenCalled();
});

test('a headless task that starts after the agent notification was hidden ends at once', async () => {
  const { notifications, startServiceTask } = loadNotifications('android');
  await notifications.show('agentService', TEXT);
  await notifications.hide('agentService');

  await expect(startServiceTask()).resolves.toBeUndefined();
});

test('hide does not overtake the show before it', async () => {
  const { notifications, nativeNotifee } = loadNotifications('android');

  await Promise.all([notifications.show('approval', TEXT), notifications.hide('approval')]);

  const [displayOrder] = nativeNotifee.displayNotification.mock.invocationCallOrder;
  const [cancelOrder] = nativeNotifee.cancelAllNotificationsWithIds.mock.invocationCallOrder;
  expect(displayOrder).toBeLessThan(cancelOrder);
});

test.each([
  ['denied', 0, false],
  ['authorized', 1, true],
])('a permission request that is %s reports it', async (_, authorizationStatus, expected) => {
  const { notifications, nativeNotifee } = loadNotifications('android');
  nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await notifications.requestPermission()).toBe(expected);
});
