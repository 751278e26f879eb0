import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { SIZE } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { IsInButtonRowContext } from './ButtonRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'filled' | 'tonal' | 'outline' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onAccent',
  tonal: 'onAccentContainer',
  outline: 'text',
  danger: 'onError',
  text: 'accent',
};

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Overrides the label color of `variant`. */
  color?: ColorName;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  color = LABEL_COLORS[variant],
  icon,
  isBusy,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isInRow = useContext(IsInButtonRowContext);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], isInRow && styles.inRow, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon icon={icon} color={color} />}
      <AppText variant={variant === 'text' ? 'bodyStrong' : 'label'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: SIZE.button,
      paddingHorizontal: 20,
      paddingVertical: 8,
      borderRadius: SIZE.button / 2,
    },
    inRow: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.accent },
    tonal: { backgroundColor: colors.accentContainer },
    outline: { borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.error },
    text: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, paddingHorizontal: 10 },
  });
}
