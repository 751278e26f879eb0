import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { selectIsAccountPromptOpen } from '../../redux/sync/syncSelectors';

const SIGN_IN_ROUTES: readonly (keyof RouteParams)[] = ['SignIn', 'CreateAccount', 'ResetPassword'];

/** True on the sign-in screens, and during the question about another account's data that can follow them. */
export function useIsSigningIn(): boolean {
  // `useNavigationState` works only inside the navigator.
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => {}),
    [container],
  );
  const routeName = useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name);
  const isAccountPromptOpen = useAppSelector(selectIsAccountPromptOpen);
  return SIGN_IN_ROUTES.some(name => name === routeName) || isAccountPromptOpen;
}
