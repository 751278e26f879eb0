import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { ImportPlan } from '../../../domain/libraryImport/importPlan';
import { formatNumber } from '../../../i18n/formatting';
import { useTheme } from '../../../theme/ThemeContext';
import { TONE_COLOR_NAMES } from '../../../theme/tones';
import { styles } from '../ImportPreviewScreen.styles';
import type { PlanListName } from '../planLists';

const TILES = [
  { listName: 'added', ...TONE_COLOR_NAMES.accent },
  { listName: 'duplicates', ...TONE_COLOR_NAMES.neutral },
  { listName: 'removed', ...TONE_COLOR_NAMES.error },
] as const;

interface CountTilesProps {
  plan: ImportPlan;
  onShowList(listName: PlanListName): void;
}

export function CountTiles({ plan, onShowList }: CountTilesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.tiles}>
      {TILES.map(tile => {
        const list = t(`importExport.preview.list.${tile.listName}`);
        const total = plan[tile.listName].length;
        const { background, foreground } = total > 0 ? tile : TONE_COLOR_NAMES.neutral;
        return (
          <Touchable
            key={tile.listName}
            onPress={() => onShowList(tile.listName)}
            aria-label={t('importExport.preview.listCount', { list, total })}
            style={[styles.tile, { backgroundColor: colors[background] }]}
          >
            <AppText variant="screenTitle" color={foreground} style={styles.tileCount}>
              {formatNumber(total)}
            </AppText>
            <AppText variant="secondaryStrong" color={foreground}>
              {list}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
