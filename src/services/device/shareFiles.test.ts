import Share from 'react-native-share';
import { contentsByPath } from '../../../tests/support/mockFileSystem';
import { shareFiles } from './shareFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../tests/support/mockFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const FILE = { name: 'bookmarks.html', text: 'Café مكتبة 📚' };

test('writes the text as UTF-8 into the cache directory', async () => {
  await shareFiles([FILE], 'text/html');

  expect(contentsByPath.get('/cache/bookmarks.html').toString('utf8')).toBe(FILE.text);
});

test('shares a percent-encoded file URL', async () => {
  await shareFiles([{ ...FILE, name: 'Café #1.html' }], 'text/html');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Caf%C3%A9%20%231.html',
    type: 'text/html',
    failOnCancel: false,
  });
});

test('shares several files in one sheet', async () => {
  await shareFiles([FILE, { ...FILE, name: 'more.html' }], 'text/html');

  expect(Share.open.mock.lastCall[0].urls).toEqual(['file:///cache/bookmarks.html', 'file:///cache/more.html']);
});

test('replaces path separators in the file name', async () => {
  await shareFiles([{ ...FILE, name: 'Work/Home: 1.html' }], 'text/html');

  expect(contentsByPath.has('/cache/Work-Home- 1.html')).toBe(true);
});

test.each([true, false])('resolves to the success value %s of the share sheet', async success => {
  Share.open.mockResolvedValueOnce({ success });

  expect(await shareFiles([FILE], 'text/html')).toBe(success);
});
