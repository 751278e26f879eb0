import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { countProfileContent } from '../../domain/library/profileContent';
import { listProfiles } from '../../domain/library/profiles';
import { useExport } from '../../hooks/useExport';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { selectRejection, selectUnsentChangeCount } from '../../redux/sync/syncSelectors';
import { resolveAccountChoice } from '../../redux/sync/syncThunks';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

export function ReplaceLibraryDialog({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const unsentCount = useAppSelector(selectUnsentChangeCount);
  const rejection = useAppSelector(selectRejection);
  const { progress, hasFailed, startExport } = useExport();
  const { bookmarkCount } = countProfileContent(library, listProfiles(library));
  const isExporting = progress !== undefined;
  return (
    <Dialog
      title={t('sync.accountChoice.replaceQuestion')}
      message={t('sync.accountChoice.replaceWarning', {
        bookmarks: t('general.bookmarkCount', { count: bookmarkCount }),
      })}
      onClose={onCancel}
      actions={
        <>
          <Button label={t('general.cancel')} variant="outline" onPress={onCancel} />
          <Button
            label={t('sync.accountChoice.replace')}
            variant="danger"
            // Replacing would cancel the export and erase its source.
            isDisabled={isExporting}
            onPress={() => dispatch(resolveAccountChoice('replace'))}
          />
        </>
      }
    >
      {unsentCount > 0 ? (
        <Banner
          tone="warning"
          title={t('sync.accountChoice.neverSent', { count: unsentCount })}
          message={rejection && t('sync.accountChoice.rejectedNotExported')}
        />
      ) : (
        <Banner tone="neutral" message={t('sync.accountChoice.allSent')} />
      )}
      {hasFailed && <Banner tone="error" message={t('importExport.export.failedTitle')} />}
      <Button
        label={t('sync.accountChoice.export')}
        icon={Share}
        variant="tonal"
        isBusy={isExporting}
        onPress={() => startExport(undefined)}
      />
    </Dialog>
  );
}
