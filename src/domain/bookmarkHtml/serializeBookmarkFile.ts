import { escapeUTF8 } from 'entities/escape';
import { visitInBatches, type Task } from '../task';

/** A link if it has a `url`, and otherwise a folder that contains the deeper entries that follow it. */
export interface OutlineEntry {
  /** 1 at the top level of the file. */
  readonly depth: number;
  readonly title: string;
  readonly url?: string;
  readonly addedAt?: number;
}

const HEADER = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
`;

const INDENT = '    ';
/** Joining lines early frees their pieces, which the garbage collector would otherwise copy until the end. */
const CHUNK_LINE_COUNT = 200;

/** Writes the same five character references as browsers do, since their importers may decode no others. */
function escapeHtml(text: string): string {
  return escapeUTF8(text).replace(/&apos;/g, '&#39;');
}

function formatEntry({ title, url, addedAt }: OutlineEntry): string {
  const dateAttribute = addedAt === undefined ? '' : ` ADD_DATE="${Math.floor(addedAt / 1000)}"`;
  return url === undefined
    ? `<DT><H3${dateAttribute}>${escapeHtml(title)}</H3>`
    : `<DT><A HREF="${escapeHtml(url)}"${dateAttribute}>${escapeHtml(title)}</A>`;
}

/** Returns `outline` as a Netscape bookmark file. The format stores dates in whole seconds. */
export function* serializeBookmarkFile(outline: readonly OutlineEntry[]): Task<string> {
  const chunks = [HEADER];
  const lines: string[] = [];
  let openListCount = 0;

  function addLine(text: string): void {
    lines.push(`${INDENT.repeat(openListCount)}${text}\n`);
    if (lines.length === CHUNK_LINE_COUNT) {
      chunks.push(lines.splice(0).join(''));
    }
  }

  function openList(): void {
    addLine('<DL><p>');
    openListCount++;
  }

  function closeLists(remainingCount: number): void {
    while (openListCount > remainingCount) {
      openListCount--;
      addLine('</DL><p>');
    }
  }

  openList();
  yield* visitInBatches(outline, entry => {
    closeLists(entry.depth);
    addLine(formatEntry(entry));
    if (entry.url === undefined) {
      openList();
    }
  });
  closeLists(0);
  return chunks.concat(lines).join('');
}
