import { useEffect, useState } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { FullScreenError } from './src/components/FullScreenError';
import { OffscreenPages } from './src/components/page/OffscreenPages';
import { PageBriefSheet } from './src/components/pageBrief/PageBriefSheet';
import { PromptHost } from './src/components/prompts/PromptHost';
import { KeyboardShortcuts } from './src/components/shortcuts/KeyboardShortcuts';
import { OtherAccountPrompt } from './src/components/sync/OtherAccountPrompt';
import { UpgradePrompt } from './src/components/upgrade/UpgradePrompt';
import { useAccountSession } from './src/hooks/root/useAccountSession';
import { useAgentServer } from './src/hooks/root/useAgentServer';
import { useAppStatus } from './src/hooks/root/useAppStatus';
import { useConfigSync } from './src/hooks/root/useConfigSync';
import { useEntitlement } from './src/hooks/root/useEntitlement';
import { useIncomingLinks } from './src/hooks/root/useIncomingLinks';
import { useLibrarySync } from './src/hooks/root/useLibrarySync';
import { usePrivacyMode } from './src/hooks/root/usePrivacyMode';
import { useSaveFailureToast } from './src/hooks/root/useSaveFailureToast';
import { useToggleNotification } from './src/hooks/root/useToggleNotification';
import { useWindowControl } from './src/hooks/root/useWindowControl';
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

/** Mounts once the stored state is loaded, so everything in it can rely on that state. */
function StartedApp() {
  return (
    <>
      <OffscreenPages />
      <AppNavigator />
      <RootEffects />
      <KeyboardShortcuts />
      <PageBriefSheet />
      <OtherAccountPrompt />
      <UpgradePrompt />
      <PromptHost />
    </>
  );
}

/** A component of its own, so that the state these hooks select re-renders no screen. */
function RootEffects() {
  useAppStatus();
  useAccountSession();
  useLibrarySync();
  useConfigSync();
  useEntitlement();
  useIncomingLinks();
  useToggleNotification();
  useWindowControl();
  usePrivacyMode();
  useAgentServer();
  useSaveFailureToast();
  return null;
}
