import { StyleSheet, View } from 'react-native';
import type { Settings } from '../../../domain/settings';
import type { Theme } from '../../../theme/theme';
import { RADIUS } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';

/** A miniature of the Browser screen in `layout`. */
export function LayoutPicture({ layout, isSelected }: { layout: Settings['layout']; isSelected: boolean }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.phone, layout === 'top' && styles.barsOnTop, isSelected && styles.selected]}>
      <View style={styles.page}>
        <View style={styles.image} />
        <View style={styles.line} />
        <View style={styles.line} />
        <View style={[styles.line, styles.lastLine]} />
      </View>
      {layout !== 'compact' && (
        <View style={styles.tabStrip}>
          <View style={[styles.tab, styles.activeTab]} />
          <View style={styles.tab} />
          <View style={styles.tab} />
        </View>
      )}
      <View style={styles.addressBar}>
        <View style={styles.address} />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    phone: {
      width: 74,
      height: 140,
      gap: 4,
      padding: 5,
      borderRadius: 16,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    barsOnTop: { flexDirection: 'column-reverse' },
    selected: { borderColor: colors.accent },
    page: { flex: 1, gap: 5, padding: 2 },
    image: { flex: 1, borderRadius: 8, backgroundColor: colors.border },
    line: { height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    lastLine: { width: '60%', marginBottom: 8 },
    tabStrip: { flexDirection: 'row', gap: 3 },
    tab: { flex: 1, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.accentBright, opacity: 0.35 },
    activeTab: { flex: 1.5, opacity: 1 },
    addressBar: {
      paddingVertical: 6,
      paddingHorizontal: 14,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
    address: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
  });
}
