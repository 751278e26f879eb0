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

function ignoreToken(): void {}

/**
 * Reports each tag as it is written. htmlparser2's `Parser` is not used, because it repairs nesting by the rules for
 * web pages, which takes time and is wrong for a format that leaves `<DT>` and `<p>` open.
 */
export function createTagStream(handler: TagHandler): TagStream {
  // The tokenizer reports indexes into the whole document. `buffer` holds the document from `bufferStart` on.
  let buffer = '';
  let bufferStart = 0;
  let consumedEnd = 0;
  let tagName = '';
  let attributes: Record<string, string> = {};
  let attributeName = '';
  let attributeValue = '';

  function consumeText(start: number, end: number): string {
    consumedEnd = end;
    return buffer.slice(start - bufferStart, end - bufferStart);
  }

  function emitStartTag(): void {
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

  return {
    write(chunk) {
      if (consumedEnd > bufferStart) {
        buffer = buffer.slice(consumedEnd - bufferStart);
        bufferStart = consumedEnd;
      }
      buffer += chunk;
      tokenizer.write(chunk);
    },
    end: () => tokenizer.end(),
  };
}
