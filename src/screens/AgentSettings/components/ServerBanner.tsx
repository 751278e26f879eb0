import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsAgentAccessOn } from '../../../redux/agent/agentSelectors';
import { retryServer, selectAgentSettings, selectServerFailure } from '../../../redux/agent/agentSlice';
import { selectIsNotificationBlocked } from '../../../redux/quickAccess/quickAccessSlice';

/** Says why agents cannot connect, or cannot connect in the background. */
export function ServerBanner({ onChangePort }: { onChangePort(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { port } = useAppSelector(selectAgentSettings);
  const failure = useAppSelector(selectServerFailure);
  const lacksNotification = useAppSelector(state => selectIsAgentAccessOn(state) && selectIsNotificationBlocked(state));

  if (failure) {
    const retryAction = { label: t('general.retry'), onPress: () => dispatch(retryServer()) };
    const portAction = { label: t('agent.port.change'), onPress: onChangePort };
    return (
      <Banner
        tone="error"
        title={t(`agent.failures.${failure}.title`, { port })}
        message={t(`agent.failures.${failure}.message`)}
        actions={failure === 'keychainFailed' ? [retryAction] : [portAction, retryAction]}
      />
    );
  }
  if (lacksNotification && notifications.canRunInBackground) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message={t('agent.notificationsOff.message')}
        actions={[{ label: t('agent.notificationsOff.action'), onPress: () => notifications.openSystemSettings() }]}
      />
    );
  }
  return null;
}
