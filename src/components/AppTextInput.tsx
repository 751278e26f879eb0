import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppDispatch } from '../hooks/useStore';
import { recordActivity } from '../redux/privacy/privacySlice';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { SIZE, SPACING } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** For URLs and e-mail addresses, which read left to right in every language. */
  isLeftToRight?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The outlined input that `TextField` and `SearchField` share. */
export function AppTextInput({
  label,
  value,
  onChangeText,
  isLeftToRight,
  isInvalid,
  leading,
  trailing,
  style,
  ...inputProps
}: AppTextInputProps) {
  const styles = useStyles(createStyles);
  const { colors, isDark, isRtl } = useTheme();
  const dispatch = useAppDispatch();
  const [isFocused, setIsFocused] = useState(false);

  // Inside an overlay, `value` arrives one render after the keystroke. TextInput would write the old value back to the
  // native field in between, which moves the cursor and ends IME composition. `pendingText` covers that render.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useLayoutEffect(() => setPendingText(null), [pendingText]);

  return (
    <View style={styles.frame}>
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]} />
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        value={pendingText ?? value}
        onChangeText={text => {
          setPendingText(text);
          onChangeText(text);
          // Touches on the software keyboard do not reach the app.
          dispatch(recordActivity());
        }}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, isRtl && !isLeftToRight ? styles.rightToLeft : styles.leftToRight, style]}
      />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingStart: SPACING.cardPadding,
      borderRadius: SIZE.field / 2,
      backgroundColor: colors.surface,
    },
    // A separate view, so that the wider focus border does not move the text.
    outline: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      borderRadius: SIZE.field / 2,
      borderWidth: 1,
      borderColor: colors.border,
    },
    focused: { borderWidth: 2, borderColor: colors.accentBright },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.field,
      paddingVertical: 12,
      paddingHorizontal: 0,
      fontSize: 16,
      color: colors.text,
    },
    // On TextInput, alignment is physical.
    leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
    rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
    trailing: { minWidth: 8, paddingEnd: 4 },
  });
}
