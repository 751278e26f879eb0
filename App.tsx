import { useEffect, useState } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { FullScreenError } from './src/components/FullScreenError';
import { OtherAccountPrompt } from './src/components/sync/OtherAccountPrompt';
import { UpgradePrompt } from './src/components/upgrade/UpgradePrompt';
import { useAccountSession } from './src/hooks/root/useAccountSession';
import { useAppStatus } from './src/hooks/root/useAppStatus';
import { useEntitlement } from './src/hooks/root/useEntitlement';
import { useLibrarySync } from './src/hooks/root/useLibrarySync';
import { useSaveFailureToast } from './src/hooks/root/useSaveFailureToast';
import { useAppDispatch, useAppSelector } from './src/hooks/useStore';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStore } from './src/redux/createStore';
import { loadStoredState } from './src/redux/startup/startupThunks';
import { LaunchScreen } from './src/screens/Launch/LaunchScreen';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  useEffect(() => {
    store.dispatch(loadStoredState());
  }, [store]);
  return (
    <AppProviders store={store} services={services}>
      <Startup />
    </AppProviders>
  );
}

function Startup() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.startup.status);
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'ready') {
    return <StartedApp />;
  }
  return <FullScreenError reason={status} onRetry={() => dispatch(loadStoredState())} />;
}

/** Mounts once the stored state is loaded, so its root hooks can rely on it. */
function StartedApp() {
  useAppStatus();
  useAccountSession();
  useLibrarySync();
  useEntitlement();
  useSaveFailureToast();
  return (
    <>
      <AppNavigator />
      <OtherAccountPrompt />
      <UpgradePrompt />
    </>
  );
}
