import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { MAX_FOLDER_DEPTH } from '../library/limits';
import { cleanTitle } from '../library/titles';
import {
  MAX_FOLDER_COUNT,
  MAX_LINK_COUNT,
  type FileEntry,
  type FileFolder,
  type FileLimitFailure,
  type FileLink,
} from './bookmarkFile';
import { parseTimestamp } from './parseTimestamp';
import type { Attributes, TagHandler } from './tagStream';

/** Tags that web pages have and bookmark files lack. */
const WEB_PAGE_TAGS = new Set(['div', 'footer', 'form', 'h2', 'img', 'link', 'main', 'nav', 'script', 'table']);

/** Vivaldi exports a separator line as a link to this URL. */
const SEPARATOR_URL = 'http://bookmark.placeholder.url/';

/** Instapaper exports a web page, in which an `<h1>` names a folder and the next `<ol>` holds its links. */
const INSTAPAPER_TITLE = 'Instapaper: Export';
const NETSCAPE_TAGS_BY_INSTAPAPER_TAG = new Map([
  ['h1', 'h3'],
  ['ol', 'dl'],
]);

/** An `<A>` or `<H3>` whose title is still being read. */
interface OpenEntry {
  readonly kind: FileEntry['kind'];
  readonly attributes: Attributes;
  rawTitle: string;
}

/**
 * Collects the entries of a Netscape bookmark file: `<DT><A>` is a link, `<DT><H3>` is a folder whose content is the
 * next `<DL>`, and `<DD>` is a note. Only `<DL>` and `</DL>` determine nesting; every other end tag is optional.
 */
export class EntryCollector implements TagHandler {
  readonly entries: FileEntry[] = [];
  linkCount = 0;
  folderCount = 0;
  hasTagsOrNotes = false;
  exceededLimit: FileLimitFailure | undefined;

  /** For each open `<DL>`, the folder that receives its entries. */
  private readonly listStack: (FileFolder | null)[] = [];
  private currentFolder: FileFolder | null = null;
  private folderAwaitingList: FileFolder | undefined;
  private openEntry: OpenEntry | undefined;
  private previousStartTag = '';
  private isInNote = false;
  private isAfterDocumentTitle = false;
  private isInstapaperExport = false;
  private hasBookmarkSignature = false;
  private hasDefinitionTermEntry = false;
  private hasWebPageMarkup = false;

  /** Some exporters omit the doctype, and some web pages have links in a `<dl>`. */
  isBookmarkFile(): boolean {
    return (
      this.hasBookmarkSignature || this.isInstapaperExport || (this.hasDefinitionTermEntry && !this.hasWebPageMarkup)
    );
  }

  hasOpenList(): boolean {
    return this.listStack.length > 0;
  }

  /** An unclosed `<TITLE>`, or an unescaped `<script>` in an entry, must not turn the rest of the file into text. */
  allowsRawText(): boolean {
    return !this.isBookmarkFile() || (this.isAfterDocumentTitle && !this.hasOpenList() && !this.isInEntry());
  }

  handleDeclaration(declaration: string): void {
    if (/netscape-bookmark/i.test(declaration)) {
      this.hasBookmarkSignature = true;
    } else {
      this.hasWebPageMarkup = true;
    }
  }

  handleStartTag(name: string, attributes: Attributes): void {
    switch (this.getNetscapeTag(name)) {
      case 'dt':
      case 'dd':
        this.finishEntry();
        this.isInNote = name === 'dd';
        break;
      case 'a':
        this.startEntry('link', attributes);
        break;
      case 'h3':
        this.startEntry('folder', attributes);
        break;
      case 'dl':
        this.startList();
        break;
      default:
        this.hasWebPageMarkup ||= !this.isInEntry() && WEB_PAGE_TAGS.has(name);
    }
    this.previousStartTag = name;
  }

  handleEndTag(name: string): void {
    const tag = this.getNetscapeTag(name);
    if (tag === 'a' || tag === 'h3' || tag === 'dt' || tag === 'li') {
      this.finishEntry();
    } else if (tag === 'dl') {
      this.finishList();
    } else if (tag === 'title') {
      this.isAfterDocumentTitle = true;
    }
  }

  handleText(text: string): void {
    if (this.openEntry) {
      this.openEntry.rawTitle += text;
    } else if (this.isInNote) {
      this.hasTagsOrNotes ||= text.trim() !== '';
    } else if (this.previousStartTag === 'title') {
      this.isInstapaperExport ||= text.trim() === INSTAPAPER_TITLE;
    }
  }

  /** Adds the open entry, if there is one, to `entries`. */
  finishEntry(): void {
    if (!this.openEntry) {
      return;
    }
    const { kind, attributes, rawTitle } = this.openEntry;
    const parent = this.currentFolder;
    const title = cleanTitle(decodeHTML(rawTitle));
    const addedAt = parseTimestamp(getDateAttribute(attributes) ?? '');
    this.openEntry = undefined;
    if (kind === 'folder') {
      this.addFolder({ kind, parent, title, addedAt, depth: (parent?.depth ?? 0) + 1 });
    } else if (attributes.href !== SEPARATOR_URL) {
      this.addLink({ kind, parent, title, addedAt, url: decodeHTMLAttribute(attributes.href ?? '').trim() });
      this.hasTagsOrNotes ||= Boolean(attributes.tags || attributes.description);
    }
  }

  private isInEntry(): boolean {
    return this.openEntry !== undefined || this.isInNote;
  }

  private getNetscapeTag(name: string): string {
    return this.isInstapaperExport ? NETSCAPE_TAGS_BY_INSTAPAPER_TAG.get(name) ?? name : name;
  }

  private addFolder(folder: FileFolder): void {
    this.entries.push(folder);
    this.folderAwaitingList = folder;
    if (++this.folderCount > MAX_FOLDER_COUNT) {
      this.exceededLimit = 'tooManyFolders';
    } else if (folder.depth > MAX_FOLDER_DEPTH) {
      this.exceededLimit = 'tooDeep';
    }
  }

  private addLink(link: FileLink): void {
    this.entries.push(link);
    this.folderAwaitingList = undefined;
    if (++this.linkCount > MAX_LINK_COUNT) {
      this.exceededLimit = 'tooManyLinks';
    }
  }

  private startEntry(kind: FileEntry['kind'], attributes: Attributes): void {
    this.finishEntry();
    const isDated = getDateAttribute(attributes) !== undefined;
    const isDefinitionTerm = this.previousStartTag === 'dt';
    const isNamedAnchor = kind === 'link' && attributes.href === undefined;
    if (isDated || isDefinitionTerm || !(this.isInNote || isNamedAnchor)) {
      this.openEntry = { kind, attributes, rawTitle: '' };
      this.hasBookmarkSignature ||= isDated;
      this.hasDefinitionTermEntry ||= isDefinitionTerm;
    }
  }

  private startList(): void {
    this.finishEntry();
    this.listStack.push(this.folderAwaitingList ?? this.currentFolder);
    this.enterInnermostList();
  }

  private finishList(): void {
    this.finishEntry();
    this.listStack.pop();
    this.enterInnermostList();
  }

  private enterInnermostList(): void {
    this.currentFolder = this.listStack.at(-1) ?? null;
    this.folderAwaitingList = undefined;
    this.isInNote = false;
  }
}

/** Pocket writes `time_added`; all other exporters write `ADD_DATE`. */
function getDateAttribute(attributes: Attributes): string | undefined {
  return attributes.add_date ?? attributes.time_added;
}
