import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { saveRequested, unreadableDataAcknowledged } from '../redux/persistence/persistenceSlice';
import { Banner } from './Banner';

/** Reports a failed save or unreadable stored data, and otherwise renders nothing. */
export function StorageBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(state => state.persistence.hasSaveFailed);
  const hasUnreadableData = useAppSelector(state => state.persistence.hasUnreadableData);
  if (hasSaveFailed) {
    return (
      <Banner
        tone="error"
        title={t('general.storage.saveFailedTitle')}
        message={t('general.storage.saveFailedMessage')}
        actions={[{ label: t('general.retry'), onPress: () => dispatch(saveRequested()) }]}
      />
    );
  }
  if (hasUnreadableData) {
    return (
      <Banner
        tone="warning"
        title={t('general.storage.unreadableTitle')}
        message={t('general.storage.unreadableMessage')}
        onDismiss={() => dispatch(unreadableDataAcknowledged())}
      />
    );
  }
  return null;
}
