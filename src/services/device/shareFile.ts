import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Share from 'react-native-share';
import { writeFileBytes } from './fileBytes';

/** Includes `:`, which react-native-fs on Android reads as the end of a URI scheme. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;

export async function shareFile(file: { name: string; mimeType: string; text: string }): Promise<boolean> {
  const fileName = file.name.replace(RESERVED_CHARACTER_PATTERN, '-');
  // react-native-share's FileProvider covers the cache directory. The file stays because the receiver reads it later.
  await writeFileBytes(`${CachesDirectoryPath}/${fileName}`, utf8fromStringLoose(file.text));
  const result = await Share.open({
    url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
    type: file.mimeType,
    failOnCancel: false,
  });
  return result.success;
}
