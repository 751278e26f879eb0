import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ANDROID_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/peekmark`;
export const IOS_DIRECTORY = 'ios/Peekmark';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map(name => join(directory, name))
    .filter(path => pattern.test(path))
    .sort();
}

/** Returns the first group of each match of `pattern`. */
export function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Throws if the file is not well-formed. */
export function parseXmlFile(path) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(path), 'text/xml');
}
