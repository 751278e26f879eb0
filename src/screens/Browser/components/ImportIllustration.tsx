import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Music from 'lucide-react-native/icons/music';
import Plane from 'lucide-react-native/icons/plane';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { SITE_COLORS } from '../../../theme/siteColors';
import type { Theme } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import { useStyles } from '../../../theme/useStyles';

const GLYPHS = [Plane, ChefHat, Star, Music, BookOpen];
const CENTER_INDEX = 2;

/** Site tiles along an arc. */
export function ImportIllustration() {
  const styles = useStyles(createStyles);
  const { isRtl } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {GLYPHS.map((Glyph, index) => {
        const { background, foreground } = SITE_COLORS[index];
        const offset = isRtl ? CENTER_INDEX - index : index - CENTER_INDEX;
        const transform = [{ translateY: offset * offset * 4 }, { rotate: `${offset * 9}deg` }];
        return (
          <View key={index} style={[styles.tile, { backgroundColor: background, transform }]}>
            <Glyph size={22} color={foreground} />
          </View>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', paddingTop: 10, paddingBottom: 20 },
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 54,
      height: 54,
      marginHorizontal: -3,
      borderRadius: 18,
      borderWidth: 3,
      borderColor: colors.surface,
    },
  });
}
