import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsFormScreen } from '../../components/account/CredentialsFormScreen';
import { EmailField } from '../../components/account/EmailField';
import { FormIntro } from '../../components/account/FormIntro';
import { useCredentialsForm } from '../../components/account/useCredentialsForm';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { validateEmail } from '../../domain/account/credentials';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isolateLeftToRight } from '../../i18n/bidi';
import type { ScreenProps } from '../../navigation/routes';
import { sendPasswordReset } from '../../redux/account/accountThunks';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useCredentialsForm({
    initialEmail: route.params.email,
    validators: { email: validateEmail },
    createRequest: ({ email }) => sendPasswordReset(email),
    onSuccess: ({ email }) => setRecipient(email),
  });
  useAnnouncement(recipient && t('account.resetPassword.sentTitle'));

  if (recipient !== null) {
    return (
      <Screen title={t('account.resetPassword.title')}>
        <EmptyState
          icon={MailCheck}
          title={t('account.resetPassword.sentTitle')}
          message={t('account.resetPassword.sentMessage', { email: isolateLeftToRight(recipient) })}
        >
          <Button label={t('account.resetPassword.backToSignIn')} onPress={navigation.goBack} />
          <Button label={t('account.resetPassword.sendAgain')} variant="outline" onPress={() => setRecipient(null)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CredentialsFormScreen
      form={form}
      title={t('account.resetPassword.title')}
      submitLabel={t('account.resetPassword.submit')}
    >
      <FormIntro title={t('account.resetPassword.introTitle')} message={t('account.resetPassword.introMessage')} />
      <EmailField {...form.getFieldProps('email')} />
    </CredentialsFormScreen>
  );
}
