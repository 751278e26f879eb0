import { StyleSheet } from 'react-native';
import type { Theme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

export function createStyles({ colors, isDark }: Theme) {
  return StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
    bounds: { width: '100%', maxWidth: 640, flexShrink: 1 },
    sheet: {
      flexShrink: 1,
      borderTopStartRadius: RADIUS.sheet,
      borderTopEndRadius: RADIUS.sheet,
      // The scrim alone cannot separate a near-black sheet from a near-black screen.
      borderTopWidth: isDark ? 1 : 0,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    // Above the header, whose title would otherwise take the touches in the button's `hitSlop`.
    handleButton: { zIndex: 1, alignSelf: 'center', paddingHorizontal: 24, paddingVertical: 10 },
    handle: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.control },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingTop: 4,
      paddingBottom: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
    },
    fill: { flex: 1 },
    scrollView: { flexGrow: 0 },
    content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
    footer: { gap: 10, paddingTop: 8, paddingHorizontal: SPACING.gutter },
  });
}
