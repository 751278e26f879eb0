import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
 * Fills the window and shrinks above the keyboard. An edge-to-edge Android window does not resize for the keyboard, so
 * both platforms need padding. `children` apply `useSafePadding`; the keyboard may cover all of that but one gap.
 */
export function KeyboardSafeArea({ children }: PropsWithChildren) {
  const { paddingBottom } = useSafePadding();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={SPACING.gap - paddingBottom} style={styles.area}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
});
