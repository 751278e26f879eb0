import { listDevelopmentSources } from './listDevelopmentSources';

const PROJECT_DIRECTORY = '/home/dev/peekmark';

test.each(['dev/standIns/memoryStorage.ts', 'tests/support/fixtures.ts', 'node_modules/react-native-web/index.js'])(
  '%s is a development source',
  relativePath => {
    const sourcePaths = [`${PROJECT_DIRECTORY}/${relativePath}`];

    expect(listDevelopmentSources(sourcePaths, PROJECT_DIRECTORY)).toEqual(sourcePaths);
  },
);

test.each(['index.js', 'src/services/device/storage.ts', 'node_modules/example/dev/index.js'])(
  '%s is a release source',
  relativePath => {
    expect(listDevelopmentSources([`${PROJECT_DIRECTORY}/${relativePath}`], PROJECT_DIRECTORY)).toEqual([]);
  },
);
