const HEADER = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>`;

/** Returns a bookmark file whose outermost list contains `markup`. */
export function wrapBookmarkMarkup(markup) {
  return `${HEADER}\n<DL><p>\n${markup}\n</DL><p>\n`;
}

function formatNode(node) {
  if (typeof node === 'string') {
    return formatNode([node, `https://example.com/${encodeURIComponent(node)}`]);
  }
  if (Array.isArray(node)) {
    return `<DT><A HREF="${node[1]}">${node[0]}</A>`;
  }
  const [[title, children]] = Object.entries(node);
  return [`<DT><H3>${title}</H3>`, '<DL><p>', ...children.map(formatNode), '</DL><p>'].join('\n');
}

/** Returns a bookmark file for a tree literal, with the same default URLs as `libraryFixtures.ts`. Escapes nothing. */
export function createBookmarkHtml(tree) {
  return wrapBookmarkMarkup(tree.map(formatNode).join('\n'));
}

export function createPickedFile(html) {
  const bytes = Uint8Array.from(Buffer.from(html));
  return { name: 'bookmarks.html', byteCount: bytes.length, readBytes: async () => bytes };
}
