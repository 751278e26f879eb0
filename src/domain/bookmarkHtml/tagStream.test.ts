import fc from 'fast-check';
import { createTagStream } from './tagStream';

const FRAGMENTS = [
  '<DT><A HREF="https://a.example/?q=>" ADD_DATE="1" ICON="data:," href="second">A &amp; B</A>',
  '<DT><A TAGS="<DT>" HREF=""></A>',
  '<DT><H3 ADD_DATE="2">Folder</H3>',
  '<DT><H3>Mismatched</A>',
  '<DT><A HREF="',
  '">',
  '</A>',
  '<DL><p>',
  '<DD>Note',
  '<dt ',
  '<!--',
  '-->',
  '<script>',
  '</script>',
  '\n    ',
];

/** Returns the reported tags as JSON, with the reported text between them. */
function serializeEvents(chunks) {
  let output = '';
  const appendTag = (...values) => (output += JSON.stringify(values));
  const stream = createTagStream({
    handleDeclaration: appendTag,
    handleStartTag: (name, attributes) => appendTag(name, JSON.stringify(attributes, Object.keys(attributes).sort())),
    handleEndTag: appendTag,
    handleText: text => (output += text),
    allowsRawText: () => true,
  });
  chunks.forEach(stream.write);
  stream.end();
  return output;
}

test('a document in one chunk gives the same events as in single characters, which never bypass the tokenizer', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...FRAGMENTS)), fragments => {
      const html = fragments.join('');

      expect(serializeEvents([html])).toBe(serializeEvents(Array.from(html)));
    }),
    { seed: 1, numRuns: 500 },
  );
});
