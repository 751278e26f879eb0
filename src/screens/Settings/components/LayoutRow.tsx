import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelTop from 'lucide-react-native/icons/panel-top';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { settingsSchema, type Settings } from '../../../domain/settings';
import { TYPOGRAPHY } from '../../../theme/tokens';
import { LayoutPicture } from './LayoutPicture';

const LAYOUTS = settingsSchema.shape.layout.unwrap().options;

interface LayoutRowProps {
  layout: Settings['layout'];
  onChange(layout: Settings['layout']): void;
}

/** A row that shows the current layout and opens a sheet with a picture of each. */
export function LayoutRow({ layout, onChange }: LayoutRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('browsing.layout');
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon={layout === 'top' ? PanelTop : PanelBottom}
        title={title}
        value={t(`browsing.layouts.${layout}.name`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          footer={<Button label={t('general.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <Card isPadded>
            <View role="radiogroup" aria-label={title} style={styles.options}>
              {LAYOUTS.map(option => (
                <Touchable
                  key={option}
                  role="radio"
                  aria-label={t(`browsing.layouts.${option}.name`)}
                  aria-checked={option === layout}
                  accessibilityHint={t(`browsing.layouts.${option}.description`)}
                  onPress={() => onChange(option)}
                  style={styles.option}
                >
                  <LayoutPicture layout={option} isSelected={option === layout} />
                  <AppText variant="bodyStrong" isCentered numberOfLines={1} adjustsFontSizeToFit>
                    {t(`browsing.layouts.${option}.name`)}
                  </AppText>
                  <CheckMark isChecked={option === layout} />
                </Touchable>
              ))}
            </View>
          </Card>
          <AppText color="textMuted" isCentered style={styles.description}>
            {t(`browsing.layouts.${layout}.description`)}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 12 },
  option: { flex: 1, alignItems: 'center', gap: 8 },
  // Two lines are reserved, so that the pictures stay under the finger when the text changes.
  description: { minHeight: 2 * TYPOGRAPHY.body.lineHeight },
});
