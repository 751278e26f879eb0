import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';

export const styles = StyleSheet.create({
  listContent: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  summary: { gap: 2, paddingHorizontal: 4 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // A tile grows with a long number or large text, and the row wraps, so that no digit is cut off.
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    paddingStart: 12,
    paddingEnd: 6,
    paddingVertical: 11,
    borderRadius: RADIUS.banner,
  },
  tileCount: { fontSize: 24, lineHeight: 30 },
});
