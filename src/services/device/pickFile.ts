import { stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { PickedFile } from '../Services';
import { readFileBytes } from './fileBytes';

export async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: providers label bookmark files inconsistently, and the importer explains a wrong file.
    const [document] = await pick();
    return await createPickedFile(document);
  } catch (error) {
    // The second tap of a double tap fails with IN_PROGRESS, while the first one's picker opens.
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}

async function createPickedFile({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  let copyPath: string | undefined;
  let byteCount = size;
  if (byteCount === null) {
    copyPath = await copyToCache(uri);
    byteCount = (await stat(copyPath)).size;
  }

  async function readAndDeleteCopy(): Promise<Uint8Array> {
    // On Android, `keepLocalCopy` fails for an empty file.
    if (byteCount === 0) {
      return new Uint8Array();
    }
    const path = copyPath ?? (await copyToCache(uri));
    try {
      return await readFileBytes(path);
    } finally {
      await unlink(path);
    }
  }

  // On iOS, `keepLocalCopy` moves the picked file, so it can be read only once.
  let bytesPromise: Promise<Uint8Array> | undefined;
  return { name: name ?? '', byteCount, readBytes: () => (bytesPromise ??= readAndDeleteCopy()) };
}

/** Returns the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  // `localUri` is percent-encoded and react-native-fs does not decode it, so `fileName` is fixed ASCII.
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked-file' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError: ${copy.copyError}`);
  }
  return copy.localUri;
}
