// MCP's Streamable HTTP transport, with JSON responses. The SDK's own needs Node or web streams, which Hermes lacks.
import {
  JSONRPCMessageSchema,
  SUPPORTED_PROTOCOL_VERSIONS,
  type JSONRPCMessage,
  type JSONRPCRequest,
  type JSONRPCResponse,
} from '@modelcontextprotocol/sdk/types.js';
import { TOOL_NAMES, type RequestReport } from '../../domain/agent/requestLog';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { createId } from '../createId';
import type { HttpRequest, HttpResponse } from './http';
import type { RequestHandler } from './httpServer';
import { startMcpServer, type ToolHost } from './mcpServer';
import type { Refusal } from './refusals';

const ACCEPTED: HttpResponse = { status: 202 };
/** Also tells a client that there is no event stream to GET and no session to DELETE. */
const METHOD_NOT_ALLOWED: HttpResponse = { status: 405, headers: { Allow: 'POST' } };

interface PendingRequest {
  /** A session holds no state. Its id only keeps a client from cancelling another client's request. */
  readonly sessionId: string | undefined;
  readonly requestId: JSONRPCRequest['id'];
  readonly controller: AbortController;
}

function parseMessage({ headers, body }: HttpRequest): Result<JSONRPCMessage, Refusal> {
  const version = headers.get('mcp-protocol-version');
  if (version !== undefined && !SUPPORTED_PROTOCOL_VERSIONS.includes(version)) {
    return createFailure('unsupportedVersion');
  }
  try {
    const message = JSONRPCMessageSchema.safeParse(JSON.parse(body));
    return message.success ? createSuccess(message.data) : createFailure('invalidMessage');
  } catch {
    return createFailure('malformedJson');
  }
}

/** Returns the log entry for a request that the SDK has answered without calling a tool, if it needs one. */
function describeRequest({ method, params }: JSONRPCRequest, response: JSONRPCResponse): RequestReport | undefined {
  const result = 'result' in response ? response.result : undefined;
  if (method === 'initialize') {
    return { method, result: result ? 'allowed' : 'malformed' };
  }
  // Every result of a tool has `structuredContent`, its failures included.
  if (method === 'tools/call' && !result?.structuredContent) {
    return { method: TOOL_NAMES.find(name => name === params?.name) ?? null, result: 'invalidCall' };
  }
  return undefined;
}

export async function createMcpEndpoint(host: ToolHost): Promise<RequestHandler> {
  const sendRequest = await startMcpServer(host);
  const pendingRequests = new Set<PendingRequest>();

  async function answerRequest(
    request: JSONRPCRequest,
    sessionId: string | undefined,
    controller: AbortController,
  ): Promise<HttpResponse> {
    const pending = { sessionId, requestId: request.id, controller };
    pendingRequests.add(pending);
    const response = await sendRequest(request, controller.signal);
    pendingRequests.delete(pending);
    if (controller.signal.aborted) {
      // MCP sends no response to a cancelled request, but its connection must end.
      return ACCEPTED;
    }
    const report = describeRequest(request, response);
    if (report) {
      host.logRequest(report);
    }
    const headers = request.method === 'initialize' ? { 'Mcp-Session-Id': createId() } : undefined;
    return { status: 200, headers, json: response };
  }

  function cancelRequest(requestId: unknown, sessionId: string | undefined): void {
    Array.from(pendingRequests)
      .find(pending => pending.sessionId === sessionId && pending.requestId === requestId)
      ?.controller.abort();
  }

  return async (request, controller) => {
    if (request.method !== 'POST') {
      return createSuccess(METHOD_NOT_ALLOWED);
    }
    const parsed = parseMessage(request);
    if (!parsed.ok) {
      return parsed;
    }
    const message = parsed.value;
    const sessionId = request.headers.get('mcp-session-id');
    // The request can have been aborted while this module loaded.
    if ('method' in message && 'id' in message && !controller.signal.aborted) {
      return createSuccess(await answerRequest(message, sessionId, controller));
    }
    if ('method' in message && message.method === 'notifications/cancelled') {
      cancelRequest(message.params?.requestId, sessionId);
    }
    return createSuccess(ACCEPTED);
  };
}
