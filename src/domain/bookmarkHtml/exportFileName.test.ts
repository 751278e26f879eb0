import { createExportFileName } from './exportFileName';

test.each([
  [undefined, 'peekmark-bookmarks-2027-01-08.html'],
  ['Work', 'peekmark-work-2027-01-08.html'],
  ['../Été 100%', 'peekmark-ete-100-2027-01-08.html'],
  ['شخصي', 'peekmark-bookmarks-2027-01-08.html'],
])('names the export of profile %j %s', (profileName, expectedName) => {
  expect(createExportFileName(profileName, new Date(2027, 0, 8).getTime())).toBe(expectedName);
});

test('numbers the parts of a split export', () => {
  expect(createExportFileName('Work', new Date(2027, 0, 8).getTime(), 0, 2)).toBe(
    'peekmark-work-2027-01-08-part-1-of-2.html',
  );
});
