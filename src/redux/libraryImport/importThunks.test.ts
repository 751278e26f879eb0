import { createBookmarkHtml, createPickedFile } from '../../../tests/support/bookmarkFiles';
import { waitUntilState } from '../../../tests/support/createTestStore';
import { createAppWithLibrary, importHtml, previewHtml } from '../../../tests/support/importSteps';
import { findItemIds, getLibraryTree } from '../../../tests/support/libraryFixtures';
import { MAX_FILE_BYTE_COUNT } from '../../domain/bookmarkHtml/bookmarkFile';
import { undoLastChange } from '../library/changeThunks';
import { deleteItems } from '../library/itemThunks';
import { selectLastUndoEntry, selectLibrary, selectProfiles, selectSources } from '../library/librarySelectors';
import { deleteProfile } from '../library/profileThunks';
import { selectImportFile, selectImportPreview } from './importSelectors';
import { resetImport } from './importSlice';
import { confirmImport, pickImportFile, startImportPreview } from './importThunks';

const HTML = createBookmarkHtml(['A', 'B']);
const NEW_TARGET = { source: { newName: 'Vivaldi' }, profile: { newName: 'Laptop' } };

async function pickFile({ store, services }, pickedFile) {
  services.files.pickFile.mockResolvedValueOnce(pickedFile);
  await store.dispatch(pickImportFile());
  return selectImportFile(store.getState());
}

async function waitForPreview(store) {
  await waitUntilState(store, state => selectImportPreview(state).status !== 'pending');
  return selectImportPreview(store.getState());
}

describe('pickImportFile', () => {
  test('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();

    const file = await pickFile(createAppWithLibrary([]), { byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes });

    expect(file).toEqual({ status: 'failed', failure: 'fileTooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('fails as unreadable if reading throws', async () => {
    const readBytes = () => Promise.reject(new Error('EIO'));

    const file = await pickFile(createAppWithLibrary([]), { byteCount: 1, readBytes });

    expect(file).toEqual({ status: 'failed', failure: 'unreadable' });
  });

  test('keeps the previous file if the picker is closed', async () => {
    const app = createAppWithLibrary([]);
    const previousFile = await pickFile(app, createPickedFile(HTML));

    expect(await pickFile(app, null)).toBe(previousFile);
  });

  test('discards a file whose reading was cancelled', async () => {
    const app = createAppWithLibrary([]);
    const pickedFile = createPickedFile(HTML);
    function readBytes() {
      app.store.dispatch(resetImport());
      return pickedFile.readBytes();
    }

    expect(await pickFile(app, { ...pickedFile, readBytes })).toEqual({ status: 'none' });
  });
});

describe('preview', () => {
  test('changes nothing, even for a new source and profile', async () => {
    const app = createAppWithLibrary([]);
    const library = selectLibrary(app.store.getState());

    await previewHtml(app, HTML, { target: NEW_TARGET });

    expect(selectLibrary(app.store.getState())).toBe(library);
  });

  test('is recomputed when the library changes', async () => {
    const app = createAppWithLibrary(['A']);
    await previewHtml(app, HTML);
    app.store.dispatch(startImportPreview());

    app.store.dispatch(deleteItems(findItemIds(app.store, ['A'])));

    expect((await waitForPreview(app.store)).plan.added).toHaveLength(2);
  });

  test('fails when its profile is deleted', async () => {
    const app = createAppWithLibrary([]);
    await previewHtml(app, HTML);
    app.store.dispatch(startImportPreview());

    app.store.dispatch(deleteProfile('Work'));

    expect(await waitForPreview(app.store)).toEqual({ status: 'failed', failure: 'targetUnavailable' });
  });
});

describe('confirmImport', () => {
  test('commits the change that the preview shows', async () => {
    const app = createAppWithLibrary([]);
    const plan = await previewHtml(app, HTML);

    app.store.dispatch(confirmImport());

    expect(selectLastUndoEntry(app.store.getState()).id).toBe(plan.change.id);
  });

  test('refuses a plan for an earlier library', async () => {
    const app = createAppWithLibrary(['A']);
    await previewHtml(app, HTML);
    app.store.dispatch(deleteItems(findItemIds(app.store, ['A'])));

    expect(app.store.dispatch(confirmImport())).toEqual({ ok: false, error: 'stalePreview' });
  });

  test('refuses a second call', async () => {
    const app = createAppWithLibrary([]);
    await importHtml(app, HTML);

    expect(app.store.dispatch(confirmImport()).ok).toBe(false);
  });

  test('creates a new source and profile', async () => {
    const app = createAppWithLibrary([]);

    await importHtml(app, HTML, { target: NEW_TARGET });

    expect(selectSources(app.store.getState()).at(-1).name).toBe('Vivaldi');
    expect(getLibraryTree(app.store, 'Laptop')).toEqual(['A', 'B']);
  });

  test('puts a new source and profile in the undo entry of the import', async () => {
    const app = createAppWithLibrary([]);
    await importHtml(app, HTML, { target: NEW_TARGET });

    app.store.dispatch(undoLastChange());

    expect(selectSources(app.store.getState()).filter(source => source.isCustom)).toEqual([]);
    expect(selectProfiles(app.store.getState())).toMatchObject([{ name: 'Work' }]);
  });
});
