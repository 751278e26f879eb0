import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useExport } from '../../hooks/useExport';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectProfiles } from '../../redux/library/librarySelectors';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';
import { ScopeSection } from './components/ScopeSection';

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const location = useAppSelector(selectCurrentLocation);
  const [chosenProfileId, setChosenProfileId] = useState(location?.profileId);
  const { progress, hasFailed, startExport, cancelExport } = useExport();
  const profileId = profiles.find(profile => profile.id === chosenProfileId)?.id;
  const isExporting = progress !== undefined;

  if (profiles.length === 0) {
    return (
      <Screen title={t('importExport.export.title')}>
        <EmptyState
          icon={Share}
          title={t('importExport.export.emptyTitle')}
          message={t('importExport.export.emptyMessage')}
        >
          <Button label={t('importExport.export.importBookmarks')} onPress={() => navigation.replace('Import')} />
        </EmptyState>
      </Screen>
    );
  }

  const footer =
    isExporting && progress < 1 ? (
      <>
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('importExport.export.writing')}
        </AppText>
        <ProgressBar label={t('importExport.export.writing')} progress={progress} />
        <Button label={t('general.cancel')} variant="outline" onPress={cancelExport} />
      </>
    ) : (
      <>
        {hasFailed && (
          <Banner
            tone="error"
            title={t('importExport.export.failedTitle')}
            message={t('importExport.export.failedMessage')}
          />
        )}
        <Button
          label={t('importExport.export.share')}
          icon={Share}
          isBusy={isExporting}
          onPress={() => startExport(profileId)}
        />
      </>
    );

  return (
    <Screen title={t('importExport.export.title')} footer={footer}>
      <ScopeSection profileId={profileId} isDisabled={isExporting} onChange={setChosenProfileId} />
    </Screen>
  );
}
