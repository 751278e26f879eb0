import fc from 'fast-check';
import { replaceLoneSurrogates } from '../unicode';
import { splitIntoChunks } from './chunks';

test.each([
  ['a line', 'One two three four\nFive. Six seven eight', 10, 'One two three four\n'],
  ['a sentence', 'One two three four. Five six seven eight', 10, 'One two three four. '],
  ['a Chinese sentence', '一二三四五六。七八九十一二', 10, '一二三四五六。'],
  ['an Arabic question', 'متى يصل؟ في الصباح الباكر', 14, 'متى يصل؟ '],
  ['a word', 'One two three four five sixteen seven', 10, 'One two three four five '],
])('a chunk ends after %s', (_boundary, text, maxTokens, expectedChunk) => {
  expect(splitIntoChunks(text, maxTokens)[0]).toBe(expectedChunk);
});

test.each([
  ['Arabic', 'ق'],
  ['Chinese', '夜'],
  ['digits', '7'],
])('a chunk of %s holds no more characters than tokens', (_script, character) => {
  const chunks = splitIntoChunks(character.repeat(250), 100);

  expect(chunks.map(chunk => chunk.length)).toEqual([100, 100, 50]);
});

test('chunks lose no text and split no surrogate pair', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', ' ', '.', '\n', 'ق', '。', '🚆'), size: 'large' });

  fc.assert(
    fc.property(texts, fc.integer({ min: 4, max: 60 }), (text, maxTokens) => {
      expect(splitIntoChunks(text, maxTokens).map(replaceLoneSurrogates).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
