import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

/**
 * Bytes cross the native boundary as base64. One call for a 64 MB file would exhaust Android's Java heap and block
 * the JavaScript thread for seconds.
 */
export const CHUNK_BYTE_COUNT = 512 * 1024;

export async function readFileBytes(path: string): Promise<Uint8Array> {
  const { size: byteCount } = await stat(path);
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    bytes.set(fromBase64(await read(path, CHUNK_BYTE_COUNT, offset, 'base64')), offset);
  }
  return bytes;
}

export async function writeFileBytes(path: string, bytes: Uint8Array): Promise<void> {
  await writeFile(path, '');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await appendFile(path, toBase64(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)), 'base64');
  }
}
