import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore, launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { createArchive, createExtensionPackage } from '../../../tests/support/extensionArchives';
import { MAX_ARCHIVE_BYTE_COUNT, MAX_EXTENSION_COUNT } from '../../domain/extensions/extension';
import { extensionInstalled, selectExtensionScript } from './extensionsSlice';
import { pickExtension } from './extensionThunks';

function createStoreWithFile(file) {
  return createTestStore(createTestServices({ files: { pickFile: async () => ({ byteCount: 1, ...file }) } }));
}

test('an oversized archive is refused before it is read', async () => {
  const readBytes = jest.fn();
  const store = createStoreWithFile({ byteCount: MAX_ARCHIVE_BYTE_COUNT + 1, readBytes });

  const result = await store.dispatch(pickExtension());

  expect(result.error).toEqual({ reason: 'archiveTooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a failed read is a failure that the screen can explain', async () => {
  const store = createStoreWithFile({ readBytes: () => Promise.reject(new Error('The provider is offline')) });

  expect((await store.dispatch(pickExtension())).error).toEqual({ reason: 'unreadable' });
});

test.each([
  ['a new extension is refused', 'Another', 'tooManyExtensions'],
  ['an update is accepted', 'Extension 0', undefined],
])('at the count limit, %s', async (_name, name, expectedReason) => {
  const store = createStoreWithFile({ readBytes: async () => createArchive({ manifest: { name } }) });
  for (let index = 0; index < MAX_EXTENSION_COUNT; index++) {
    store.dispatch(extensionInstalled(createExtensionPackage({ manifest: { name: `Extension ${index}` } })));
  }

  expect((await store.dispatch(pickExtension())).error?.reason).toBe(expectedReason);
});

test('an installed extension survives a restart', async () => {
  const services = createTestServices();
  const store = await launchTestStore(services);
  store.dispatch(extensionInstalled(createExtensionPackage()));
  await waitUntilSaved(store);

  const restartedStore = await launchTestStore(services);

  expect(selectExtensionScript(restartedStore.getState())).toContain('window.hasRun = true');
});
