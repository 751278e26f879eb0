import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AccountRow } from '../../components/account/AccountRow';
import { CredentialsFormScreen } from '../../components/account/CredentialsFormScreen';
import { PasswordField } from '../../components/account/PasswordField';
import { useCredentialsForm } from '../../components/account/useCredentialsForm';
import { useGoBackWhen } from '../../components/account/useGoBackWhen';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { validateCurrentPassword } from '../../domain/account/credentials';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../redux/account/accountSlice';
import { deleteAccount } from '../../redux/account/accountThunks';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const form = useCredentialsForm({
    validators: { password: validateCurrentPassword },
    createRequest: ({ password }) => deleteAccount(password),
  });
  useGoBackWhen(account === null);
  return (
    <CredentialsFormScreen
      form={form}
      title={t('account.deleteAccount.title')}
      submitLabel={t('account.deleteAccount.submit')}
      submitVariant="danger"
    >
      <Card>
        {account && <AccountRow account={account} />}
        <ListRow
          leading={<IconTile icon={CloudOff} tone="error" />}
          title={t('account.deleteAccount.erasedTitle')}
          subtitle={t('account.deleteAccount.erasedMessage')}
        />
        <ListRow
          leading={<IconTile icon={CreditCard} tone="warning" />}
          title={t('pro.deleteAccount.title')}
          subtitle={t('pro.deleteAccount.message')}
        />
        <ListRow
          icon={Smartphone}
          title={t('account.deleteAccount.keptTitle')}
          subtitle={t('account.deleteAccount.keptMessage')}
        />
      </Card>
      <PasswordField
        {...form.getFieldProps('password')}
        hint={t('account.deleteAccount.passwordHint')}
        // Only the labelled button may start something irreversible.
        returnKeyType="done"
        onSubmitEditing={Keyboard.dismiss}
      />
    </CredentialsFormScreen>
  );
}
