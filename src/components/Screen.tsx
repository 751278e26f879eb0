import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { useIsTopmost } from '../hooks/useIsTopmost';
import type { Theme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { KeyboardSafeArea, useSafePadding } from './KeyboardSafeArea';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Toast } from './Toast';

/** Lets a drag scroll the screen that contains it. */
export const ScreenScrollRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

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
            {isScrollable ? <ScrollableContent>{children}</ScrollableContent> : children}
            {isTopmost && <Toast style={styles.toast} />}
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardSafeArea>
    </View>
  );
}

function ScrollableContent({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <ScreenScrollRefContext value={scrollRef}>{children}</ScreenScrollRefContext>
    </Animated.ScrollView>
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
