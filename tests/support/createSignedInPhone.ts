import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createTestServices } from './createTestServices';

export const SUBSCRIBER = { email: 'subscriber@example.com', password: 'subscriber-password' };

/** Returns the services of a phone with the fake store and a stored session for `SUBSCRIBER`, who is not Pro yet. */
export async function createSignedInPhone(overrides = {}) {
  const server = createMemoryServer();
  const { uid } = server.addAccount(SUBSCRIBER.email, SUBSCRIBER.password);
  const network = createMemoryNetwork();
  const cloud = createMemoryCloud(server, network);
  await cloud.auth.signIn(SUBSCRIBER.email, SUBSCRIBER.password);
  return { server, uid, services: createTestServices({ network, cloud, billing: createFakeBilling(), ...overrides }) };
}

/** Like `createSignedInPhone`, for a Pro account. `server.entitlements.revokePro(uid)` takes the tier away. */
export async function createProPhone(overrides = {}) {
  const phone = await createSignedInPhone(overrides);
  return { ...phone, receipt: phone.server.entitlements.grantPro(phone.uid) };
}
