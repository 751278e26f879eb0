import { StyleSheet } from 'react-native';
import type { Theme } from '../theme/theme';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '../theme/tokens';

export const DIVIDER_WIDTH = 1;
export const ROW_VERTICAL_PADDING = 9;

export function createStyles({ colors }: Theme) {
  const surface = { backgroundColor: colors.surface };
  const top = {
    borderTopWidth: 0,
    paddingTop: DIVIDER_WIDTH,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  };
  const bottom = { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card };
  return StyleSheet.create({
    row: { flexDirection: 'row', minHeight: SIZE.row, borderTopWidth: DIVIDER_WIDTH, borderColor: colors.divider },
    first: { ...surface, ...top },
    middle: surface,
    last: { ...surface, ...bottom },
    only: { ...surface, ...top, ...bottom },
    selected: { backgroundColor: colors.selected },
    pressed: { backgroundColor: colors.neutralContainer },
    disabled: { opacity: DISABLED_OPACITY },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: ROW_VERTICAL_PADDING,
      paddingStart: SPACING.cardPadding,
      paddingEnd: SPACING.cardPadding,
    },
    mainBeforeTrailing: { paddingEnd: 0 },
    texts: { flex: 1 },
    value: { maxWidth: '45%', fontSize: 14 },
    trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  });
}
