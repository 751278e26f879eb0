import type { TestPurchaseState } from '../standIns/testReceipt';
import { sendAdminRequest } from './adminRequest';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from './emulatorSettings';

const DOCUMENTS_PATH = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

/** Sets what the emulator's stand-in verifier answers about `token`. The tier follows at the next verification. */
export async function setTestPurchaseState(token: string, state: TestPurchaseState): Promise<void> {
  const update = { name: `${DOCUMENTS_PATH}/testPurchases/${token}`, fields: { state: { stringValue: state } } };
  await sendAdminRequest(`http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/${DOCUMENTS_PATH}:commit`, {
    writes: [{ update }],
  });
}
