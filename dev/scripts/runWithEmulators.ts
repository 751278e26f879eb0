import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from '../firebase/startEmulators';
import { createTerminationSignal } from './terminationSignal';

/** Runs `command` while the Firebase emulators are up, and returns its exit code. No shell interprets `args`. */
async function runWithEmulators([command, ...args]: string[]): Promise<number> {
  if (command === undefined) {
    throw new Error('Usage: runWithEmulators.ts COMMAND [ARGUMENT...]');
  }
  const terminationSignal = createTerminationSignal();
  const stopEmulators = await startEmulators(terminationSignal);
  try {
    terminationSignal.throwIfAborted();
    const child = spawn(command, args, { stdio: 'inherit' });
    terminationSignal.addEventListener('abort', () => child.kill('SIGINT'));
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
  } finally {
    await stopEmulators();
  }
}

runWithEmulators(process.argv.slice(2)).then(
  exitCode => {
    process.exitCode = exitCode;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
