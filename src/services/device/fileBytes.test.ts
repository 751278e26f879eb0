import { CHUNK_BYTE_COUNT, readFileBytes, writeFileBytes } from './fileBytes';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../tests/support/mockFileSystem'));

test.each([0, 1, CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT + 1])('%i bytes read back as written', async byteCount => {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index % 251);

  await writeFileBytes('/cache/file', bytes);

  expect((await readFileBytes('/cache/file')).join()).toBe(bytes.join());
});

test('writing replaces the previous content', async () => {
  await writeFileBytes('/cache/file', Uint8Array.of(1, 2, 3));

  await writeFileBytes('/cache/file', Uint8Array.of(4));

  expect(await readFileBytes('/cache/file')).toEqual(Uint8Array.of(4));
});
