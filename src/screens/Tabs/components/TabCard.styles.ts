import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme/theme';
import { SIZE } from '../../../theme/tokens';

const CARD_RADIUS = 20;

export function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    card: { flex: 1, borderRadius: CARD_RADIUS, backgroundColor: colors.surface, ...shadows.card },
    activeOutline: {
      position: 'absolute',
      inset: -3,
      pointerEvents: 'none',
      borderRadius: CARD_RADIUS + 3,
      borderWidth: 3,
      borderColor: colors.accentBright,
    },
    button: { flex: 1, overflow: 'hidden', borderRadius: CARD_RADIUS },
    cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    texts: { alignItems: 'flex-start', paddingHorizontal: 12, paddingVertical: 10 },
    title: { alignSelf: 'stretch', fontSize: 14 },
    cornerButtons: {
      position: 'absolute',
      start: 0,
      end: 0,
      flexDirection: 'row',
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    cornerButton: { alignItems: 'center', justifyContent: 'center', width: SIZE.touchTarget, height: SIZE.touchTarget },
  });
}
