import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEnterProgress } from '../hooks/useEnterProgress';
import type { Theme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { ButtonRow } from './ButtonRow';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import { useSafePadding } from './KeyboardSafeArea';
import { FADE_OUT, Overlay } from './overlay/Overlay';

interface DialogProps extends CenteredMessageProps {
  /** Buttons, the main one last. They stay visible while the rest scrolls. */
  actions: ReactNode;
  onClose(): void;
  /** Defaults to `onClose`. */
  onScrimPress?: () => void;
  children?: ReactNode;
}

/** Open while mounted. */
export function Dialog({ onClose, onScrimPress, ...panelProps }: DialogProps) {
  return (
    <Overlay title={panelProps.title} onClose={onClose} onScrimPress={onScrimPress}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

function DialogPanel({ actions, children, ...messageProps }: Omit<DialogProps, 'onClose' | 'onScrimPress'>) {
  const styles = useStyles(createStyles);
  const { paddingTop, paddingBottom } = useSafePadding();
  const progress = useEnterProgress();
  const enterStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.94 + 0.06 * progress.get() }] }));
  return (
    <View style={[styles.container, { paddingTop, paddingBottom }]}>
      <Animated.View exiting={FADE_OUT} style={styles.bounds}>
        <Animated.View role="dialog" aria-label={messageProps.title} style={[styles.dialog, enterStyle]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <CenteredMessage {...messageProps} />
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.gutter,
      pointerEvents: 'box-none',
    },
    bounds: { width: '100%', maxWidth: 420, flexShrink: 1 },
    dialog: { flexShrink: 1, borderRadius: RADIUS.card, backgroundColor: colors.surface, ...shadows.floating },
    content: { gap: 16, paddingTop: 24, paddingHorizontal: SPACING.gutter },
    actions: { padding: SPACING.gutter },
  });
}
