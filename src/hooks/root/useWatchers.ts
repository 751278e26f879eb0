import { useEffect } from 'react';
import { watchAccountSession } from '../../redux/account/sessionThunks';
import { startAgentServer } from '../../redux/agent/agentServer';
import { startConfigSync } from '../../redux/configSync/configSyncEngine';
import { scheduleVerification } from '../../redux/entitlement/scheduleVerification';
import { watchEntitlementDocument, watchEntitlementExpiry } from '../../redux/entitlement/watchEntitlement';
import { startPrivacyMode } from '../../redux/privacy/privacyThunks';
import { startWindowControl } from '../../redux/quickAccess/windowThunks';
import { watchRejections } from '../../redux/sync/rejectionToast';
import { startLibrarySync } from '../../redux/sync/syncEngine';
import { useAppDispatch } from '../useStore';

/** Each of these thunks follows the store or a service, and returns the function that stops it. */
const WATCHERS = [
  watchAccountSession,
  startLibrarySync,
  watchRejections,
  startConfigSync,
  watchEntitlementDocument,
  watchEntitlementExpiry,
  scheduleVerification,
  startWindowControl,
  startPrivacyMode,
  startAgentServer,
];

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function useWatchers(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const stopFunctions = WATCHERS.map(startWatcher => dispatch(startWatcher()));
    return () => stopFunctions.forEach(stopWatcher => stopWatcher());
  }, [dispatch]);
}
