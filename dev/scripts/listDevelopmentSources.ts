import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'tests'];

/** Returns the absolute `sourcePaths` that a release bundle must not contain. */
export function listDevelopmentSources(sourcePaths: readonly string[], projectDirectory: string): string[] {
  return sourcePaths.filter(sourcePath => {
    const segments = path.relative(projectDirectory, sourcePath).split(path.sep);
    return DEVELOPMENT_DIRECTORIES.includes(segments[0]) || segments.includes('react-native-web');
  });
}
