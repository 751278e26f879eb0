import { createBookmarkHtml, wrapBookmarkMarkup } from '../../../tests/support/bookmarkFiles';
import { MAX_FOLDER_DEPTH, MAX_TITLE_LENGTH } from '../library/limits';
import { runTask } from '../task';
import { getEntryPath, MAX_FILE_BYTE_COUNT, MAX_FOLDER_COUNT, MAX_LINK_COUNT } from './bookmarkFile';
import { parseBookmarkFile } from './parseBookmarkFile';

const LINK_A = '<DT><A HREF="https://a.example/">A</A>';
const LINK_B = '<DT><A HREF="https://b.example/">B</A>';

/** `content` is text, which is encoded as UTF-8, or bytes. */
function parseContent(content) {
  return runTask(parseBookmarkFile(new Uint8Array(Buffer.from(content))));
}

function parseMarkup(markup) {
  return parseContent(wrapBookmarkMarkup(markup)).value;
}

/** Returns "Folder/" for each folder and "Folder/Title" for each link. */
function listPaths({ entries }) {
  return entries.map(entry => [...getEntryPath(entry), entry.title].join('/') + (entry.kind === 'folder' ? '/' : ''));
}

describe('structure', () => {
  test('keeps the order, the nesting and empty folders', () => {
    const file = parseContent(createBookmarkHtml(['A', { News: [{ Empty: [] }, 'B'] }, 'C'])).value;

    expect(listPaths(file)).toEqual(['A', 'News/', 'News/Empty/', 'News/B', 'C']);
    expect(file).toMatchObject({ linkCount: 3, folderCount: 2 });
  });

  test.each([
    ['no doctype', `<DL><DT><H3>News</H3><DL>${LINK_A}</DL>${LINK_B}</DL>`],
    ['no outer list, as Safari writes', `<HTML><DT><H3 FOLDED>News</H3><DL><p>${LINK_A}</DL><p>${LINK_B}</HTML>`],
    ['closed DT tags', `<DL><DT><H3>News</H3></DT><DL>${LINK_A}</DT></DL>${LINK_B}</DT></DL>`],
    ['unclosed A and H3 tags', '<DL><DT><H3>News<DL><DT><A HREF=http://a>A</DL><DT><A HREF=http://b>B</DL>'],
    ['a folder note', `<DL><DT><H3>News</H3><DD>Daily<DL>${LINK_A}</DL>${LINK_B}</DL>`],
    ['a separator', `<DL><DT><H3>News</H3><DL>${LINK_A}</DL><HR>${LINK_B}</DL>`],
  ])('reads a file with %s', (_name, html) => {
    expect(listPaths(parseContent(html).value)).toEqual(['News/', 'News/A', 'B']);
  });

  test("reads the unordered list of Pocket's export", () => {
    const html = '<!DOCTYPE html><body><ul><li><a href="https://a.example/" time_added="1700000000">A</a></li></ul>';

    expect(parseContent(html).value.entries).toMatchObject([{ title: 'A', addedAt: 1_700_000_000_000 }]);
  });

  test("reads the headings of Instapaper's export as folders", () => {
    const html = `<!DOCTYPE html><title>Instapaper: Export</title>
      <h1>Unread</h1><ol><li><a href="https://a.example/">A</a></ol>
      <h1>Archive</h1><ol><li><a href="https://b.example/">B</a></ol>`;

    expect(listPaths(parseContent(html).value)).toEqual(['Unread/', 'Unread/A', 'Archive/', 'Archive/B']);
  });

  test.each([
    ['an unclosed TITLE tag', '<TITLE>Bookmarks'],
    ['a script that contains tags', '<TITLE>Bookmarks</TITLE><script>// Folds each <h3> element</script>'],
  ])('reads the list that follows %s', (_name, head) => {
    const html = `<!DOCTYPE NETSCAPE-Bookmark-file-1>${head}<DL>${LINK_A}</DL>`;

    expect(listPaths(parseContent(html).value)).toEqual(['A']);
  });

  test.each([
    ['a link inside a note', '<DD>See <a href="https://note.example/">this</a>'],
    ['a link inside a comment', '<!-- <DT><A HREF="https://comment.example/">Old</A> -->'],
    ["Vivaldi's separator link", '<DT><A HREF="http://bookmark.placeholder.url/">---</A>'],
    ['an unclosed script tag in a note', '<DD>Explains the <script> tag'],
  ])('ignores %s', (_name, markup) => {
    expect(listPaths(parseMarkup(LINK_A + markup + LINK_B))).toEqual(['A', 'B']);
  });

  test('reads tags and multi-byte characters that span chunks', () => {
    const titles = Array.from({ length: 1_000 }, (_, index) => `${'東京📚'.repeat(20)} ${index}`);

    expect(listPaths(parseContent(createBookmarkHtml(titles)).value)).toEqual(titles);
  });
});

