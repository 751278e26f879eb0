import { AGENT_HOST, AGENT_PATH } from './agentSettings';

export function getServerUrl(port: number): string {
  return `http://${AGENT_HOST}:${port}${AGENT_PATH}`;
}

/** Returns the command that forwards `port` of a computer to the phone over USB. */
export function getForwardCommand(platform: string, port: number): string {
  return platform === 'ios' ? `iproxy ${port}:${port}` : `adb forward tcp:${port} tcp:${port}`;
}

/** Returns the `mcpServers` JSON that MCP clients commonly read. */
export function formatClientConfig(port: number, token: string): string {
  const peekmark = { type: 'http', url: getServerUrl(port), headers: { Authorization: `Bearer ${token}` } };
  return JSON.stringify({ mcpServers: { peekmark } }, null, 2);
}
