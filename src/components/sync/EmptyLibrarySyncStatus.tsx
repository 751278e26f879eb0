import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../redux/sync/syncSelectors';
import { Button } from '../Button';
import { SyncStatusChip } from './SyncStatusChip';

/** Offers to sign in, and afterwards shows the sync status. */
export function EmptyLibrarySyncStatus() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { cloud } = useServices();
  const status = useAppSelector(selectSyncStatus);
  return (
    cloud && (
      <View style={styles.container}>
        {status.kind === 'signedOut' ? (
          <Button label={t('sync.signInToSync')} variant="text" onPress={() => navigate('SignIn')} />
        ) : (
          <SyncStatusChip />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
