import { checkRequestHead } from '../../services/agent/checkRequestHead';
import { createHttpServer, type HttpServer, type RequestHandler } from '../../services/agent/httpServer';
import { REFUSALS } from '../../services/agent/refusals';
import { AGENT_TOOLS, callTool } from '../agentTools/callTool';
import { selectIsAppHidden } from '../appState/appStateSlice';
import { selectIsNotificationBlocked } from '../quickAccess/quickAccessSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { watchState, watchStateImmediately } from '../watchState';
import { watchApprovalNotification, watchServiceNotification } from './agentNotifications';
import { selectIsAgentAccessOn, selectShouldDisableAccess, selectShouldServe } from './agentSelectors';
import {
  listeningPortChanged,
  selectAgentSettings,
  selectIsKeychainBusy,
  selectListeningPort,
  selectTokenHash,
  serverFailed,
} from './agentSlice';
import { loadToken, setAgentAccessEnabled } from './agentThunks';
import { createRequestLogger } from './createRequestLogger';

/** The socket library gives no error code, but both platforms use the C library's message. */
const PORT_IN_USE_PATTERN = /address already in use/i;

function createServer(): AppThunk<HttpServer> {
  return (dispatch, getState, { crashReporter }) => {
    const logRequest = dispatch(createRequestLogger());
    let endpoint: Promise<RequestHandler> | undefined;

    /** The MCP SDK is large, so it is not evaluated until the first request with a valid token. */
    async function loadEndpoint(): Promise<RequestHandler> {
      const { createMcpEndpoint } = await import('../../services/agent/mcpEndpoint');
      return createMcpEndpoint({
        tools: AGENT_TOOLS,
        callTool: (name, input, signal) => dispatch(callTool(name, input, signal)),
        logRequest,
      });
    }

    return createHttpServer({
      checkHead: head => checkRequestHead(head, selectTokenHash(getState())),
      async handleRequest(request, controller) {
        endpoint ??= loadEndpoint();
        return (await endpoint)(request, controller);
      },
      onRefusal: refusal => logRequest({ method: null, result: REFUSALS[refusal].logResult }),
      onError: error => crashReporter.reportError(error),
    });
  };
}

/** Keeps a port open for `server` while agents may connect. Returns the function that stops. */
function watchPort(server: HttpServer): AppThunk<() => void> {
  return (dispatch, _getState, { sockets, notifications, crashReporter }) => {
    let stopListening: (() => void) | undefined;

    function selectPortToOpen(state: RootState): number | null {
      // iOS reclaims the port of a suspended app. Android keeps one that is open already, behind a visible notification.
      const canListenWhileHidden =
        notifications.canRunInBackground && !selectIsNotificationBlocked(state) && selectListeningPort(state) !== null;
      const canListen = selectShouldServe(state) && (canListenWhileHidden || !selectIsAppHidden(state));
      const { port, tokenCreatedAt } = selectAgentSettings(state);
      const isLoadingToken = tokenCreatedAt !== null && selectTokenHash(state) === null;
      return canListen && !isLoadingToken ? port : null;
    }

    function handleError(error: Error): void {
      const isPortInUse = PORT_IN_USE_PATTERN.test(error.message);
      if (!isPortInUse) {
        crashReporter.reportError(error);
      }
      dispatch(serverFailed(isPortInUse ? 'portInUse' : 'socketFailed'));
    }

    function switchPort(port: number | null): void {
      stopListening?.();
      stopListening = undefined;
      dispatch(listeningPortChanged(null));
      if (port !== null) {
        stopListening = sockets.listen(port, {
          onListening: openPort => dispatch(listeningPortChanged(openPort)),
          onConnection: server.acceptConnection,
          onError: handleError,
        });
      }
    }

    const unsubscribe = dispatch(watchStateImmediately(selectPortToOpen, switchPort));
    return () => {
      unsubscribe();
      switchPort(null);
    };
  };
}

function selectNeedsToken(state: RootState): boolean {
  return selectShouldServe(state) && selectTokenHash(state) === null && !selectIsKeychainBusy(state);
}

/** Makes the server and its notifications follow the settings and the tier. Returns the function that stops them. */
export function startAgentServer(): AppThunk<() => void> {
  return dispatch => {
    const server = dispatch(createServer());
    const stopFunctions = [
      watchState(selectIsAgentAccessOn, () => server.abortRequests('accessOff')),
      watchState(selectTokenHash, tokenHash => tokenHash === null && server.abortRequests('wrongToken')),
      watchStateImmediately(
        selectShouldDisableAccess,
        shouldDisable => shouldDisable && dispatch(setAgentAccessEnabled(false)),
      ),
      watchStateImmediately(selectNeedsToken, needsToken => needsToken && dispatch(loadToken())),
      watchPort(server),
      watchServiceNotification(),
      watchApprovalNotification(),
    ].map(watcher => dispatch(watcher));
    return () => {
      server.abortRequests('accessOff');
      stopFunctions.forEach(stopWatching => stopWatching());
    };
  };
}
