import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { contentsByPath } from '../../../tests/support/mockFileSystem';
import { pickFile } from './pickFile';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../tests/support/mockFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
}));

const COPY_URI = 'file:///cache/1/picked-file';
const NON_UTF8_BYTES = Uint8Array.of(0x3c, 0xe9, 0xff);

function selectDocument({ size = NON_UTF8_BYTES.length } = {}) {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'إشارات 1.html', size }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);
}

function allowOneCopy() {
  keepLocalCopy.mockImplementationOnce(async () => {
    contentsByPath.set(COPY_URI, Buffer.from(NON_UTF8_BYTES));
    return [{ status: 'success', localUri: COPY_URI }];
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  contentsByPath.clear();
});

test.each([
  ['the user cancels', 'OPERATION_CANCELED'],
  ['a picker is already open', 'ASYNC_OP_IN_PROGRESS'],
])('resolves to null when %s', async (_name, code) => {
  pick.mockRejectedValue({ code });

  expect(await pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('reports the name and size without copying the file', async () => {
  selectDocument({ size: 2_000_000_000 });

  expect(await pickFile()).toMatchObject({ name: 'إشارات 1.html', byteCount: 2_000_000_000 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('measures a file whose provider reports no size', async () => {
  selectDocument({ size: null });
  allowOneCopy();

  expect(await pickFile()).toMatchObject({ byteCount: NON_UTF8_BYTES.length });
});

test('readBytes returns the exact bytes on every call', async () => {
  selectDocument();
  allowOneCopy();
  const file = await pickFile();

  const results = [await file.readBytes(), await file.readBytes()];

  expect(results).toEqual([NON_UTF8_BYTES, NON_UTF8_BYTES]);
});

test('readBytes deletes the cached copy', async () => {
  selectDocument();
  allowOneCopy();
  const file = await pickFile();

  await file.readBytes();

  expect(contentsByPath.size).toBe(0);
});

test('readBytes returns no bytes for an empty file, which Android cannot copy', async () => {
  selectDocument({ size: 0 });
  const file = await pickFile();

  expect(await file.readBytes()).toHaveLength(0);
});

test('readBytes rejects when the copy fails', async () => {
  selectDocument();
  const file = await pickFile();

  await expect(file.readBytes()).rejects.toThrow('No data was copied');
});
