import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { FUNCTIONS_REGION } from '../../src/services/firebase/firebaseClient';
import { startModelEndpoint } from '../ai/modelEndpoint';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FUNCTIONS_PORT } from './emulatorSettings';
import { watchFunctionsBundle } from './functionsBundle';

export const EMULATOR_LOG_PATH = 'emulators-debug.log';

const POLL_INTERVAL_MS = 250;
const PROBE_TIMEOUT_MS = 10_000;
/** The first start also downloads the Firestore emulator. */
const START_TIMEOUT_MS = 300_000;
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = 60;
const FUNCTIONS_ORIGIN = `http://${EMULATOR_HOST}:${FUNCTIONS_PORT}`;
const CALLABLE_FUNCTION_NAMES = ['generateText', 'verifyEntitlement', 'verifyReceipt'];

/**
 * Starts the Auth, Firestore and Functions emulators and the stand-in model endpoint, and returns the function that
 * stops them. Emulators that are already running are reused and left running. Rejects with a message for the developer
 * if they cannot start.
 */
export async function startEmulators(abortSignal: AbortSignal): Promise<() => Promise<void>> {
  if (await areEmulatorsReady()) {
    return async () => {};
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('The Firebase emulators need Java, and `java` is not on the PATH.');
  }

  const stopModelEndpoint = await startModelEndpoint();
  const stopBundling = await watchFunctionsBundle();
  const cli = spawnFirebaseCli();

  async function stopEmulators(): Promise<void> {
    if (isRunning(cli)) {
      cli.kill('SIGINT');
      await once(cli, 'exit');
    }
    await stopBundling();
    stopModelEndpoint();
  }

  try {
    await waitUntilReady(cli, abortSignal);
    await warmUpFunctions(abortSignal);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}

function spawnFirebaseCli(): ChildProcess {
  const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--config=firebase.emulators.json',
      `--project=${EMULATOR_PROJECT_ID}`,
      '--only=auth,firestore,functions',
    ],
    {
      // A second SIGINT makes the CLI exit without stopping Java, so the terminal's Ctrl-C must not reach it.
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        // Keeps Google's client libraries from probing for a cloud metadata server.
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS),
      },
    },
  );
  closeSync(logDescriptor);
  return cli;
}

async function waitUntilReady(cli: ChildProcess, abortSignal: AbortSignal): Promise<void> {
  try {
    await once(cli, 'spawn');
  } catch (cause) {
    throw new Error('The Firebase emulators need the Firebase CLI, and `firebase` is not on the PATH.', { cause });
  }
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await areEmulatorsReady())) {
    if (!isRunning(cli) || Date.now() > deadline) {
      throw new Error(`The Firebase emulators did not start:\n${readFileSync(EMULATOR_LOG_PATH, 'utf8')}`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, { signal: abortSignal });
  }
}

/** The emulator starts a function's process at its first request, which on a slow machine outlasts the app's timeout. */
async function warmUpFunctions(signal: AbortSignal): Promise<void> {
  const baseUrl = `${FUNCTIONS_ORIGIN}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
  await Promise.all(CALLABLE_FUNCTION_NAMES.map(name => fetch(`${baseUrl}/${name}`, { method: 'OPTIONS', signal })));
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** The CLI loads the functions last, so a trigger that names this project means that every emulator is ready. */
async function areEmulatorsReady(): Promise<boolean> {
  try {
    const response = await fetch(`${FUNCTIONS_ORIGIN}/backends`, {
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    });
    return (await response.text()).includes(`projects/${EMULATOR_PROJECT_ID}`);
  } catch {
    return false;
  }
}
