import { once } from 'node:events';
import { connect } from 'node:net';

export const PING = JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'ping' });

/** Returns a valid request to `phone`, changed by the options. A header that is `undefined` is omitted. */
export function formatRequest(phone, { requestLine = 'POST /mcp HTTP/1.1', headers = {}, body = PING } = {}) {
  const headerLines = Object.entries({
    Host: `127.0.0.1:${phone.getPort()}`,
    Authorization: `Bearer ${phone.getToken()}`,
    'Content-Length': Buffer.byteLength(body),
    ...headers,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return [requestLine, ...headerLines, '', body].join('\r\n');
}

function parseResponse(text) {
  const [head, body] = text.split('\r\n\r\n');
  const isComplete = body !== undefined && Buffer.byteLength(body) === Number(/Content-Length: (\d+)/.exec(head)[1]);
  return isComplete ? { status: Number(head.split(' ')[1]), head, json: body && JSON.parse(body) } : undefined;
}

/** Opens a TCP connection to the server of `phone`. */
export async function openConnection(phone, port = phone.getPort()) {
  const socket = connect(port, '127.0.0.1').setEncoding('utf8');
  await once(socket, 'connect');
  let text = '';
  const response = new Promise((resolve, reject) => {
    socket.on('error', reject).on('data', packet => {
      text += packet;
      const parsedResponse = parseResponse(text);
      if (parsedResponse) {
        socket.destroy();
        resolve(parsedResponse);
      }
    });
  });
  return { socket, response };
}

export async function sendText(phone, text) {
  const { socket, response } = await openConnection(phone);
  socket.write(text);
  return response;
}

export function sendRequest(phone, options?) {
  return sendText(phone, formatRequest(phone, options));
}
