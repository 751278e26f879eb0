import { createHash } from 'node:crypto';
import { retryServer, selectServerFailure } from '../../src/redux/agent/agentSlice';
import { rotateToken } from '../../src/redux/agent/agentThunks';
import { createTestServices } from '../support/createTestServices';
import { waitUntilSaved } from '../support/createTestStore';
import { launchPhone, launchPhoneWithAgent } from './agentPhone';
import { sendRequest } from './rawHttp';

async function getStatus(phone, token) {
  return (await sendRequest(phone, { headers: { Authorization: `Bearer ${token}` } })).status;
}

async function relaunchPhone({ store, services, stopServer }) {
  await waitUntilSaved(store);
  stopServer();
  return launchPhone({ services });
}

function listSecrets({ services }) {
  return [...services.keychain.secrets.values()];
}

test('the token is 256 bits from the secure random source', async () => {
  const getRandomBytes = byteCount => new Uint8Array(byteCount).fill(0xab);

  const phone = await launchPhone({ services: createTestServices({ getRandomBytes }) });

  expect(phone.getToken()).toBe('ab'.repeat(32));
});

test('the keychain holds only the SHA-256 hash of the token', async () => {
  const phone = await launchPhone();

  expect(listSecrets(phone)).toEqual([createHash('sha256').update(phone.getToken()).digest('hex')]);
});

test('storage holds the log, but no token and no hash', async () => {
  const phone = await launchPhoneWithAgent();
  await getStatus(phone, `${phone.getToken()}0`);
  await waitUntilSaved(phone.store);

  const storedText = [...phone.services.storage.entries.values()].join();

  expect(storedText).toContain('wrongToken');
  expect(storedText).not.toMatch(/[\da-f]{64}/);
});

test('the hash is not accepted as a token', async () => {
  const phone = await launchPhone();

  expect(await getStatus(phone, listSecrets(phone)[0])).toBe(401);
});

test('after a relaunch the token works but cannot be shown', async () => {
  const phone = await launchPhone();

  const relaunchedPhone = await relaunchPhone(phone);

  expect(await getStatus(relaunchedPhone, phone.getToken())).toBe(200);
  expect(relaunchedPhone.getToken()).toBeNull();
});

test('rotating replaces the old token with a new one', async () => {
  const phone = await launchPhone();
  const oldToken = phone.getToken();

  await phone.store.dispatch(rotateToken());

  expect([await getStatus(phone, oldToken), await getStatus(phone, phone.getToken())]).toEqual([401, 200]);
});

test('a rotation that the keychain fails to store still revokes the old token permanently', async () => {
  const phone = await launchPhone();
  const oldToken = phone.getToken();
  jest.spyOn(phone.services.keychain, 'writeSecret').mockRejectedValueOnce(new Error('The keychain is locked'));

  await phone.store.dispatch(rotateToken());

  expect(selectServerFailure(phone.store.getState())).toBe('keychainFailed');
  expect(await getStatus(await relaunchPhone(phone), oldToken)).toBe(401);
});

test('a keychain that cannot be read keeps the token for Retry', async () => {
  const phone = await launchPhone();
  jest.spyOn(phone.services.keychain, 'readSecret').mockRejectedValueOnce(new Error('The keychain is locked'));
  const relaunchedPhone = await relaunchPhone(phone);
  const failure = selectServerFailure(relaunchedPhone.store.getState());

  relaunchedPhone.store.dispatch(retryServer());
  await relaunchedPhone.waitForServer();

  expect(failure).toBe('keychainFailed');
  expect(await getStatus(relaunchedPhone, phone.getToken())).toBe(200);
});

test('a new installation does not accept the token of an earlier one', async () => {
  const phone = await launchPhone();

  const reinstalledPhone = await launchPhone({ services: createTestServices({ keychain: phone.services.keychain }) });

  expect(await getStatus(reinstalledPhone, phone.getToken())).toBe(401);
});

test('settings that were restored without the keychain get a new token', async () => {
  const phone = await launchPhone();
  phone.services.keychain.secrets.clear();

  const restoredPhone = await relaunchPhone(phone);

  expect(await getStatus(restoredPhone, restoredPhone.getToken())).toBe(200);
});
