import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectParsedFile } from '../../redux/libraryImport/importSelectors';
import { optionsChanged, resetImport } from '../../redux/libraryImport/importSlice';
import { ExportHelp } from './components/ExportHelp';
import { FileCard } from './components/FileCard';
import { ModeSection } from './components/ModeSection';
import { TargetSection } from './components/TargetSection';
import { useImportTarget } from './useImportTarget';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const file = useAppSelector(selectParsedFile);
  const targetState = useImportTarget(file?.sourceId);
  const { target, mode, canReplace, chooseMode } = targetState;

  useEffect(() => {
    return () => {
      dispatch(resetImport());
    };
  }, [dispatch]);

  function openPreview() {
    dispatch(optionsChanged({ target, mode, includesDuplicates: false }));
    navigation.navigate('ImportPreview');
  }

  return (
    <Screen
      title={t('importExport.import.title')}
      footer={<Button label={t('importExport.import.showPreview')} isDisabled={!file} onPress={openPreview} />}
    >
      <FileCard />
      <TargetSection {...targetState} />
      <ModeSection mode={mode} canReplace={canReplace} onChange={chooseMode} />
      <ExportHelp source={target.source} />
    </Screen>
  );
}