describe('text', () => {
  test('decodes character references and collapses white space in a title', () => {
    const file = parseMarkup('<DT><A HREF="https://a.example/"> Q&amp;A:\n  &lt;b&gt; &#39;caf&eacute;&#x27; </A>');

    expect(file.entries[0].title).toBe("Q&A: <b> 'café'");
  });

  test('keeps a query parameter that starts like a character reference', () => {
    const file = parseMarkup('<DT><A HREF="https://a.example/?a=1&region=eu&amp;copy=2">A</A>');

    expect(file.entries[0].url).toBe('https://a.example/?a=1&region=eu&copy=2');
  });

  test('truncates a title at the length limit', () => {
    const file = parseMarkup(`<DT><A HREF="https://a.example/">${'x'.repeat(MAX_TITLE_LENGTH + 1)}</A>`);

    expect(file.entries[0].title).toHaveLength(MAX_TITLE_LENGTH);
  });

  test.each([
    ['CRLF line ends', html => html.replace(/\n/g, '\r\n')],
    ['CR line ends', html => html.replace(/\n/g, '\r')],
    ['no line ends', html => html.replace(/\n/g, '')],
    ['lowercase tags', html => html.replace(/<[^>]+>/g, tag => tag.toLowerCase())],
    ['single quotes', html => html.replace(/"/g, "'")],
    ['a UTF-8 byte order mark', html => `\ufeff${html}`],
    ['UTF-16LE', html => Buffer.from(`\ufeff${html}`, 'utf16le')],
    ['UTF-16BE', html => Buffer.from(`\ufeff${html}`, 'utf16le').swap16()],
  ])('gives the same result with %s', (_name, convertHtml) => {
    const html = createBookmarkHtml([{ Bücher: [['Café 東京', 'https://a.example/']] }]);

    expect(parseContent(convertHtml(html))).toEqual(parseContent(html));
  });

  test.each([
    ['windows-1252', 'Caf\xe9 \x80', 'Café €'],
    ['windows-1256', '\xd3\xdd\xd1', 'سفر'],
    ['Shift_JIS', '\x93\x8c\x8b\x9e', '東京'],
  ])('decodes a file that declares %s', (charset, titleBytes, expectedTitle) => {
    const meta = `<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=${charset}">`;

    const file = parseContent(Buffer.from(meta + createBookmarkHtml([titleBytes]), 'latin1')).value;

    expect(listPaths(file)).toEqual([expectedTitle]);
  });
});

describe('notices', () => {
  test('sets none for a complete file with empty tags and notes', () => {
    const file = parseMarkup('<DT><A HREF="https://a.example/" TAGS="">A</A><DD>\n');

    expect(file).toMatchObject({ hasTagsOrNotes: false, isTruncated: false, undecodableCount: 0 });
  });

  test.each([
    ['tags', '<DT><A HREF="https://a.example/" TAGS="news">A</A>'],
    ['a note', `${LINK_A}<DD>Read on Monday`],
  ])('reports %s', (_name, markup) => {
    expect(parseMarkup(markup).hasTagsOrNotes).toBe(true);
  });

  test('reports a truncated file and drops its incomplete URL', () => {
    const file = parseContent(`<DL>${LINK_A}<DT><A HREF="https://b.exa`).value;

    expect(file).toMatchObject({ isTruncated: true, linkCount: 1 });
  });

  test('counts the entries with bytes that are invalid in the encoding', () => {
    const html = createBookmarkHtml([{ Bücher: ['Café', 'Tea', ['Menu', 'https://a.example/é']] }]);

    expect(parseContent(Buffer.from(html, 'latin1')).value).toMatchObject({ undecodableCount: 3, linkCount: 3 });
  });
});

test.each([
  ['firefox', `<meta http-equiv="Content-Security-Policy"><H1>Lesezeichen-Menü</H1><DL>${LINK_A}</DL>`],
  ['firefox', `<H1>Bookmarks Menu</H1><DL>${LINK_A}</DL>`],
  ['safari', `<HTML>\n<H1>Signets</H1>\n<DT><H3 FOLDED>Favoris</H3><DL>${LINK_A}</DL>`],
  [undefined, `<H1>Bookmarks</H1><DL><DT><H3 FOLDED>Links</H3><DL>${LINK_A}</DL></DL>`],
])('detects the source %s by the header', (expectedSourceId, html) => {
  expect(parseContent(html).value.sourceId).toBe(expectedSourceId);
});

describe('refusals', () => {
  test.each([
    ['an empty file', 'emptyFile', ''],
    ['white space', 'emptyFile', '\ufeff \r\n'],
    ['a web page', 'webPage', '<html><body><a href="https://a.example/">A</a></body></html>'],
    ['a web page with a definition list', 'webPage', `<!doctype html><dl>${LINK_A}</dl>`],
    ['a ZIP archive that stores a bookmark file', 'zipArchive', `PK\x03\x04${createBookmarkHtml(['A'])}`],
    ['a JSON backup', 'jsonBackup', '{\n  "roots": {} }'],
    ['a CSV file', 'unknownFormat', 'title,url\nA,https://a.example/'],
    ['a binary file', 'unknownFormat', 'bplist00\0\x01'],
  ])('refuses %s with %s', (_name, expectedError, content) => {
    expect(parseContent(content)).toEqual({ ok: false, error: expectedError });
  });

  test('refuses a file over the size limit', () => {
    expect(runTask(parseBookmarkFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).error).toBe('fileTooLarge');
  });

  test.each([
    ['tooManyLinks', MAX_LINK_COUNT, '<DT><A>'],
    ['tooManyFolders', MAX_FOLDER_COUNT, '<DT><H3>'],
    ['tooDeep', MAX_FOLDER_DEPTH, '<DT><H3>Folder</H3><DL>'],
  ])('refuses with %s only above %d', (expectedError, limit, markup) => {
    expect(parseContent(markup.repeat(limit)).ok).toBe(true);
    expect(parseContent(markup.repeat(limit + 1)).error).toBe(expectedError);
  });
});
