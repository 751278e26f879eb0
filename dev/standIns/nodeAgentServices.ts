import { randomBytes } from 'node:crypto';
import net from 'node:net';
import type { AgentServices } from '../../src/services/agent/AgentServices';
import { createNetSockets } from '../../src/services/agent/netSockets';

const ANY_FREE_PORT = 0;

/** Opens real loopback sockets, on a free port whichever one the app asks for. The keychain is in memory. */
export function createNodeAgentServices() {
  const secrets = new Map<string, string>();
  const keychain = {
    secrets,
    readSecret: async (name: string) => secrets.get(name) ?? null,
    async writeSecret(name: string, value: string) {
      secrets.set(name, value);
    },
  };
  return {
    sockets: { listen: (_port, handlers) => createNetSockets(net).listen(ANY_FREE_PORT, handlers) },
    keychain,
    getRandomBytes: byteCount => Uint8Array.from(randomBytes(byteCount)),
  } satisfies AgentServices;
}
