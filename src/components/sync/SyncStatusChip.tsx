import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../redux/sync/syncSelectors';
import { SIZE } from '../../theme/tokens';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';
import { getStatusLabel, getStatusSummary, STATUS_APPEARANCES } from './describeSyncStatus';

/** A button that opens the Account screen. Renders nothing in a build without Firebase settings. */
export function SyncStatusChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cloud } = useServices();
  const status = useAppSelector(selectSyncStatus);
  return (
    cloud && (
      <Touchable
        aria-label={t('sync.chipDescription', { summary: getStatusSummary(status) })}
        onPress={() => navigation.navigate('Account')}
        style={styles.button}
      >
        <Chip {...STATUS_APPEARANCES[status.kind]} label={getStatusLabel(status)} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
