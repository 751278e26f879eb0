import { generateBookmarkFile } from '../../../dev/benchmark/generateBookmarkFile';
import { createBookmarkHtml, wrapBookmarkMarkup } from '../../../tests/support/bookmarkFiles';
import { createAppWithLibrary, importHtml, previewHtml } from '../../../tests/support/importSteps';
import { findItemByTitle, getLibraryTree, seedProfile } from '../../../tests/support/libraryFixtures';
import { MAX_URL_LENGTH } from '../../domain/library/limits';
import { parseRecordSet } from '../../domain/library/recordParsing';
import { findRecord } from '../../domain/library/recordTable';
import { hasItemChanges } from '../../domain/libraryImport/importPlan';
import { undoLastChange } from '../library/changeThunks';
import { selectLibrary } from '../library/librarySelectors';

const REPLACE = { mode: 'replace' };

describe('Add', () => {
  test('appends after the existing items, in file order', async () => {
    const app = createAppWithLibrary(['Old']);

    await importHtml(app, createBookmarkHtml(['B', { Empty: [] }, 'A']));

    expect(getLibraryTree(app.store)).toEqual(['Old', 'B', { Empty: [] }, 'A']);
  });

  test('finds duplicates in the profile and earlier in the file by normalized URL', async () => {
    const app = createAppWithLibrary([{ News: [['Old', 'https://old.example/a']] }]);
    const html = createBookmarkHtml([
      ['Old again', 'HTTPS://OLD.example:443/a/'],
      ['New', 'https://new.example'],
      ['New again', 'https://new.example/'],
    ]);

    const plan = await previewHtml(app, html);

    expect(plan.links).toMatchObject([
      { status: 'duplicate', duplicateOrigin: 'profile' },
      { status: 'added' },
      { status: 'duplicate', duplicateOrigin: 'file' },
    ]);
  });

  test('does not count a URL in another profile as a duplicate', async () => {
    const app = createAppWithLibrary([]);
    seedProfile(app.store, ['A'], 'Home');

    await importHtml(app, createBookmarkHtml(['A']));

    expect(getLibraryTree(app.store, 'Work')).toEqual(['A']);
  });

  test('imports duplicates on request', async () => {
    const app = createAppWithLibrary(['A']);

    await importHtml(app, createBookmarkHtml(['A', 'B', 'B']), { includesDuplicates: true });

    expect(getLibraryTree(app.store)).toEqual(['A', 'A', 'B', 'B']);
  });

  test('merges a folder only into one at the same whole path', async () => {
    const app = createAppWithLibrary([{ News: [{ Local: ['A'] }] }]);

    await importHtml(app, createBookmarkHtml([{ News: [{ Local: ['B'] }] }, { Local: ['C'] }]));

    expect(getLibraryTree(app.store)).toEqual([{ News: [{ Local: ['A', 'B'] }] }, { Local: ['C'] }]);
  });

  test('keeps same-named folders of one file apart', async () => {
    const app = createAppWithLibrary([{ News: ['A'] }]);

    await importHtml(app, createBookmarkHtml([{ News: ['B'] }, { News: ['C'] }]));

    expect(getLibraryTree(app.store)).toEqual([{ News: ['A', 'B'] }, { News: ['C'] }]);
  });

  test('adds nothing on a second import of a file', async () => {
    const app = createAppWithLibrary([]);
    const html = createBookmarkHtml([{ News: ['A'] }, { News: [{ Empty: [] }, 'A', 'B'] }]);
    await importHtml(app, html);

    const plan = await previewHtml(app, html);

    expect(hasItemChanges(plan)).toBe(false);
  });
});

