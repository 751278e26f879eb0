import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { MAX_BODY_BYTE_COUNT, MAX_FRAMING_BYTE_COUNT, type HttpRequest, type RequestHead } from './http';
import type { Refusal } from './refusals';

/** The limits are checked after each slice, because the parser takes quadratic time on some overlong header lines. */
const SLICE_BYTE_COUNT = 1_024;

type ReadResult = Result<HttpRequest, Refusal>;

function parseHeaders(namesAndValues: readonly string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const name = namesAndValues[index].toLowerCase();
    const value = namesAndValues[index + 1];
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  return headers;
}

/**
 * Returns a function that takes the packets of one request, and returns `undefined` until that is complete or refused.
 * `checkHead` runs before any of the body is read.
 */
export function createRequestReader(
  checkHead: (head: RequestHead) => Refusal | undefined,
): (packet: Uint8Array) => ReadResult | undefined {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  const bodyParts: Uint8Array[] = [];
  let head: RequestHead;
  let totalByteCount = 0;
  let bodyByteCount = 0;
  let result: ReadResult | undefined;

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
    head = { method: HTTPParser.methods[method], path: url.split('?', 1)[0], headers: parseHeaders(headers) };
    const refusal = checkHead(head);
    if (refusal) {
      result ??= createFailure(refusal);
    } else if (Number(head.headers.get('content-length')) > MAX_BODY_BYTE_COUNT) {
      result ??= createFailure('bodyTooLarge');
    }
  };
  parser[HTTPParser.kOnBody] = part => {
    bodyParts.push(part);
    bodyByteCount += part.length;
    if (bodyByteCount > MAX_BODY_BYTE_COUNT) {
      result ??= createFailure('bodyTooLarge');
    }
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    // Decoded as a whole, because a packet can end inside a character.
    result ??= createSuccess({ ...head, body: Buffer.concat(bodyParts).toString('utf8') });
  };

  return packet => {
    const bytes = Buffer.from(packet);
    for (let offset = 0; offset < bytes.length && !result; offset += SLICE_BYTE_COUNT) {
      const byteCount = Math.min(SLICE_BYTE_COUNT, bytes.length - offset);
      totalByteCount += byteCount;
      if (parser.execute(bytes, offset, byteCount) instanceof Error) {
        result ??= createFailure('malformedHttp');
      } else if (totalByteCount - bodyByteCount > MAX_FRAMING_BYTE_COUNT) {
        result ??= createFailure('headersTooLarge');
      }
    }
    return result;
  };
}
