/** Bundles the app as the native builds do, which needs no phone SDK. Exits with an error if a check fails. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { listDevelopmentSources } from './listDevelopmentSources';

interface BundleTarget {
  readonly platform: 'android' | 'ios';
  readonly variant: 'release' | 'debug';
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const ENTRY_FILES = { release: 'index.js', debug: 'dev/index.js' };

const HERMESC_PATH_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function printFileSize(filePath: string): void {
  console.log(`${path.relative(PROJECT_DIRECTORY, filePath)}: ${(statSync(filePath).size / 1e6).toFixed(1)} MB`);
}

/** Returns the path of the bundle. Its source map has the same path plus `.map`. */
function createBundle({ platform, variant }: BundleTarget): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.${variant}.bundle`);
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${ENTRY_FILES[variant]}`,
      `--dev=${variant === 'debug'}`,
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  printFileSize(bundlePath);
  return bundlePath;
}

function assertNoDevelopmentSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = listDevelopmentSources(sourceMap.sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`Release bundle ${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (hermescPath === undefined) {
    console.warn(`Skipped compiling ${bundlePath}: React Native ships no hermesc for host ${host}`);
    return;
  }
  const compilerDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(compilerDirectory, 'hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  printFileSize(bytecodePath);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios'] as const) {
  const bundlePath = createBundle({ platform, variant: 'release' });
  assertNoDevelopmentSources(bundlePath);
  compileBytecode(bundlePath);
}
// dev/ has no platform-specific file, so one platform covers the debug entry point.
createBundle({ platform: 'android', variant: 'debug' });
