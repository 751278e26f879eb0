import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

export function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    progress: { paddingHorizontal: SPACING.cardPadding, paddingBottom: SPACING.cardPadding },
    helpButton: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -6, paddingHorizontal: 4 },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    stepNumber: { minWidth: 28, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accentContainer },
    stepText: { flex: 1, paddingTop: 3 },
  });
}
