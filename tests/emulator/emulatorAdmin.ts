import { AUTH_PORT, EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from '../../dev/firebase/emulatorSettings';

const AUTH_ORIGIN = `http://${EMULATOR_HOST}:${AUTH_PORT}`;
const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

/** The emulators' documented token for administrator requests. */
const ADMIN_HEADERS = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };

async function sendAdminRequest(url: string, body?: object) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: ADMIN_HEADERS,
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export async function disableAccount(uid: string) {
  const url = `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:update`;
  await sendAdminRequest(url, { localId: uid, disableUser: true });
}

export async function findPasswordResetCode(email: string) {
  const { oobCodes } = await sendAdminRequest(`${AUTH_ORIGIN}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`);
  return oobCodes.find(code => code.email === email && code.requestType === 'PASSWORD_RESET')?.oobCode;
}

/** Counts the documents at every depth below `users/{uid}`, including those whose parent document does not exist. */
export async function countAccountDocuments(uid: string) {
  const rows = await sendAdminRequest(`${DOCUMENTS_URL}/users/${uid}:runQuery`, {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return rows.filter(row => row.document).length;
}
