import { Buffer } from 'buffer';

export const MAX_BODY_BYTE_COUNT = 1_048_576;
/** Bounds everything but the body: the request line, the headers, and the sizes and trailers of a chunked body. */
export const MAX_FRAMING_BYTE_COUNT = 8_192;
export const MAX_CONNECTION_COUNT = 16;
/** The time from connecting until the request must be complete. */
export const REQUEST_TIMEOUT_MS = 15_000;

const STATUS_TEXTS = {
  200: 'OK',
  202: 'Accepted',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  413: 'Content Too Large',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
};

export interface RequestHead {
  readonly method: string;
  /** Without the query. */
  readonly path: string;
  /** By lowercase name. The values of a repeated header are joined with commas. */
  readonly headers: ReadonlyMap<string, string>;
}

export interface HttpRequest extends RequestHead {
  readonly body: string;
}

export interface HttpResponse {
  readonly status: keyof typeof STATUS_TEXTS;
  readonly headers?: Readonly<Record<string, string>>;
  readonly json?: object;
}

export function serializeResponse({ status, headers, json }: HttpResponse): string {
  const body = json ? JSON.stringify(json) : '';
  const headerLines = Object.entries({
    ...headers,
    ...(json && { 'Content-Type': 'application/json' }),
    'Content-Length': Buffer.byteLength(body),
    Connection: 'close',
  }).map(([name, value]) => `${name}: ${value}`);
  return [`HTTP/1.1 ${status} ${STATUS_TEXTS[status]}`, ...headerLines, '', body].join('\r\n');
}
