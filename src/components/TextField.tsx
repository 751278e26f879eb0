import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';

export interface TextFieldProps extends AppTextInputProps {
  /** Shown in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** Masks the text, and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({ error, hint, isSecure, ...inputProps }: TextFieldProps) {
  useAnnouncement(error);
  const Input = isSecure ? SecureInput : AppTextInput;
  const note = error || hint;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondaryStrong" color="textMuted" style={styles.text}>
        {inputProps.label}
      </AppText>
      <Input accessibilityHint={note} isInvalid={Boolean(error)} {...inputProps} />
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'error' : 'textMuted'}
          style={styles.text}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

function SecureInput(props: AppTextInputProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <AppTextInput
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'general.hidePassword' : 'general.showPassword')}
          variant="plain"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 4 },
});
