import { useTranslation } from 'react-i18next';
import { TextField } from '../TextField';
import type { CredentialFieldProps } from './useCredentialsForm';

export function PasswordField(props: CredentialFieldProps) {
  const { t } = useTranslation();
  return <TextField label={t('account.password')} isSecure isLeftToRight autoComplete="current-password" {...props} />;
}
