import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import functionsManifest from '../../functions/package.json';
import { EMULATOR_SECRETS, EMULATOR_VARIABLES } from '../functions/emulatorEnvironment';
import { FUNCTIONS_BUNDLE_DIRECTORY } from './emulatorSettings';

/**
 * Bundles dev/functions for the emulator, now and after each source change. Returns the function that stops watching.
 * The bundle lies inside functions/ so that it resolves that workspace's dependencies.
 */
export async function watchFunctionsBundle(): Promise<() => Promise<void>> {
  const manifest = { main: 'index.js', dependencies: functionsManifest.dependencies };
  await mkdir(FUNCTIONS_BUNDLE_DIRECTORY, { recursive: true });
  await writeFile(path.join(FUNCTIONS_BUNDLE_DIRECTORY, 'package.json'), JSON.stringify(manifest));
  await writeEnvironmentFile('.env.local', EMULATOR_VARIABLES);
  await writeEnvironmentFile('.secret.local', EMULATOR_SECRETS);

  const bundler = await context({
    entryPoints: ['dev/functions/index.ts'],
    outdir: FUNCTIONS_BUNDLE_DIRECTORY,
    bundle: true,
    packages: 'external',
    platform: 'node',
  });
  try {
    await bundler.rebuild();
    await bundler.watch();
  } catch (error) {
    await bundler.dispose();
    throw error;
  }
  return () => bundler.dispose();
}

function writeEnvironmentFile(fileName: string, variables: Record<string, string>): Promise<void> {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  return writeFile(path.join(FUNCTIONS_BUNDLE_DIRECTORY, fileName), lines.join(''));
}
