import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../redux/account/accountSlice';
import { changeSettings, selectSettings } from '../../redux/settings/settingsSlice';
import { SwitchRow } from '../SwitchRow';

export function SyncSwitchRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { syncLibrary } = useAppSelector(selectSettings);
  return (
    <SwitchRow
      icon={RefreshCw}
      title={t('sync.switchTitle')}
      subtitle={syncLibrary && account === null ? t('sync.switchSignedOut') : undefined}
      value={syncLibrary}
      onValueChange={value => dispatch(changeSettings({ syncLibrary: value }))}
    />
  );
}
