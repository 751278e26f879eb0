import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { isBuiltInSourceId } from '../../../domain/library/builtInSources';
import { findSource } from '../../../domain/library/sources';
import type { RecordChoice } from '../../../domain/libraryImport/importPlan';
import { useAppSelector } from '../../../hooks/useStore';
import { formatNumber } from '../../../i18n/formatting';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { useStyles } from '../../../theme/useStyles';
import { createStyles } from '../ImportScreen.styles';

/** A link that opens the steps for exporting bookmarks from `source`. */
export function ExportHelp({ source }: { source: RecordChoice }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const library = useAppSelector(selectLibrary);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const name = 'id' in source ? findSource(library, source.id)?.name : source.newName;
  const title = t('importExport.help.title', { name });
  const helpKey = 'id' in source && isBuiltInSourceId(source.id) ? source.id : 'custom';
  const steps = [
    t(`importExport.help.${helpKey}.open`),
    t(`importExport.help.${helpKey}.save`),
    t('importExport.help.transfer'),
  ];

  return (
    <>
      <Button label={title} icon={Info} variant="text" style={styles.helpButton} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Card isPadded>
            {steps.map((step, index) => (
              <View key={step} accessible style={styles.step}>
                <View style={styles.stepNumber}>
                  <AppText variant="bodyStrong" color="onAccentContainer" isCentered>
                    {formatNumber(index + 1)}
                  </AppText>
                </View>
                <AppText style={styles.stepText}>{step}</AppText>
              </View>
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
