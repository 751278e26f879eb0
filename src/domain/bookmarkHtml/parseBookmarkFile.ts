import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';
import { createFailure, createSuccess, type Result } from '../result';
import type { Task } from '../task';
import {
  MAX_FILE_BYTE_COUNT,
  type BookmarkFile,
  type BookmarkFileFailure,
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
  let hasUndecodableText = false;
  for (let start = 0; start < bytes.length && !collector.exceededLimit; start += CHUNK_BYTE_COUNT) {
    yield start / bytes.length;
    const end = start + CHUNK_BYTE_COUNT;
    const chunk = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    hasUndecodableText ||= chunk.includes('\ufffd');
    tagStream.write(chunk);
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
    hasUndecodableText,
  });
}
