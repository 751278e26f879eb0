import { useTranslation } from 'react-i18next';
import { CredentialsFormScreen } from '../../components/account/CredentialsFormScreen';
import { EmailField } from '../../components/account/EmailField';
import { FormIntro } from '../../components/account/FormIntro';
import { FormLink } from '../../components/account/FormLink';
import { PasswordField } from '../../components/account/PasswordField';
import { useCredentialsForm } from '../../components/account/useCredentialsForm';
import { useGoBackWhen } from '../../components/account/useGoBackWhen';
import { MIN_PASSWORD_LENGTH, validateEmail, validateNewPassword } from '../../domain/account/credentials';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsSignedIn } from '../../redux/account/accountSlice';
import { createAccount } from '../../redux/account/accountThunks';

export function CreateAccountScreen({ navigation, route }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  const form = useCredentialsForm({
    initialEmail: route.params?.email,
    validators: { email: validateEmail, password: validateNewPassword },
    createRequest: createAccount,
  });
  useGoBackWhen(useAppSelector(selectIsSignedIn));
  return (
    <CredentialsFormScreen form={form} title={t('account.createAccount.title')}>
      <FormIntro title={t('account.createAccount.introTitle')} message={t('account.createAccount.introMessage')} />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField
        {...form.getFieldProps('password')}
        autoComplete="new-password"
        hint={t('account.createAccount.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      />
      <FormLink
        question={t('account.createAccount.hasAccount')}
        label={t('account.signIn.title')}
        onPress={() => navigation.replace('SignIn', { email: form.email })}
      />
    </CredentialsFormScreen>
  );
}
