import { Tokenizer } from 'htmlparser2';

/** Values by lowercase attribute name. Character references are not decoded. */
export type Attributes = Readonly<Partial<Record<string, string>>>;

/** Receives lowercase tag names, and text whose character references are not decoded. */
export interface TagHandler {
  handleDeclaration(declaration: string): void;
  handleStartTag(name: string, attributes: Attributes): void;
  handleEndTag(name: string): void;
  handleText(text: string): void;
  /** Whether the content of `<script>`, `<title>` and the like is text up to the end tag, as in a web page. */
  allowsRawText(): boolean;
}

export interface TagStream {
  write(chunk: string): void;
  end(): void;
}

/** A link or a folder heading as browsers write it, and the text up to the next tag. */
const PLAIN_ENTRY_PATTERN =
  /<DT><(A|H3)(?: HREF="([^"]*)")?(?: ADD_DATE="([^"]*)")?((?: \w+="[^"]*")*)>([^<]*)<\/\1>([^<]*)/g;

function ignoreToken(): void {}

/** Reports what follows the `<DT>` in a match of `PLAIN_ENTRY_PATTERN`. */
function emitPlainEntry(handler: TagHandler, match: RegExpExecArray): void {
  const { 1: uppercaseName, 2: href, 3: addDate, 4: otherAttributes, 5: title, 6: trailingText } = match;
  const attributes: Partial<Record<string, string>> = { href, add_date: addDate };
  if (otherAttributes !== '') {
    // The parts alternate between ` NAME=` and the value.
    const parts = otherAttributes.split('"');
    for (let index = 1; index < parts.length; index += 2) {
      attributes[parts[index - 1].slice(1, -1).toLowerCase()] ??= parts[index];
    }
  }
  const name = uppercaseName === 'A' ? 'a' : 'h3';
  handler.handleStartTag(name, attributes);
  handler.handleText(title);
  handler.handleEndTag(name);
  handler.handleText(trailingText);
}

/**
 * Reports each tag as it is written. htmlparser2's `Parser` is not used, because it repairs nesting by the rules for
 * web pages, which takes time and is wrong for a format that leaves `<DT>` and `<p>` open.
 */
export function createTagStream(handler: TagHandler): TagStream {
  // The tokenizer reports indexes into the whole document. `buffer` holds the document from `bufferStart` on.
  let buffer = '';
  let bufferStart = 0;
  let consumedEnd = 0;
  let startTagEnd = 0;
  let tagName = '';
  let attributes: Record<string, string> = {};
  let attributeName = '';
  let attributeValue = '';

  function consumeText(start: number, end: number): string {
    consumedEnd = end;
    return buffer.slice(start - bufferStart, end - bufferStart);
  }

  function emitStartTag(lastIndex: number): void {
    startTagEnd = lastIndex + 1;
    handler.handleStartTag(tagName, attributes);
  }

  // Without entity decoding, the tokenizer skips a base64 icon with one `indexOf`.
  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname(start, end) {
        tagName = consumeText(start, end).toLowerCase();
        attributes = {};
      },
      onattribname(start, end) {
        attributeName = consumeText(start, end).toLowerCase();
        attributeValue = '';
      },
      onattribdata(start, end) {
        attributeValue += consumeText(start, end);
      },
      onattribend() {
        attributes[attributeName] ??= attributeValue;
      },
      onopentagend: emitStartTag,
      onselfclosingtag: emitStartTag,
      onclosetag: (start, end) => handler.handleEndTag(consumeText(start, end).toLowerCase()),
      ontext: (start, end) => handler.handleText(consumeText(start, end)),
      ondeclaration: (start, end) => handler.handleDeclaration(consumeText(start, end)),
      isInForeignContext: () => !handler.allowsRawText(),
      onattribentity: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      onend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      ontextentity: ignoreToken,
    },
  );

  function tokenizeText(text: string): void {
    if (consumedEnd > bufferStart) {
      buffer = buffer.slice(consumedEnd - bufferStart);
      bufferStart = consumedEnd;
    }
    buffer += text;
    tokenizer.write(text);
  }

  /** Returns whether the `<DT>` at the end of `text` is a tag, and not part of a comment, a script or an attribute. */
  function tokenizeThroughDefinitionTerm(text: string): boolean {
    tokenizeText(text);
    return tagName === 'dt' && startTagEnd === bufferStart + buffer.length;
  }

  return {
    // Without a JIT, the tokenizer is many times slower than the pattern, so plain entries bypass it.
    write(chunk) {
      let offset = 0;
      let plainEntryEnd = -1;
      for (const match of chunk.matchAll(PLAIN_ENTRY_PATTERN)) {
        const anchorStart = match.index + '<DT>'.length;
        if (match.index === plainEntryEnd) {
          handler.handleStartTag('dt', {});
        } else if (!tokenizeThroughDefinitionTerm(chunk.slice(offset, anchorStart))) {
          offset = anchorStart;
          continue;
        }
        emitPlainEntry(handler, match);
        plainEntryEnd = match.index + match[0].length;
        offset = plainEntryEnd;
      }
      tokenizeText(chunk.slice(offset));
    },
    end: () => tokenizer.end(),
  };
}
