import fc from 'fast-check';
import { createImportOptions } from '../../../tests/support/importSteps';
import { createBookmarkRecord, createFolderRecord, createLibrary } from '../../../tests/support/libraryFixtures';
import { createPlanContext } from '../library/change';
import { getContentLocation } from '../library/folderTree';
import { getRootLocation } from '../library/profiles';
import { isBookmark, partitionItems } from '../library/records';
import { cleanTitle } from '../library/titles';
import { listChildren } from '../library/tree';
import { planImport } from '../libraryImport/planImport';
import { runTask } from '../task';
import { createProfileOutline } from './exportOutline';
import { parseBookmarkFile } from './parseBookmarkFile';
import { serializeBookmarkFile } from './serializeBookmarkFile';

const markup = fc.constantFrom('<', '>', '"', "'", '&', '&amp;', '&reg', '</A>', '</DL>', '<!--', '<script>', '\n');
const text = fc.string({ unit: fc.oneof(markup, fc.string({ unit: 'binary', maxLength: 2 }), fc.string()) });
const title = fc.oneof(fc.constant('Repeated'), text.map(cleanTitle));
const url = fc.oneof(fc.constant('repeated'), text).map(path => `https://example.com/${path}`.trim());
// The format stores whole seconds.
const addedAt = fc.integer({ min: 1 }).map(seconds => seconds * 1000);

const { tree } = fc.letrec(getArbitrary => ({
  tree: fc.array(getArbitrary('node'), { maxLength: 5 }),
  node: fc.oneof(
    { maxDepth: 4 },
    fc.record({ title, addedAt, url }),
    fc.record({ title, addedAt, children: getArbitrary('tree') }),
  ),
}));

function createItems(nodes, parentId = null) {
  return nodes.flatMap(({ children, ...fields }, order) => {
    const id = `${parentId}/${order}`;
    return children
      ? [createFolderRecord(id, { ...fields, order, parentId }), ...createItems(children, id)]
      : createBookmarkRecord(id, { ...fields, order, folderId: parentId });
  });
}

function listNodes(library, location = getRootLocation('Work')) {
  return listChildren(library, location).map(item => ({
    title: item.title,
    addedAt: item.addedAt,
    ...(isBookmark(item) ? { url: item.url } : { children: listNodes(library, getContentLocation(item)) }),
  }));
}

function importIntoEmptyProfile(html) {
  const file = runTask(parseBookmarkFile(new Uint8Array(Buffer.from(html)))).value;
  const options = createImportOptions({ includesDuplicates: true });
  const plan = runTask(planImport(createLibrary({}), file, options, createPlanContext('import', 0))).value;
  const { folders, bookmarks } = plan.change.records;
  return createLibrary({ folders, bookmarks });
}

test('export then import, duplicates included, returns the same tree', () => {
  const property = fc.property(tree, nodes => {
    const library = createLibrary(partitionItems(createItems(nodes)));

    const html = runTask(serializeBookmarkFile(createProfileOutline(library, 'Work')));

    expect(listNodes(importIntoEmptyProfile(html))).toEqual(nodes);
  });

  fc.assert(property, { seed: 20270108, numRuns: 200 });
});

test('an export of several chunks keeps every bookmark in order', () => {
  const nodes = Array.from({ length: 500 }, (_, index) => ({
    title: `${index}`,
    addedAt: 1000,
    url: 'https://a.example',
  }));
  const library = createLibrary(partitionItems(createItems(nodes)));

  const html = runTask(serializeBookmarkFile(createProfileOutline(library, 'Work')));

  expect(listNodes(importIntoEmptyProfile(html))).toEqual(nodes);
});
