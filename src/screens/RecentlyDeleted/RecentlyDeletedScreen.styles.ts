import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** Lets the last row scroll above the toast of the previous restore. */
const TOAST_CLEARANCE = 68;

export const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
  searchField: { flex: 1 },
  listContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: TOAST_CLEARANCE },
  deletionHeader: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: SPACING.gap, paddingBottom: 6 },
  deletionTexts: { flex: 1 },
  banner: { paddingBottom: 10 },
  stackedButton: { width: '100%' },
  origin: { paddingHorizontal: 4, marginTop: -4, paddingBottom: 2 },
});
