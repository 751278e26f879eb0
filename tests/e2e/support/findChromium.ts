import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name)));
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH contains none of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return executablePath;
}
