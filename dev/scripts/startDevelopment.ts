import { concurrently } from 'concurrently';
import { createTestLogins } from '../firebase/createTestLogins';
import { EMULATOR_LOG_PATH, startEmulators } from '../firebase/startEmulators';
import { TEST_LOGINS } from '../firebase/testLogins';
import { createTerminationSignal } from './terminationSignal';

const START_MESSAGE = `
Starting Peekmark. Ctrl-C stops everything.
  In a browser   http://127.0.0.1:5173
  On a phone     "npm run android" or "npm run ios", in another terminal
`;

const EMULATORS_READY_MESSAGE = `
Accounts and sync are ready, on the Firebase emulators.
  Test logins    ${TEST_LOGINS.map(({ email, password }) => `${email} / ${password}`).join(', ')}
  Emulator log   ${EMULATOR_LOG_PATH} (password reset links appear there)
`;

/** Runs Metro and the preview until one of them fails or a signal ends them. Returns the exit code. */
function runAppServers(terminationSignal: AbortSignal): Promise<number> {
  const { result } = concurrently(
    [
      { name: 'metro', command: 'npm run --silent start' },
      { name: 'preview', command: 'npm run --silent preview' },
    ],
    { killOthersOn: ['failure'], prefixColors: ['auto'] },
  );
  return result.then(
    () => 0,
    () => (terminationSignal.aborted ? 0 : 1),
  );
}

/** Runs the emulators until `appServersExit` settles. A failure is only printed, since the app works without them. */
async function runEmulators(appServersExit: Promise<unknown>): Promise<void> {
  const startup = new AbortController();
  appServersExit.then(() => startup.abort());
  try {
    const stopEmulators = await startEmulators(startup.signal);
    try {
      await createTestLogins();
      console.log(EMULATORS_READY_MESSAGE);
      await appServersExit;
    } finally {
      await stopEmulators();
    }
  } catch (error) {
    if (!startup.signal.aborted) {
      const reason = error instanceof Error ? error.message : error;
      console.warn(`\n${reason}\nPeekmark runs without accounts and sync. Everything else works.\n`);
    }
  }
}

async function startDevelopment(): Promise<void> {
  console.log(START_MESSAGE);
  const appServersExit = runAppServers(createTerminationSignal());
  await runEmulators(appServersExit);
  process.exitCode = await appServersExit;
}

startDevelopment();
