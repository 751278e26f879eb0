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
  private hasBookmarkSignature = false;
  private hasDefinitionTermEntry = false;
  private hasWebPageMarkup = false;

  /** Some exporters omit the doctype, and some web pages have links in a `<dl>`. */
  isBookmarkFile(): boolean {
    return this.hasBookmarkSignature || (this.hasDefinitionTermEntry && !this.hasWebPageMarkup);
  }

  hasOpenList(): boolean {
    return this.listStack.length > 0;
  }

  /** An unescaped `<script>` in a title or note would otherwise turn the rest of the file into text. */
  allowsRawText(): boolean {
    return !this.isBookmarkFile();
  }

  handleDeclaration(declaration: string): void {
    if (/netscape-bookmark/i.test(declaration)) {
      this.hasBookmarkSignature = true;
    } else {
      this.hasWebPageMarkup = true;
    }
  }

  handleStartTag(name: string, attributes: Attributes): void {
    switch (name) {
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
        this.hasWebPageMarkup ||= !this.isInNote && !this.openEntry && WEB_PAGE_TAGS.has(name);
    }
    this.previousStartTag = name;
  }

  handleEndTag(name: string): void {
    if (name === 'a' || name === 'h3' || name === 'dt' || name === 'li') {
      this.finishEntry();
    } else if (name === 'dl') {
      this.finishList();
    }
  }

  handleText(text: string): void {
    if (this.openEntry) {
      this.openEntry.rawTitle += text;
    } else if (this.isInNote) {
      this.hasTagsOrNotes ||= text.trim() !== '';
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
