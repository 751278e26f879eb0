import { AGENT_HOST } from '../../domain/agent/agentSettings';
import type { ListenerHandlers, SocketService } from './AgentServices';

interface NetSocket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'end' | 'error' | 'close', listener: () => void): unknown;
  write(text: string): unknown;
  end(text: string): unknown;
  destroy(): unknown;
}

interface NetServer {
  readonly listening: boolean;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'listening', listener: () => void): unknown;
  listen(options: { port: number; host: string }): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

/** The part of Node's `net` module that react-native-tcp-socket also implements. */
interface NetModule {
  createServer(onConnection: (socket: NetSocket) => void): NetServer;
}

function attachSocket(socket: NetSocket, onConnection: ListenerHandlers['onConnection']): void {
  let isOpen = true;
  const handlers = onConnection({
    write: text => isOpen && socket.write(text),
    end: text => isOpen && socket.end(text),
    destroy: closeSocket,
  });

  function closeSocket(): void {
    if (isOpen) {
      isOpen = false;
      socket.destroy();
      handlers.onClose();
    }
  }

  // A socket emits strings only after `setEncoding`.
  socket.on('data', data => typeof data !== 'string' && handlers.onData(data));
  // Android releases the socket at `end`, before `close` arrives. A write in between would crash the app.
  socket.on('end', closeSocket);
  socket.on('error', closeSocket);
  socket.on('close', closeSocket);
}

export function createNetSockets(net: NetModule): SocketService {
  return {
    listen(port, { onListening, onConnection, onError }) {
      let isStopped = false;
      const server = net.createServer(socket => (isStopped ? socket.destroy() : attachSocket(socket, onConnection)));

      function stopListening(): void {
        isStopped = true;
        // react-native-tcp-socket ignores a `close` before it listens, and a second one crashes on Android.
        if (server.listening) {
          server.close();
        }
      }

      server.on('error', error => !isStopped && onError(error));
      server.listen({ port, host: AGENT_HOST });
      // react-native-tcp-socket would run a callback of `listen` before it sets `listening`.
      server.on('listening', () => {
        const address = server.address();
        if (isStopped) {
          stopListening();
        } else {
          onListening(address !== null && typeof address === 'object' ? address.port : port);
        }
      });
      return stopListening;
    },
  };
}
