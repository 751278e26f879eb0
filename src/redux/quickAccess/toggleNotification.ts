import { i18n } from '../../i18n/i18n';
import type { RootState } from '../rootReducer';
import { changeSettings, selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { notificationPermissionChecked, selectIsNotificationBlocked } from './quickAccessSlice';

export function selectIsToggleNotificationOn(state: RootState): boolean {
  return selectSettings(state).showToggleNotification && !selectIsNotificationBlocked(state);
}

/** Asks for permission first. Resolves to `false`, and changes no setting, if it is refused. */
export function enableToggleNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notifications }) => {
    const isGranted = await notifications.requestPermission();
    dispatch(notificationPermissionChecked(isGranted));
    if (isGranted) {
      dispatch(changeSettings({ showToggleNotification: true }));
    }
    return isGranted;
  };
}

/** Shows or removes the notification to match the setting, the permission and the language. */
export function refreshToggleNotification(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications, window }) => {
    dispatch(notificationPermissionChecked(await notifications.hasPermission()));
    if (!selectIsToggleNotificationOn(getState())) {
      return notifications.hide('toggle');
    }
    const variant = window.controls ? 'showOrHide' : 'showOnly';
    return notifications.show('toggle', {
      channelName: i18n.t('quickAccess.notification.setting'),
      title: i18n.t('quickAccess.notification.title'),
      body: i18n.t(`quickAccess.notification.${variant}.body`),
      actionLabel: i18n.t(`quickAccess.notification.${variant}.action`),
    });
  };
}
