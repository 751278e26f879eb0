import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';

/** Lets the last row scroll clear of a toast. */
const TOAST_CLEARANCE = 64;

export const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.gutter },
  controls: { gap: SPACING.gap },
  list: { flex: 1, borderRadius: RADIUS.card },
  listContent: { flexGrow: 1, paddingBottom: TOAST_CLEARANCE },
  emptyContent: { flexGrow: 1 },
});
