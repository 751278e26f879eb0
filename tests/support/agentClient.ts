import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Connects the official MCP client with `config`, the JSON that Agent Settings copies. */
export async function connectClient(config: string) {
  const { url, headers } = JSON.parse(config).mcpServers.peekmark;
  const client = new Client({ name: 'test-client', version: '1.0.0' });
  await client.connect(new StreamableHTTPClientTransport(new URL(url), { requestInit: { headers } }));
  return client;
}

/** Listens on a free loopback port until `releasePort` is called. */
export async function occupyFreePort() {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return { port: server.address().port, releasePort: () => once(server.close(), 'close') };
}
