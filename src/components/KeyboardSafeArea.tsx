import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { SPACING } from '../theme/tokens';

/** Returns the padding that keeps content clear of the status bar, display cutouts and the home indicator. */
export function useSafePadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: insets.top + 8,
    paddingBottom: Math.max(insets.bottom, SPACING.gap),
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
}

/**
 * Fills the window and shrinks above the keyboard, for which an edge-to-edge window does not resize. `children` apply
 * `useSafePadding`; the keyboard may cover all of that but one gap. `KeyboardAvoidingView` would ignore a keyboard that
 * is already open when it mounts.
 */
export function KeyboardSafeArea({ children }: PropsWithChildren) {
  const coverableHeight = useSafePadding().paddingBottom - SPACING.gap;
  const paddingBottom = Math.max(useKeyboardHeight() - coverableHeight, 0);
  return <View style={[styles.area, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
});
