import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** Lets the last row scroll above the toast of the previous restore. */
const TOAST_CLEARANCE = 68;

export const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
  listContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: TOAST_CLEARANCE },
  retentionRow: { flexDirection: 'row', alignItems: 'center' },
  retentionText: { flex: 1, paddingHorizontal: 4 },
  deletionHeader: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: SPACING.gap, paddingBottom: 6 },
  deletionTexts: { flex: 1 },
  banner: { paddingBottom: 10 },
  stackedButton: { width: '100%' },
  origin: { paddingHorizontal: 4, marginTop: -4, paddingBottom: 2 },
});
