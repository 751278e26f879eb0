import { spawnSync } from 'node:child_process';

function runInspectImport(path) {
  return spawnSync('npm', ['run', '-s', 'inspect-import', '--', path], { encoding: 'utf8' });
}

test('prints the plan of a bookmark file as JSON', () => {
  const { status, stdout } = runInspectImport('dev/preview/samples/bookmarks.html');

  const { items, ...counts } = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(counts).toEqual({ added: 23, duplicates: 1, skipped: 1 });
  expect(items[2]).toEqual({
    url: 'https://palette.example.org/contrast',
    title: 'Color contrast in practice',
    folderPath: ['Bookmarks bar', 'Design systems'],
    addedAt: 1_738_162_635_000,
    status: 'added',
  });
});

test("prints the user's message to standard error and exits 1 for another file", () => {
  const result = runInspectImport('dev/preview/index.html');

  expect(result).toMatchObject({ status: 1, stdout: '' });
  expect(result.stderr).toContain('File not recognized. This looks like an ordinary web page.');
});
