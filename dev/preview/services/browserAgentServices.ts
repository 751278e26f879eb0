import { randomBytes } from '@noble/hashes/utils.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AgentServices } from '../../../src/services/agent/AgentServices';
import { relaySockets } from './relaySockets';

export function createBrowserAgentServices(): AgentServices {
  const storage = createAsyncStorage('keychain');
  return {
    sockets: relaySockets,
    keychain: { readSecret: name => storage.getItem(name), writeSecret: (name, value) => storage.setItem(name, value) },
    getRandomBytes: randomBytes,
  };
}
