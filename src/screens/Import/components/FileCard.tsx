import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight, joinDetails } from '../../../i18n/bidi';
import { selectImportFile } from '../../../redux/libraryImport/importSelectors';
import { resetImport } from '../../../redux/libraryImport/importSlice';
import { pickImportFile } from '../../../redux/libraryImport/importThunks';
import { useStyles } from '../../../theme/useStyles';
import { describeFileFailure } from '../describeFileFailure';
import { createStyles } from '../ImportScreen.styles';

export function FileCard() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const file = useAppSelector(selectImportFile);
  const pickFile = () => dispatch(pickImportFile());

  if (file.status === 'pending') {
    return (
      <Card>
        <ListRow
          icon={FileText}
          title={isolateLeftToRight(file.name)}
          subtitle={t('importExport.import.reading')}
          isSingleLine
          trailing={<Button label={t('general.cancel')} variant="text" onPress={() => dispatch(resetImport())} />}
        />
        <View style={styles.progress}>
          <ProgressBar label={t('importExport.import.reading')} progress={file.progress} />
        </View>
      </Card>
    );
  }

  if (file.status === 'ready') {
    const { linkCount, folderCount } = file.content;
    return (
      <Card>
        <ListRow
          icon={FileCheck}
          title={isolateLeftToRight(file.name)}
          subtitle={joinDetails([
            t('general.bookmarkCount', { count: linkCount }),
            folderCount > 0 ? t('general.folderCount', { count: folderCount }) : '',
          ])}
          trailing={
            <Button
              label={t('importExport.import.change')}
              accessibilityLabel={t('importExport.import.changeFile')}
              variant="text"
              onPress={pickFile}
            />
          }
        />
      </Card>
    );
  }

  return (
    <>
      {file.status === 'failed' && <Banner tone="error" {...describeFileFailure(t, file.failure)} />}
      <Card>
        <ListRow
          icon={FileUp}
          title={t('importExport.import.chooseFile')}
          subtitle={t('importExport.import.chooseFileHint')}
          hasChevron
          onPress={pickFile}
        />
      </Card>
    </>
  );
}
