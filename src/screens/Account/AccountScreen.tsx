import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SignInBanner } from '../../components/account/SignInBanner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectAccount } from '../../redux/account/accountSlice';
import { useTheme } from '../../theme/ThemeContext';
import { AccountDetails } from './components/AccountDetails';
import { SyncInvitation } from './components/SyncInvitation';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cloud } = useServices();
  const account = useAppSelector(selectAccount);

  if (cloud === null) {
    return (
      <Screen title={t('account.title')}>
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title={t('account.unavailable.title')}
          message={t('account.unavailable.message')}
        >
          <Button label={t('settings.export')} variant="tonal" onPress={() => navigation.navigate('Export')} />
        </EmptyState>
      </Screen>
    );
  }

  const signedOutFooter = (
    <ButtonRow>
      <Button label={t('account.signIn.title')} variant="outline" onPress={() => navigation.navigate('SignIn')} />
      <Button label={t('account.createAccount.title')} onPress={() => navigation.navigate('CreateAccount')} />
    </ButtonRow>
  );
  return (
    // The key resets the scroll position when the session changes.
    <Screen key={account?.uid} title={t('account.title')} footer={account === null && signedOutFooter}>
      <SignInBanner />
      {account === undefined && (
        <EmptyState icon={UserRound} title={t('account.restoring.title')} message={t('account.restoring.message')}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </EmptyState>
      )}
      {account === null && <SyncInvitation />}
      {account && <AccountDetails account={account} />}
    </Screen>
  );
}
