import { useTranslation } from 'react-i18next';
import { TextField } from '../TextField';
import type { CredentialFieldProps } from './useCredentialsForm';

export function EmailField(props: CredentialFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      isLeftToRight
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with a `username` field only.
      textContentType="username"
      {...props}
    />
  );
}
