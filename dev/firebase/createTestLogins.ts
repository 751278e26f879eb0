import { deleteApp } from 'firebase/app';
import { createFirebaseAuthService } from '../../src/services/firebase/firebaseAuthService';
import { createEmulatorClient } from './emulatorServices';
import { TEST_LOGINS } from './testLogins';

/** Creates each of `TEST_LOGINS` that the Auth emulator lacks. */
export async function createTestLogins(): Promise<void> {
  const client = createEmulatorClient({ appName: 'test-logins' });
  const authService = createFirebaseAuthService(client.auth);
  try {
    for (const { email, password } of TEST_LOGINS) {
      const result = await authService.createAccount(email, password);
      if (!result.ok && result.error !== 'emailInUse') {
        throw new Error(`createAccount failed for email ${email}: ${result.error}`);
      }
    }
  } finally {
    await deleteApp(client.app);
  }
}
