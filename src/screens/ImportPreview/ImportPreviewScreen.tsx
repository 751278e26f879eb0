import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { countRecords } from '../../domain/library/records';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { runWithBusyDialog } from '../../redux/busy/busyThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import {
  selectDisplayedPlan,
  selectImportFile,
  selectImportOptions,
  selectImportPreview,
} from '../../redux/libraryImport/importSelectors';
import { confirmImport, startImportPreview } from '../../redux/libraryImport/importThunks';
import { PlanList } from './components/PlanList';
import { PreviewFooter } from './components/PreviewFooter';

export function ImportPreviewScreen({ navigation }: ScreenProps<'ImportPreview'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showChange } = useChangeFeedback();
  const file = useAppSelector(selectImportFile);
  const options = useAppSelector(selectImportOptions);
  const preview = useAppSelector(selectImportPreview);
  const plan = useAppSelector(selectDisplayedPlan);
  const library = useAppSelector(selectLibrary);
  const [initialLibrary] = useState(library);
  const title = t('importExport.preview.title');
  const goBack = () => navigation.goBack();

  useEffect(() => dispatch(startImportPreview()), [dispatch]);

  function confirmPlan() {
    const result = dispatch(confirmImport());
    if (result.ok) {
      navigation.popToTop();
      navigation.navigate('Library');
      showChange(result.value);
    }
  }

  if (preview.status === 'failed') {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title={t('importExport.preview.failureTitle')}
          message={t(`importExport.preview.failure.${preview.failure}`)}
        >
          <Button label={t('importExport.preview.backToImport')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  if (!plan || !options || file.status !== 'ready') {
    const progress = preview.status === 'pending' ? preview.progress : 0;
    return (
      <Screen title={title} footer={<Button label={t('general.cancel')} variant="outline" onPress={goBack} />}>
        <EmptyState icon={FileSearch} title={t('importExport.preview.comparing')}>
          <ProgressBar label={t('importExport.preview.comparing')} progress={progress} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <PreviewFooter
          preview={preview}
          mode={options.mode}
          hasUndecodableText={file.content.undecodableCount > 0}
          onCancel={goBack}
          onConfirm={() => dispatch(runWithBusyDialog(countRecords(plan.change.records), confirmPlan))}
        />
      }
    >
      <PlanList
        plan={plan}
        options={options}
        fileName={file.name}
        file={file.content}
        hasLibraryChanged={library !== initialLibrary}
      />
    </Screen>
  );
}
