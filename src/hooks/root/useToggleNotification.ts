import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsInBackground } from '../../redux/appState/appStateSlice';
import { refreshToggleNotification, selectIsToggleNotificationOn } from '../../redux/quickAccess/toggleNotification';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Also refreshes on leaving and returning, because the user can dismiss the notification or revoke its permission. */
export function useToggleNotification(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { language } = useTranslation().i18n;
  const isOn = useAppSelector(selectIsToggleNotificationOn);
  const isInBackground = useAppSelector(selectIsInBackground);
  useEffect(() => {
    dispatch(refreshToggleNotification()).catch(error => crashReporter.reportError(error));
  }, [dispatch, crashReporter, isOn, isInBackground, language]);
}
