import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsTopmost } from '../hooks/useIsTopmost';
import type { Theme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { KeyboardSafeArea, useSafePadding } from './KeyboardSafeArea';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Toast } from './Toast';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** If `false`, `children` fill the screen without a gutter, as a virtualized list needs. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({ footer, isScrollable = true, children, ...headerProps }: ScreenProps) {
  const styles = useStyles(createStyles);
  const safePadding = useSafePadding();
  const isTopmost = useIsTopmost();
  return (
    <View style={styles.screen}>
      <KeyboardSafeArea>
        <View style={[styles.fill, safePadding]}>
          <ScreenHeader {...headerProps} />
          <View style={styles.fill}>
            {isScrollable ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {isTopmost && <Toast style={styles.toast} />}
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardSafeArea>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
    footer: { gap: 10, paddingTop: 10, paddingHorizontal: SPACING.gutter },
    toast: { bottom: 2 },
  });
}
