import { countAccountDocuments } from '../../dev/firebase/accountDocuments';
import { waitUntil } from '../support/waitUntil';
import { createRecordSet } from './recordFixtures';
import { createClientWithAccount, createSignedInClient, PASSWORD, readAccount } from './testClients';

const RECORDS = createRecordSet();

/** Writes four documents: the head, a change, its part, and a part of a change that was never published. */
async function createClientWithData() {
  const client = await createClientWithAccount();
  await client.libraryTransport.uploadPart(client.uid, 'published', 0, RECORDS);
  await client.libraryTransport.publishChange(client.uid, 'published', 1, RECORDS);
  await client.libraryTransport.uploadPart(client.uid, 'unpublished', 0, RECORDS);
  return client;
}

async function deleteAccountAndWaitForErasure(client) {
  await client.auth.deleteAccount(PASSWORD);
  await waitUntil(async () => (await countAccountDocuments(client.uid)) === 0);
}

test('deleting an account erases all of its documents', async () => {
  const client = await createClientWithData();
  expect(await countAccountDocuments(client.uid)).toBe(4);

  await deleteAccountAndWaitForErasure(client);

  expect(await countAccountDocuments(client.uid)).toBe(0);
});

test('deleting an account keeps the documents of other accounts', async () => {
  const client = await createClientWithData();
  const otherClient = await createClientWithData();

  await deleteAccountAndWaitForErasure(client);

  expect(await countAccountDocuments(otherClient.uid)).toBe(4);
});

test.each(['uploadPart', 'publishChange'])(
  '%s from a second phone with a valid ID token signs it out and stores nothing',
  async methodName => {
    const client = await createClientWithData();
    const secondClient = await createSignedInClient(client.email);
    await deleteAccountAndWaitForErasure(client);

    const write = secondClient.libraryTransport[methodName](client.uid, 'late', 0, RECORDS);

    await expect(write).rejects.toThrow('has ended');
    expect(await readAccount(secondClient)).toBeNull();
    expect(await countAccountDocuments(client.uid)).toBe(0);
  },
);
