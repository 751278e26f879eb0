import { useEffect, useState } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { useAppDispatch, useAppSelector } from './src/hooks/useStore';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStore } from './src/redux/createStore';
import { loadStoredState } from './src/redux/startup/startupThunks';
import { LaunchScreen } from './src/screens/Startup/LaunchScreen';
import { StartupErrorScreen } from './src/screens/Startup/StartupErrorScreen';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  return (
    <AppProviders store={store} services={services}>
      <Startup />
    </AppProviders>
  );
}

function Startup() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.startup.status);
  useEffect(() => {
    dispatch(loadStoredState());
  }, [dispatch]);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'ready') {
    return <StartedApp />;
  }
  return <StartupErrorScreen needsUpdate={status === 'newerFormat'} onRetry={() => dispatch(loadStoredState())} />;
}

/** Mounts once the stored state is loaded, so its root hooks can rely on it. */
function StartedApp() {
  return <AppNavigator />;
}
