import { useTranslation } from 'react-i18next';
import { CredentialsFormScreen } from '../../components/account/CredentialsFormScreen';
import { EmailField } from '../../components/account/EmailField';
import { FormIntro } from '../../components/account/FormIntro';
import { FormLink } from '../../components/account/FormLink';
import { PasswordField } from '../../components/account/PasswordField';
import { useCredentialsForm } from '../../components/account/useCredentialsForm';
import { useGoBackWhen } from '../../components/account/useGoBackWhen';
import { Button } from '../../components/Button';
import { validateCurrentPassword, validateEmail } from '../../domain/account/credentials';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsSignedIn } from '../../redux/account/accountSlice';
import { signIn } from '../../redux/account/accountThunks';
import { styles } from './SignInScreen.styles';

/** Returns to the previous screen once a session starts, here or on `CreateAccount`, which replaces this route. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useCredentialsForm({
    initialEmail: route.params?.email,
    validators: { email: validateEmail, password: validateCurrentPassword },
    createRequest: signIn,
  });
  useGoBackWhen(useAppSelector(selectIsSignedIn));
  return (
    <CredentialsFormScreen form={form} title={t('account.signIn.title')}>
      <FormIntro title={t('account.signIn.introTitle')} message={t('account.signIn.introMessage')} />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField {...form.getFieldProps('password')} />
      <Button
        label={t('account.signIn.forgotPassword')}
        variant="text"
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ResetPassword', { email: form.email })}
      />
      <FormLink
        question={t('account.signIn.noAccount')}
        label={t('account.createAccount.link')}
        onPress={() => navigation.replace('CreateAccount', { email: form.email })}
      />
    </CredentialsFormScreen>
  );
}
