import { Buffer } from 'buffer';
import type { Connection, ConnectionHandlers, SocketService } from '../../../src/services/agent/AgentServices';

/** The messages of dev/agent/socketRelayPlugin.mjs. */
type RelayEvent =
  | { type: 'listening'; port: number }
  | { type: 'error'; message: string }
  | { type: 'connection' | 'close'; id: number }
  | { type: 'data'; id: number; base64: string };

function createConnection(webSocket: WebSocket, id: number): Connection {
  function sendCommand(type: keyof Connection, text?: string): void {
    if (webSocket.readyState === WebSocket.OPEN) {
      webSocket.send(JSON.stringify({ type, id, text }));
    }
  }
  return {
    write: text => sendCommand('write', text),
    end: text => sendCommand('end', text),
    destroy: () => sendCommand('destroy'),
  };
}

/** Has the preview's server open the port and relay its bytes, so that a real client reaches the app in the browser. */
export const relaySockets: SocketService = {
  listen(port, { onListening, onConnection, onError }) {
    const webSocket = new WebSocket(`ws://${window.location.host}/socket-relay/${port}`);
    const handlersById = new Map<number, ConnectionHandlers>();
    let isStopped = false;

    function handleEvent(event: RelayEvent): void {
      switch (event.type) {
        case 'listening':
          onListening(event.port);
          break;
        case 'error':
          onError(new Error(event.message));
          break;
        case 'connection':
          handlersById.set(event.id, onConnection(createConnection(webSocket, event.id)));
          break;
        case 'data':
          handlersById.get(event.id)?.onData(Buffer.from(event.base64, 'base64'));
          break;
        case 'close':
          handlersById.get(event.id)?.onClose();
          handlersById.delete(event.id);
      }
    }

    webSocket.onmessage = message => handleEvent(JSON.parse(message.data));
    webSocket.onclose = () => {
      handlersById.forEach(handlers => handlers.onClose());
      if (!isStopped) {
        onError(new Error(`The socket relay for port ${port} closed`));
      }
    };
    return () => {
      isStopped = true;
      // Closing the relay also closes its connections, whose refusals the app is about to send.
      queueMicrotask(() => webSocket.close());
    };
  },
};