describe('Replace', () => {
  test('removes every existing bookmark and lists first those that are not in the file', async () => {
    const app = createAppWithLibrary(['Kept', { News: ['Lost'] }]);

    const plan = await previewHtml(app, createBookmarkHtml(['Kept']), REPLACE);

    expect(plan.removed).toMatchObject([
      { bookmark: { title: 'Lost' }, isInFile: false },
      { bookmark: { title: 'Kept' }, isInFile: true },
    ]);
    expect(plan.notInFileCount).toBe(1);
  });

  test('counts only repeats within the file as duplicates', async () => {
    const plan = await previewHtml(createAppWithLibrary(['A']), createBookmarkHtml(['A', 'A']), REPLACE);

    expect(plan.links.map(link => link.status)).toEqual(['added', 'duplicate']);
  });

  test('replaces the content of the target profile only', async () => {
    const app = createAppWithLibrary([{ News: ['A'] }, 'B']);
    seedProfile(app.store, ['B'], 'Home');

    await importHtml(app, createBookmarkHtml(['C', { News: ['D'] }]), REPLACE);

    expect(getLibraryTree(app.store, 'Work')).toEqual(['C', { News: ['D'] }]);
    expect(getLibraryTree(app.store, 'Home')).toEqual(['B']);
  });

  test('keeps a removed bookmark as a soft-deleted record', async () => {
    const app = createAppWithLibrary(['A']);
    const { id } = findItemByTitle(app.store, 'A');

    await importHtml(app, createBookmarkHtml(['B']), REPLACE);

    expect(findRecord(selectLibrary(app.store.getState()).bookmarks, id)).toMatchObject({ title: 'A', deleted: true });
  });

  test('is reverted by one undo', async () => {
    const app = createAppWithLibrary([{ News: ['A'] }, 'B']);
    await importHtml(app, createBookmarkHtml([{ Travel: ['C'] }]), REPLACE);

    app.store.dispatch(undoLastChange());

    expect(getLibraryTree(app.store)).toEqual([{ News: ['A'] }, 'B']);
  });
});

describe('links', () => {
  test.each([
    // eslint-disable-next-line no-script-url
    ['a bookmarklet', 'unsupportedScheme', 'javascript:void(0)'],
    ['a Firefox query', 'unsupportedScheme', 'place:sort=8'],
    ['a relative URL', 'invalidUrl', '/docs'],
    ['an invalid host', 'invalidUrl', 'https://two words/'],
    ['an empty URL', 'emptyUrl', ''],
    ['a URL over the length limit', 'urlTooLong', 'https://a.example/'.padEnd(MAX_URL_LENGTH + 1, 'a')],
  ])('skips %s with the reason %s', async (_name, expectedReason, url) => {
    const plan = await previewHtml(createAppWithLibrary([]), createBookmarkHtml([['A', url]]));

    expect(plan).toMatchObject({ added: [], skipped: [{ skipReason: expectedReason }] });
  });

  test.each([
    ['is not normalized', 'HTTP://Bücher.example:80/a b/'],
    ['is at the length limit', 'https://a.example/'.padEnd(MAX_URL_LENGTH, 'a')],
  ])('stores a URL that %s as it is written', async (_name, url) => {
    const app = createAppWithLibrary([]);

    await importHtml(app, createBookmarkHtml([['A', url]]));

    expect(findItemByTitle(app.store, 'A').url).toBe(url);
  });

  test('gives a link with an unreadable date the time of the import', async () => {
    const app = createAppWithLibrary([]);

    await importHtml(app, wrapBookmarkMarkup('<DT><A HREF="https://a.example/" ADD_DATE="soon">A</A>'));

    const bookmark = findItemByTitle(app.store, 'A');
    expect(bookmark.addedAt).toBe(bookmark.updatedAt);
  });

  test('plans valid records that match the counts of a generated export', async () => {
    const file = generateBookmarkFile({ linkCount: 1_000, seed: 1, hasIcons: true });

    const plan = await previewHtml(createAppWithLibrary([]), file.html);

    const { bookmarks, folders } = parseRecordSet(plan.change.records).records;
    expect(bookmarks).toHaveLength(file.uniqueUrlCount);
    expect(folders).toHaveLength(file.folderCount);
    expect(plan.duplicates).toHaveLength(file.duplicateCount);
    expect(plan.skipped).toHaveLength(file.bookmarkletCount);
  });
});
