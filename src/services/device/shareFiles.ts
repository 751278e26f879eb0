import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Share from 'react-native-share';
import type { TextFile } from '../Services';
import { writeFileBytes } from './fileBytes';

/** Includes `:`, which react-native-fs on Android reads as the end of a URI scheme. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;

/** Returns the file's URL. react-native-share's FileProvider covers the cache directory. */
async function writeCacheFile({ name, text }: TextFile): Promise<string> {
  const fileName = name.replace(RESERVED_CHARACTER_PATTERN, '-');
  await writeFileBytes(`${CachesDirectoryPath}/${fileName}`, utf8fromStringLoose(text));
  return `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`;
}

/** The files stay in the cache, because the receiver reads them later. */
export async function shareFiles(files: readonly TextFile[], mimeType: string): Promise<boolean> {
  const urls = await Promise.all(files.map(writeCacheFile));
  // On Android `urls` becomes SEND_MULTIPLE, which fewer apps accept than SEND.
  const content = urls.length === 1 ? { url: urls[0] } : { urls };
  const result = await Share.open({ ...content, type: mimeType, failOnCancel: false });
  // On Android this is also `false` for a receiver that sets no result, as most do (react-native-share#1664).
  return result.success;
}
