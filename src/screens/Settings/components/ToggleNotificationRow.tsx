import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { enableToggleNotification, selectIsToggleNotificationOn } from '../../../redux/quickAccess/toggleNotification';
import { changeSettings } from '../../../redux/settings/settingsSlice';

export function ToggleNotificationRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const isOn = useAppSelector(selectIsToggleNotificationOn);
  const [isRefusalShown, setIsRefusalShown] = useState(false);

  async function changeValue(shouldBeOn: boolean) {
    if (shouldBeOn) {
      const isGranted = await dispatch(enableToggleNotification());
      setIsRefusalShown(!isGranted);
    } else {
      dispatch(changeSettings({ showToggleNotification: false }));
    }
  }

  function openSystemSettings() {
    setIsRefusalShown(false);
    notifications.openSystemSettings();
  }

  return (
    <>
      <SwitchRow icon={Bell} title={t('quickAccess.notification.setting')} value={isOn} onValueChange={changeValue} />
      {isRefusalShown && (
        <ConfirmDialog
          icon={BellOff}
          title={t('quickAccess.notification.blockedTitle')}
          message={t('quickAccess.notification.blockedMessage')}
          confirmLabel={t('quickAccess.notification.openSettings')}
          cancelLabel={t('quickAccess.notification.notNow')}
          onConfirm={openSystemSettings}
          onCancel={() => setIsRefusalShown(false)}
        />
      )}
    </>
  );
}
