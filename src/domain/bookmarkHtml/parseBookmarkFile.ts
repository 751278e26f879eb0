import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';
import type { BuiltInSourceId } from '../library/builtInSources';
import { createFailure, createSuccess, type Result } from '../result';
import type { Task } from '../task';
import {
  MAX_FILE_BYTE_COUNT,
  type BookmarkFile,
  type BookmarkFileFailure,
  type FileEntry,
  type UnrecognizedFileFailure,
} from './bookmarkFile';
import { EntryCollector } from './EntryCollector';
import { createTagStream } from './tagStream';

const CHUNK_BYTE_COUNT = 32 * 1024;
const HEADER_BYTE_COUNT = 1024;

/** Recognizes the formats that are certainly not HTML by `header`, the start of the file. */
function detectOtherFormat(header: string): UnrecognizedFileFailure | undefined {
  if (header.startsWith('PK\x03\x04')) {
    return 'zipArchive';
  }
  if (/^(?:[[{]\s*["{\]}]|mozLz4)/.test(header)) {
    return 'jsonBackup';
  }
  return header.includes('\0') && !/^<[!?\w]/.test(header) ? 'unknownFormat' : undefined;
}

/** Returns the likely reason why the file that starts with `header` had no bookmarks. */
function classifyUnrecognizedFile(header: string): UnrecognizedFileFailure {
  if (header === '') {
    return 'emptyFile';
  }
  return /<(?:!doctype html|html|head|body|div|p|a)[\s>]/i.test(header) ? 'webPage' : 'unknownFormat';
}

/** Chrome, Edge and Brave write the same header as each other. */
function detectSourceId(header: string): BuiltInSourceId | undefined {
  if (/<meta http-equiv="Content-Security-Policy"|<H1>Bookmarks Menu</.test(header)) {
    return 'firefox';
  }
  return /<HTML>.*<\/H1>\s*<DT><H3 FOLDED/s.test(header) ? 'safari' : undefined;
}

function hasUndecodableText(entry: FileEntry): boolean {
  return entry.title.includes('\ufffd') || (entry.kind === 'link' && entry.url.includes('\ufffd'));
}

/** Decodes and parses `bytes` chunk by chunk, so that the whole text, icons included, is never in memory. */
export function* parseBookmarkFile(bytes: Uint8Array): Task<Result<BookmarkFile, BookmarkFileFailure>> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return createFailure('fileTooLarge');
  }
  const encoding = sniffHtmlEncoding(bytes, { defaultEncoding: 'UTF-8' });
  if (encoding === 'replacement') {
    // The Encoding Standard maps the encodings that it has no decoder for, such as ISO-2022-KR, to this name.
    return createFailure('unknownFormat');
  }
  const decoder = new TextDecoder(encoding);
  const header = decoder.decode(bytes.subarray(0, HEADER_BYTE_COUNT)).trimStart();
  const otherFormat = detectOtherFormat(header);
  if (otherFormat) {
    return createFailure(otherFormat);
  }

  const collector = new EntryCollector();
  const tagStream = createTagStream(collector);
  for (let start = 0; start < bytes.length && !collector.exceededLimit; start += CHUNK_BYTE_COUNT) {
    yield start / bytes.length;
    const end = start + CHUNK_BYTE_COUNT;
    tagStream.write(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  }
  tagStream.end();
  collector.finishEntry();

  if (!collector.isBookmarkFile()) {
    return createFailure(classifyUnrecognizedFile(header));
  }
  if (collector.exceededLimit) {
    return createFailure(collector.exceededLimit);
  }
  const { entries, linkCount, folderCount, hasTagsOrNotes } = collector;
  return createSuccess({
    entries,
    linkCount,
    folderCount,
    hasTagsOrNotes,
    isTruncated: collector.hasOpenList(),
    undecodableCount: entries.filter(hasUndecodableText).length,
    sourceId: detectSourceId(header),
  });
}
