import { useEffect } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../redux/entitlement/entitlementSlice';
import { hideUpgrade, selectUpgradeRequest, type UpgradeRequest } from '../../redux/upgrade/upgradeSlice';
import { UpgradeSheet } from './UpgradeSheet';
import { useIsSigningIn } from './useIsSigningIn';

/** Shows the Upgrade sheet above any screen, until the user closes it or the account is Pro. */
export function UpgradePrompt() {
  const request = useAppSelector(selectUpgradeRequest);
  return request && <PendingUpgrade request={request} />;
}

function PendingUpgrade({ request }: { request: UpgradeRequest }) {
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const isPro = useAppSelector(selectIsPro);
  const isSigningIn = useIsSigningIn();

  // The tier can come from a purchase, a restore, or a sign-in to an account that already has it.
  useEffect(() => {
    if (isPro && !isSigningIn) {
      dispatch(hideUpgrade());
      if (request.url) {
        openUrl(request.url, 'newTab');
      }
    }
  }, [dispatch, isPro, isSigningIn, openUrl, request]);

  return isPro || isSigningIn ? null : <UpgradeSheet request={request} />;
}
