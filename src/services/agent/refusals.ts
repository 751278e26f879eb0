import { AGENT_HOST, AGENT_PATH } from '../../domain/agent/agentSettings';
import type { RequestResult } from '../../domain/agent/requestLog';
import {
  MAX_BODY_BYTE_COUNT,
  MAX_CONNECTION_COUNT,
  MAX_FRAMING_BYTE_COUNT,
  REQUEST_TIMEOUT_MS,
  type HttpResponse,
} from './http';

const JSON_RPC_PARSE_ERROR = -32_700;
const JSON_RPC_INVALID_REQUEST = -32_600;

/** The reasons for which a request reaches no tool. */
export const REFUSALS = {
  malformedHttp: { status: 400, logResult: 'malformed', message: 'The request is not valid HTTP/1.1.' },
  malformedJson: { status: 400, logResult: 'malformed', message: 'The body is not valid JSON.' },
  invalidMessage: { status: 400, logResult: 'malformed', message: 'The body must be a single JSON-RPC 2.0 message.' },
  unsupportedVersion: {
    status: 400,
    logResult: 'malformed',
    message: 'MCP-Protocol-Version is not supported. Send the version that initialize returns.',
  },
  missingToken: {
    status: 401,
    logResult: 'missingToken',
    message: 'Send "Authorization: Bearer TOKEN". Peekmark shows the token under Settings > Agent access.',
  },
  wrongToken: {
    status: 401,
    logResult: 'wrongToken',
    message: 'The token is wrong or was rotated. Peekmark shows the current one under Settings > Agent access.',
  },
  webPage: { status: 403, logResult: 'webPage', message: 'A request must have no Origin header.' },
  foreignHost: { status: 403, logResult: 'foreignHost', message: `Host must be ${AGENT_HOST} or localhost.` },
  unknownPath: { status: 404, logResult: 'malformed', message: `The MCP endpoint is ${AGENT_PATH}.` },
  stalled: { status: 408, logResult: 'stalled', message: `The request took more than ${REQUEST_TIMEOUT_MS} ms.` },
  bodyTooLarge: { status: 413, logResult: 'tooLarge', message: `The body exceeds ${MAX_BODY_BYTE_COUNT} bytes.` },
  headersTooLarge: {
    status: 431,
    logResult: 'tooLarge',
    message: `The headers exceed ${MAX_FRAMING_BYTE_COUNT} bytes.`,
  },
  internalError: { status: 500, logResult: 'failed', message: 'Peekmark failed unexpectedly.' },
  tooManyConnections: {
    status: 503,
    logResult: 'tooManyConnections',
    message: `${MAX_CONNECTION_COUNT} connections are open. Retry when a pending request has finished.`,
  },
  accessOff: { status: 503, logResult: 'cancelled', message: 'Agent access is off. Ask the user to turn it on.' },
} satisfies Record<string, { status: HttpResponse['status']; logResult: RequestResult; message: string }>;

export type Refusal = keyof typeof REFUSALS;

export function createRefusalResponse(refusal: Refusal): HttpResponse {
  const { status, message } = REFUSALS[refusal];
  const code = refusal === 'malformedJson' ? JSON_RPC_PARSE_ERROR : JSON_RPC_INVALID_REQUEST;
  return {
    status,
    headers: status === 401 ? { 'WWW-Authenticate': 'Bearer' } : undefined,
    json: { jsonrpc: '2.0', id: null, error: { code, message } },
  };
}
