import { confirmImport, pickImportFile, previewImport } from '../../src/redux/libraryImport/importThunks';
import { createPickedFile } from './bookmarkFiles';
import { createTestServices } from './createTestServices';
import { createStoreWithLibrary } from './libraryFixtures';

/** Returns a store whose profile `Work` holds `tree`, and its services. */
export function createAppWithLibrary(tree) {
  const services = createTestServices();
  return { services, store: createStoreWithLibrary(tree, services) };
}

/** Returns options that add to the fixtures' profile, `Work`. */
export function createImportOptions(overrides = {}) {
  const target = { source: { id: 'chrome' }, profile: { id: 'Work' } };
  return { target, mode: 'add', includesDuplicates: false, ...overrides };
}

/** Picks `html` as the import file and returns the plan that the preview shows. */
export async function previewHtml({ store, services }, html, options = {}) {
  services.files.pickFile.mockResolvedValueOnce(createPickedFile(html));
  await store.dispatch(pickImportFile());
  await store.dispatch(previewImport(createImportOptions(options)));
  return store.getState().libraryImport.preview.plan;
}

/** Previews and confirms the import of `html`. Returns the plan. */
export async function importHtml(app, html, options = {}) {
  const plan = await previewHtml(app, html, options);
  app.store.dispatch(confirmImport());
  return plan;
}
