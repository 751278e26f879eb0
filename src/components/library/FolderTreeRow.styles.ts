import { StyleSheet } from 'react-native';
import { SIZE, SPACING, TYPOGRAPHY } from '../../theme/tokens';

export const INDENT_WIDTH = 16;

/** The part of the window width that the gutters, toggle, icon, count and a readable title need. */
const RESERVED_WIDTH = 304;
const MIN_INDENT_LEVEL_COUNT = 3;
const MAX_INDENT_LEVEL_COUNT = 12;
const VERTICAL_PADDING = 8;

/** Returns the deepest level that is still indented further than its parent. */
export function getMaxIndentDepth(windowWidth: number): number {
  const fittingLevelCount = Math.floor((windowWidth - RESERVED_WIDTH) / INDENT_WIDTH);
  return Math.max(MIN_INDENT_LEVEL_COUNT, Math.min(fittingLevelCount, MAX_INDENT_LEVEL_COUNT));
}

/** All rows have this height, so the list can scroll to one that it has not rendered. */
export function getRowHeight(fontScale: number): number {
  const twoLineHeight = 2 * TYPOGRAPHY.label.lineHeight * fontScale;
  return Math.max(SIZE.row, Math.ceil(twoLineHeight) + 2 * VERTICAL_PADDING);
}

export const styles = StyleSheet.create({
  toggle: { alignItems: 'flex-end', justifyContent: 'center', paddingEnd: 10 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingEnd: SPACING.cardPadding },
});
