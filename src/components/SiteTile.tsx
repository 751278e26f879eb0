import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getSiteColors } from '../theme/siteColors';
import { RADIUS, SIZE } from '../theme/tokens';

const LETTER_FONT_SIZE = 17;

interface SiteTileProps {
  host: string;
  size?: number;
}

/** Shows the first letter of `host`, ignoring "www.", on a color derived from it. */
function SiteTileView({ host, size = SIZE.tile }: SiteTileProps) {
  const siteName = host.replace(/^www\./, '');
  const [firstLetter = '?'] = siteName;
  const { background, foreground } = getSiteColors(siteName);
  const scale = size / SIZE.tile;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: RADIUS.tile * scale, backgroundColor: background },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.letter, { color: foreground, fontSize: LETTER_FONT_SIZE * scale }]}>
        {firstLetter.toUpperCase()}
      </Text>
    </View>
  );
}

export const SiteTile = memo(SiteTileView);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontWeight: '800' },
});
