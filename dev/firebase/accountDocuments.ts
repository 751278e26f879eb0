import { sendAdminRequest } from './adminRequest';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from './emulatorSettings';

export const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

interface AccountDocument {
  readonly name: string;
  readonly fields?: { readonly sequence?: { readonly integerValue: string } };
}

/** Lists the documents at every depth below `users/{uid}`, including those whose parent document does not exist. */
async function listAccountDocuments(uid: string): Promise<AccountDocument[]> {
  const rows: { document?: AccountDocument }[] = await sendAdminRequest(`${DOCUMENTS_URL}/users/${uid}:runQuery`, {
    structuredQuery: { from: [{ allDescendants: true }], select: { fields: [{ fieldPath: 'sequence' }] } },
  });
  return rows.flatMap(row => row.document ?? []);
}

export async function countAccountDocuments(uid: string): Promise<number> {
  return (await listAccountDocuments(uid)).length;
}

/**
 * Counts the writes that the emulator has committed for `uid`. Each write of the head increments its `sequence`, and
 * the rules let every other document be written only once.
 */
export async function countAccountWrites(uid: string): Promise<number> {
  return (await listAccountDocuments(uid))
    .map(({ name, fields }) => (name.endsWith('/heads/library') ? Number(fields?.sequence?.integerValue) : 1))
    .reduce((sum, writeCount) => sum + writeCount, 0);
}
