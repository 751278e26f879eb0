import type { CloudServices } from '../../src/services/Services';
import { createMemoryAuth } from './memoryAuth';
import { createMemoryCloudModel, type MemoryCloudModel } from './memoryModels';
import type { MemoryNetwork } from './memoryNetwork';
import type { MemoryServer } from './memoryServer';
import { createMemoryTransport, type MemoryTransport } from './memoryTransport';

export interface MemoryCloud extends CloudServices {
  readonly libraryTransport: MemoryTransport;
  readonly languageModel: MemoryCloudModel;
}

/** Returns the cloud services of one phone, which reaches `server` while its `network` is online. */
export function createMemoryCloud(server: MemoryServer, network: MemoryNetwork): MemoryCloud {
  const auth = createMemoryAuth(server, network);
  return {
    auth,
    libraryTransport: createMemoryTransport(server, network),
    configTransport: server.config.createTransport(network),
    entitlements: server.entitlements.createService(auth, network),
    languageModel: createMemoryCloudModel(),
  };
}
