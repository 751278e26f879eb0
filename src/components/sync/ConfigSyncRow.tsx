import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectConfigSyncStatus } from '../../redux/configSync/configSyncSelectors';
import { setConfigSyncEnabled } from '../../redux/configSync/configSyncThunks';
import { selectIsConfigSyncOn } from '../../redux/sync/syncSelectors';
import { SwitchRow } from '../SwitchRow';

/** The switch of configuration sync, with its state. */
export function ConfigSyncRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectConfigSyncStatus);
  const isOn = useAppSelector(selectIsConfigSyncOn);
  return (
    <SwitchRow
      icon={TabletSmartphone}
      title={t('sync.config.switchTitle')}
      subtitle={t(`sync.config.statuses.${status}`)}
      value={isOn}
      onValueChange={value => dispatch(setConfigSyncEnabled(value))}
    />
  );
}
