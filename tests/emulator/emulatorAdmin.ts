import { DOCUMENTS_URL } from '../../dev/firebase/accountDocuments';
import { sendAdminRequest } from '../../dev/firebase/adminRequest';
import { AUTH_PORT, EMULATOR_HOST, EMULATOR_PROJECT_ID } from '../../dev/firebase/emulatorSettings';

const AUTH_ORIGIN = `http://${EMULATOR_HOST}:${AUTH_PORT}`;

export async function disableAccount(uid: string) {
  const url = `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:update`;
  await sendAdminRequest(url, { localId: uid, disableUser: true });
}

export async function findPasswordResetCode(email: string) {
  const { oobCodes } = await sendAdminRequest(`${AUTH_ORIGIN}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`);
  return oobCodes.find(code => code.email === email && code.requestType === 'PASSWORD_RESET')?.oobCode;
}

export async function deleteLogEntry(uid: string, changeId: string) {
  await sendAdminRequest(`${DOCUMENTS_URL}/users/${uid}/library/${changeId}`, undefined, 'DELETE');
}
