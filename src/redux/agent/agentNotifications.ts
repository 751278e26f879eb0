import { i18n } from '../../i18n/i18n';
import type { NotificationText } from '../../services/platform/NotificationService';
import { selectIsInBackground } from '../appState/appStateSlice';
import { selectIsNotificationBlocked } from '../quickAccess/quickAccessSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { watchStateImmediately } from '../watchState';
import { selectAgentPrompts, selectShouldServe } from './agentSelectors';
import { selectListeningPort } from './agentSlice';

type AgentNotificationKind = 'agentService' | 'approval';
type Visibility = 'shown' | 'hidden' | 'unchanged';

function getNotificationText(kind: AgentNotificationKind): NotificationText {
  return {
    channelName: i18n.t(`agent.notifications.${kind}.channelName`),
    title: i18n.t(`agent.notifications.${kind}.title`),
    body: i18n.t(`agent.notifications.${kind}.body`),
  };
}

/** Returns the function that stops watching and hides the notification. */
function watchNotification(
  kind: AgentNotificationKind,
  selectVisibility: (state: RootState) => Visibility,
): AppThunk<() => void> {
  return (dispatch, getState, { notifications, crashReporter }) => {
    const reportError = (error: unknown) => crashReporter.reportError(error);
    const refreshText = () => applyVisibility(selectVisibility(getState()));
    let isShown = false;

    function applyVisibility(visibility: Visibility): void {
      if (visibility === 'shown') {
        isShown = true;
        notifications.show(kind, getNotificationText(kind)).catch(reportError);
      } else if (visibility === 'hidden' && isShown) {
        isShown = false;
        notifications.hide(kind).catch(reportError);
      }
    }

    const unsubscribe = dispatch(watchStateImmediately(selectVisibility, applyVisibility));
    i18n.on('languageChanged', refreshText);
    return () => {
      unsubscribe();
      i18n.off('languageChanged', refreshText);
      applyVisibility('hidden');
    };
  };
}

function selectServiceVisibility(state: RootState): Visibility {
  if (!selectShouldServe(state) || selectIsNotificationBlocked(state)) {
    return 'hidden';
  }
  // Android forbids starting a foreground service from the background.
  return selectIsInBackground(state) || selectListeningPort(state) === null ? 'unchanged' : 'shown';
}

/** Keeps Android's foreground service running while the server does. */
export function watchServiceNotification(): AppThunk<() => void> {
  return (dispatch, _getState, { notifications }) =>
    notifications.canRunInBackground ? dispatch(watchNotification('agentService', selectServiceVisibility)) : () => {};
}

/** Leads to a prompt that waits while the app takes no input. It names nothing, since a lock screen can show it. */
export function watchApprovalNotification(): AppThunk<() => void> {
  return watchNotification('approval', state =>
    selectIsInBackground(state) && selectAgentPrompts(state).length > 0 ? 'shown' : 'hidden',
  );
}
