import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccount, selectIsSignInUnreachable, signInBannerDismissed } from '../../redux/account/accountSlice';
import { Banner } from '../Banner';

/** Reports a sign-in that got no response, and otherwise renders nothing. */
export function SignInBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const isUnreachable = useAppSelector(selectIsSignInUnreachable);
  const retryAction = { label: t('general.retry'), onPress: () => navigation.navigate('SignIn') };
  return (
    isUnreachable && (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('account.unreachable.title')}
        message={t('account.unreachable.message')}
        // A stored session that is still being restored needs no new sign-in.
        actions={account === null ? [retryAction] : []}
        onDismiss={() => dispatch(signInBannerDismissed())}
      />
    )
  );
}
