import { useEffect, useState } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { FullScreenError } from './src/components/FullScreenError';
import { BusyDialog } from './src/components/library/BusyDialog';
import { OffscreenPages } from './src/components/page/OffscreenPages';
import { PageBriefSheet } from './src/components/pageBrief/PageBriefSheet';
import { PromptHost } from './src/components/prompts/PromptHost';
import { KeyboardShortcuts } from './src/components/shortcuts/KeyboardShortcuts';
import { OtherAccountPrompt } from './src/components/sync/OtherAccountPrompt';
import { UpgradePrompt } from './src/components/upgrade/UpgradePrompt';
import { useAgentChangesToast } from './src/hooks/root/useAgentChangesToast';
import { useAppStatus } from './src/hooks/root/useAppStatus';
import { useIncomingLinks } from './src/hooks/root/useIncomingLinks';
import { useSaveFailureToast } from './src/hooks/root/useSaveFailureToast';
import { useToggleNotification } from './src/hooks/root/useToggleNotification';
import { useWatchers } from './src/hooks/root/useWatchers';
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
      <BusyDialog />
    </>
  );
}

/** A component of its own, so that the state these hooks select re-renders no screen. */
function RootEffects() {
  useAppStatus();
  useWatchers();
  useIncomingLinks();
  useToggleNotification();
  useAgentChangesToast();
  useSaveFailureToast();
  return null;
}
