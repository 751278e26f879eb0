/** An in-memory replacement for the react-native-fs functions that the device adapters call. */
export const CachesDirectoryPath = '/cache';

export const contentsByPath = new Map();

export async function stat(path) {
  return { size: contentsByPath.get(path).length };
}

export async function read(path, length, position, encoding) {
  return contentsByPath.get(path).toString(encoding, position, position + length);
}

export async function writeFile(path, content, encoding) {
  contentsByPath.set(path, Buffer.from(content, encoding));
}

export async function appendFile(path, content, encoding) {
  contentsByPath.set(path, Buffer.concat([contentsByPath.get(path), Buffer.from(content, encoding)]));
}

export async function unlink(path) {
  contentsByPath.delete(path);
}
