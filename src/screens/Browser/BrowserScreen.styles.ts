import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Narrower than the gutter of a screen, so that a longer host fits the address bar. */
export const BAR_GUTTER = 10;

export function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    topBars: { flexDirection: 'column-reverse', paddingTop: 4, borderBottomWidth: 1, borderColor: colors.border },
    bottomBars: { paddingTop: 2, borderTopWidth: 1, borderColor: colors.border },
    undivided: { borderColor: colors.background },
    bar: { paddingHorizontal: BAR_GUTTER, paddingVertical: 4 },
    pageCover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
    coverContent: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
    toast: { bottom: 8 },
  });
}
