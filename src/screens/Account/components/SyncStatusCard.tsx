import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CenteredMessage } from '../../../components/CenteredMessage';
import { Chip } from '../../../components/Chip';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  getStatusDetail,
  getStatusMessage,
  getStatusTitle,
  STATUS_APPEARANCES,
} from '../../../components/sync/describeSyncStatus';
import { usePauseAction } from '../../../components/sync/usePauseAction';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSyncStatus } from '../../../redux/sync/syncSelectors';
import { SPACING } from '../../../theme/tokens';

export function SyncStatusCard() {
  const status = useAppSelector(selectSyncStatus);
  const action = usePauseAction(status);
  const { icon, tone } = STATUS_APPEARANCES[status.kind];
  const title = getStatusTitle(status);
  const detail = getStatusDetail(status);
  return (
    <Card isPadded>
      <View style={styles.content}>
        <CenteredMessage icon={icon} tone={tone} title={title} message={getStatusMessage(status)} />
        {status.kind === 'syncing' && status.progress !== null && (
          <ProgressBar label={title} progress={status.progress} />
        )}
        {detail ? (
          <View style={styles.detail}>
            <Chip label={detail} tone={tone} />
          </View>
        ) : null}
        {action && <Button {...action} variant="tonal" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, padding: 8 },
  detail: { alignItems: 'center' },
});
