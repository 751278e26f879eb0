// Installs `crypto.getRandomValues`, which Hermes lacks and `randomBytes` calls.
import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import { ACCESSIBLE, getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import TcpSocket from 'react-native-tcp-socket';
import type { AgentServices, Keychain } from '../agent/AgentServices';
import { createNetSockets } from '../agent/netSockets';

/** A secret stays out of backups, and reading it needs neither an unlocked screen nor a biometric prompt. */
const SECRET_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const keychain: Keychain = {
  async readSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },
  async writeSecret(name, value) {
    if (!(await setGenericPassword(name, value, { service: name, ...SECRET_OPTIONS }))) {
      throw new Error(`The keychain did not store the secret with name ${name}`);
    }
  },
};

export function createAgentServices(): AgentServices {
  return { sockets: createNetSockets(TcpSocket), keychain, getRandomBytes: randomBytes };
}
