import { createAppWithLibrary, importHtml } from '../../../tests/support/importSteps';
import { createFolderChain, findItemIds, getLibraryTree, seedProfile } from '../../../tests/support/libraryFixtures';
import { MAX_FOLDER_DEPTH } from '../../domain/library/limits';
import { deleteItems } from '../library/itemThunks';
import { exportBookmarks } from './exportThunks';

function runExport({ store }, { profileId = undefined, isCancelled = false } = {}) {
  const observer = { onProgress: jest.fn(), isCancelled: () => isCancelled };
  return store.dispatch(exportBookmarks({ profileId, getProfileName: id => id }, observer));
}

function getSharedText({ services }) {
  return services.files.shareFiles.mock.lastCall[0][0].text;
}

async function readSharedTree(app) {
  const otherApp = createAppWithLibrary([]);
  await importHtml(otherApp, getSharedText(app));
  return getLibraryTree(otherApp.store);
}

test('exports only the live items of one profile', async () => {
  const app = createAppWithLibrary([{ News: ['A', 'Deleted'] }]);
  seedProfile(app.store, ['B'], 'Home');
  app.store.dispatch(deleteItems(findItemIds(app.store, ['Deleted'])));

  await runExport(app, { profileId: 'Work' });

  expect(await readSharedTree(app)).toEqual([{ News: ['A'] }]);
});

test('exports all profiles in a folder for each source and profile', async () => {
  const app = createAppWithLibrary(['A']);
  seedProfile(app.store, ['B'], 'Home', 'safari');

  await runExport(app);

  expect(await readSharedTree(app)).toEqual([{ Chrome: [{ Work: ['A'] }] }, { Safari: [{ Home: ['B'] }] }]);
});

test('keeps an export of all profiles within the depth limit', async () => {
  const app = createAppWithLibrary(createFolderChain(MAX_FOLDER_DEPTH));

  await runExport(app);

  expect(await readSharedTree(app)).toEqual([
    { Chrome: [{ Work: [] }] },
    { 'Chrome / Work / Level 1': createFolderChain(MAX_FOLDER_DEPTH, 2) },
  ]);
});

test('keeps a profile that is over the depth limit importable', async () => {
  const app = createAppWithLibrary([...createFolderChain(MAX_FOLDER_DEPTH + 1), 'A']);

  await runExport(app, { profileId: 'Work' });

  expect(await readSharedTree(app)).toContain('A');
});

test('escapes titles and URLs', async () => {
  const app = createAppWithLibrary([{ '</H3>': [["<b>Q&A's", 'https://a.example/?a="><b>&c']] }]);

  await runExport(app);

  expect(getSharedText(app)).toContain('>&lt;/H3&gt;</H3>');
  expect(getSharedText(app)).toContain('HREF="https://a.example/?a=&quot;&gt;&lt;b&gt;&amp;c"');
  expect(getSharedText(app)).toContain('>&lt;b&gt;Q&amp;A&#39;s</A>');
});

test('shares nothing after a cancellation', async () => {
  const app = createAppWithLibrary(['A']);

  expect(await runExport(app, { isCancelled: true })).toEqual({ ok: false, error: 'cancelled' });
  expect(app.services.files.shareFiles).not.toHaveBeenCalled();
});

test('reports a failed write', async () => {
  const app = createAppWithLibrary(['A']);
  const error = new Error('ENOSPC');
  app.services.files.shareFiles.mockRejectedValue(error);

  expect(await runExport(app)).toEqual({ ok: false, error: 'failed' });
  expect(app.services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
