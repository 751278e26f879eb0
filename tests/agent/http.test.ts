import { once } from 'node:events';
import { selectAgentLog } from '../../src/redux/agent/agentLogSlice';
import { MAX_BODY_BYTE_COUNT, MAX_CONNECTION_COUNT, REQUEST_TIMEOUT_MS } from '../../src/services/agent/http';
import { getLibraryTree } from '../support/libraryFixtures';
import { launchPhone } from './agentPhone';
import { formatRequest, openConnection, PING, sendRequest, sendText } from './rawHttp';

const CHUNKED = { 'Content-Length': undefined, 'Transfer-Encoding': 'chunked' };

function encodeChunks(...chunks) {
  return [...chunks, ''].map(chunk => `${chunk.length.toString(16)}\r\n${chunk}\r\n`).join('');
}

describe.each([
  ['no token', { headers: { Authorization: undefined } }, 401, 'missingToken'],
  ['another authentication scheme', { headers: { Authorization: 'Basic dXNlcg==' } }, 401, 'missingToken'],
  ['a wrong token', { headers: { Authorization: 'Bearer wrong' } }, 401, 'wrongToken'],
  ['an Origin header', { headers: { Origin: 'http://127.0.0.1' } }, 403, 'webPage'],
  ['an opaque Origin', { headers: { Origin: 'null' } }, 403, 'webPage'],
  ['a foreign Host', { headers: { Host: 'localhost.example.com' } }, 403, 'foreignHost'],
  ['a second Host', { headers: { host: 'example.com' } }, 403, 'foreignHost'],
  ['no Host', { headers: { Host: undefined } }, 403, 'foreignHost'],
  ['another path', { requestLine: 'POST / HTTP/1.1' }, 404, 'malformed'],
  ['a malformed request line', { requestLine: 'hello' }, 400, 'malformed'],
  ['a negative Content-Length', { headers: { 'Content-Length': -1 } }, 400, 'malformed'],
  ['a malformed chunk', { headers: CHUNKED, body: 'xyz\r\n' }, 400, 'malformed'],
  ['malformed JSON', { body: '{"jsonrpc":' }, 400, 'malformed'],
  ['JSON that is not JSON-RPC', { body: '{}' }, 400, 'malformed'],
  ['a batch', { body: `[${PING}]` }, 400, 'malformed'],
  ['an unknown protocol version', { headers: { 'MCP-Protocol-Version': '1999-01-01' } }, 400, 'malformed'],
  ['a declared body over 1 MB', { headers: { 'Content-Length': MAX_BODY_BYTE_COUNT + 1 } }, 413, 'tooLarge'],
  ['a body of 8 MB', { body: PING.padEnd(8 * MAX_BODY_BYTE_COUNT) }, 413, 'tooLarge'],
  [
    'chunks over 1 MB',
    { headers: CHUNKED, body: encodeChunks(PING, ' '.repeat(MAX_BODY_BYTE_COUNT)) },
    413,
    'tooLarge',
  ],
  ['oversized headers', { headers: { Cookie: 'x'.repeat(20_000) } }, 431, 'tooLarge'],
  ['an endless chunk size', { headers: CHUNKED, body: '0'.repeat(20_000) }, 431, 'tooLarge'],
])('a request with %s', (_description, options, status, result) => {
  test(`gets ${status} and is logged`, async () => {
    const phone = await launchPhone();

    const response = await sendRequest(phone, options);

    expect(response).toMatchObject({ status, json: { error: { message: expect.any(String) } } });
    expect(selectAgentLog(phone.store.getState())).toMatchObject([{ method: null, result }]);
  });

  test('leaves the server running', async () => {
    const phone = await launchPhone();
    await sendRequest(phone, options);

    expect(await sendRequest(phone)).toMatchObject({ status: 200 });
  });
});

test.each([
  ['localhost and a forwarded port as Host', { headers: { Host: 'localhost:9000' } }],
  ['a chunked body', { headers: CHUNKED, body: encodeChunks(PING.slice(0, 9), PING.slice(9)) }],
  ['a body of exactly 1 MB', { body: PING.padEnd(MAX_BODY_BYTE_COUNT) }],
])('a request with %s is answered', async (_description, options) => {
  const phone = await launchPhone();

  expect(await sendRequest(phone, options)).toMatchObject({ status: 200, json: { id: 1, result: {} } });
});

test('a request that is split inside a character is read correctly', async () => {
  const phone = await launchPhone({ profiles: { Work: [] } });
  const params = { name: 'create_folder', arguments: { title: 'مكتبة 📚' } };
  const body = JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'tools/call', params });
  const bytes = Buffer.from(formatRequest(phone, { body }));
  const splitIndex = bytes.indexOf('📚') + 2;
  const { socket, response } = await openConnection(phone);

  socket.write(bytes.subarray(0, splitIndex));
  // After a round trip on another connection, the server has read the first packet.
  await sendRequest(phone);
  socket.write(bytes.subarray(splitIndex));
  await response;

  expect(getLibraryTree(phone.store)).toEqual([{ 'مكتبة 📚': [] }]);
});

test('a valid request after a refused one in the same packet is ignored', async () => {
  const phone = await launchPhone();
  const text = formatRequest(phone, { headers: { Authorization: undefined } }) + formatRequest(phone);

  expect(await sendText(phone, text)).toMatchObject({ status: 401 });
});

test('GET is answered with 405, since there is no event stream', async () => {
  const phone = await launchPhone();

  expect(await sendRequest(phone, { requestLine: 'GET /mcp HTTP/1.1', body: '' })).toMatchObject({ status: 405 });
});

test('a request that is incomplete after 15 s gets 408, although it kept sending', async () => {
  jest.useFakeTimers();
  const phone = await launchPhone();
  const { socket, response } = await openConnection(phone);

  for (const packet of ['POST /mcp ', 'HTTP/1.1']) {
    socket.write(packet);
    await sendRequest(phone);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS / 2);
  }

  expect(await response).toMatchObject({ status: 408 });
  expect(phone.getLastRequest().result).toBe('stalled');
});

describe('with 16 open connections', () => {
  async function launchBusyPhone() {
    const phone = await launchPhone();
    const connections = await Promise.all(Array.from({ length: MAX_CONNECTION_COUNT }, () => openConnection(phone)));
    return { phone, connections };
  }

  test('the next one gets 503', async () => {
    const { phone } = await launchBusyPhone();

    expect(await sendRequest(phone)).toMatchObject({ status: 503 });
    expect(phone.getLastRequest().result).toBe('tooManyConnections');
  });

  test('the next one is served after one of them has finished', async () => {
    const { phone, connections } = await launchBusyPhone();

    connections[0].socket.write(formatRequest(phone));
    await once(connections[0].socket, 'close');

    expect(await sendRequest(phone)).toMatchObject({ status: 200 });
  });
});
