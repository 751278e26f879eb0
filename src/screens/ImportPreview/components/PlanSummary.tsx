import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { ImportMode, ImportPlan } from '../../../domain/libraryImport/importPlan';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { isolateLeftToRight, joinDetails } from '../../../i18n/bidi';
import { styles } from '../ImportPreviewScreen.styles';

interface PlanSummaryProps {
  plan: ImportPlan;
  mode: ImportMode;
  fileName: string;
}

/** `Trans` parses interpolated values and children as markup, so a user's text reaches the sentence as a prop. */
function InlineText({ text, isStrong }: { text: string; isStrong?: boolean }) {
  return isStrong ? <AppText variant="bodyStrong">{text}</AppText> : text;
}

export function PlanSummary({ plan, mode, fileName }: PlanSummaryProps) {
  const { t } = useTranslation();
  const { getProfileName } = useLibraryNames();
  const { source, profile, addedFolderCount, removedFolderCount } = plan;
  const targetLabel = joinDetails([source.name, profile.name || getProfileName(profile.id)]);
  const folderCounts = joinDetails([
    addedFolderCount > 0 ? t('importExport.preview.addedFolders', { total: addedFolderCount }) : '',
    removedFolderCount > 0 ? t('importExport.preview.removedFolders', { total: removedFolderCount }) : '',
  ]);

  return (
    <View style={styles.summary}>
      <AppText color="textMuted">
        <Trans
          i18nKey={`importExport.preview.summary.${mode}`}
          components={{
            target: <InlineText text={targetLabel} isStrong />,
            file: <InlineText text={isolateLeftToRight(fileName)} />,
          }}
        />
      </AppText>
      {folderCounts !== '' && (
        <AppText variant="secondary" color="textMuted">
          {folderCounts}
        </AppText>
      )}
    </View>
  );
}
