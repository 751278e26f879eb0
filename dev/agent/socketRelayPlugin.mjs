import { createServer } from 'node:net';
import { WebSocketServer } from 'ws';

const LOOPBACK_HOST = '127.0.0.1';
const RELAY_PATH_PATTERN = /^\/socket-relay\/(\d{1,5})$/;
const MAX_PORT = 65_535;

/** Only the preview itself may open a port. A sample site or any other page has another origin. */
function isFromPreview({ headers, socket }) {
  const origins = [LOOPBACK_HOST, 'localhost'].map(host => `http://${host}:${socket.localPort}`);
  return socket.remoteAddress === LOOPBACK_HOST && origins.includes(headers.origin);
}

/** Listens on `port` while `webSocket` is open, and passes the bytes of each connection through it. */
function relayPort(webSocket, port) {
  const socketsById = new Map();
  let connectionCount = 0;
  const sendEvent = event => webSocket.send(JSON.stringify(event));

  const server = createServer(socket => {
    const id = ++connectionCount;
    socketsById.set(id, socket);
    sendEvent({ type: 'connection', id });
    socket.on('data', bytes => sendEvent({ type: 'data', id, base64: bytes.toString('base64') }));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      socketsById.delete(id);
      sendEvent({ type: 'close', id });
    });
  });
  server.on('error', error => sendEvent({ type: 'error', message: error.message }));
  server.listen(port, LOOPBACK_HOST, () => sendEvent({ type: 'listening', port: server.address().port }));

  webSocket.on('message', message => {
    const { type, id, text } = JSON.parse(message);
    const socket = socketsById.get(id);
    if (type === 'write') {
      socket?.write(text);
    } else if (type === 'end') {
      socket?.end(text);
    } else {
      socket?.destroy();
    }
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => {
    server.close();
    socketsById.forEach(socket => socket.destroySoon());
  });
}

function attachRelay({ httpServer }) {
  const webSocketServer = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request, socket, head) => {
    const match = RELAY_PATH_PATTERN.exec(request.url);
    if (!match) {
      return;
    }
    const port = Number(match[1]);
    if (isFromPreview(request) && port <= MAX_PORT) {
      webSocketServer.handleUpgrade(request, socket, head, webSocket => relayPort(webSocket, port));
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });
}

/** Opens TCP ports for the preview, which a browser cannot do, under both `vite` and `vite preview`. */
export const socketRelayPlugin = {
  name: 'socket-relay',
  configureServer: attachRelay,
  configurePreviewServer: attachRelay,
};
