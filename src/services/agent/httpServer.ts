import type { Result } from '../../domain/result';
import type { Connection, ConnectionHandlers } from './AgentServices';
import {
  MAX_CONNECTION_COUNT,
  REQUEST_TIMEOUT_MS,
  serializeResponse,
  type HttpRequest,
  type HttpResponse,
  type RequestHead,
} from './http';
import { createRefusalResponse, type Refusal } from './refusals';
import { createRequestReader } from './requestReader';

/** How long a connection that was refused in mid-request stays open. */
const LINGER_TIMEOUT_MS = 1_000;

/** `controller` is aborted if the response is no longer expected. The handler may abort it too, and still respond. */
export type RequestHandler = (
  request: HttpRequest,
  controller: AbortController,
) => Promise<Result<HttpResponse, Refusal>>;

interface HttpHandlers {
  checkHead(head: RequestHead): Refusal | undefined;
  handleRequest: RequestHandler;
  onRefusal(refusal: Refusal): void;
  onError(error: unknown): void;
}

/** The one request and response of a connection. */
class Exchange implements ConnectionHandlers {
  private phase: 'reading' | 'handling' | 'finished' = 'reading';
  private readonly controller = new AbortController();
  private readonly readPacket = createRequestReader(head => this.handlers.checkHead(head));
  private timer = setTimeout(() => this.refuseRequest('stalled'), REQUEST_TIMEOUT_MS);

  constructor(
    private readonly connection: Connection,
    private readonly handlers: HttpHandlers,
    private readonly onFinish: () => void,
  ) {}

  onData(packet: Uint8Array): void {
    const request = this.phase === 'reading' ? this.readPacket(packet) : undefined;
    if (request?.ok) {
      this.serveRequest(request.value);
    } else if (request) {
      this.refuseRequest(request.error);
    }
  }

  onClose(): void {
    if (this.phase === 'handling') {
      this.controller.abort();
    }
    this.finishExchange();
  }

  abortRequest(refusal: Refusal): void {
    this.sendResponse(createRefusalResponse(refusal));
    this.controller.abort();
  }

  refuseRequest(refusal: Refusal): void {
    this.sendResponse(createRefusalResponse(refusal));
    this.handlers.onRefusal(refusal);
  }

  private sendResponse(response: HttpResponse): void {
    const { phase, connection } = this;
    if (phase === 'finished') {
      return;
    }
    this.finishExchange();
    if (phase === 'reading') {
      // Closing while the client still sends would reset the connection, and the client could lose the response.
      connection.write(serializeResponse(response));
      this.timer = setTimeout(() => connection.destroy(), LINGER_TIMEOUT_MS);
    } else {
      connection.end(serializeResponse(response));
      this.timer = setTimeout(() => connection.destroy(), REQUEST_TIMEOUT_MS);
    }
  }

  private async serveRequest(request: HttpRequest): Promise<void> {
    this.phase = 'handling';
    clearTimeout(this.timer);
    try {
      const response = await this.handlers.handleRequest(request, this.controller);
      if (response.ok) {
        this.sendResponse(response.value);
      } else {
        this.refuseRequest(response.error);
      }
    } catch (error) {
      this.handlers.onError(error);
      this.refuseRequest('internalError');
    }
  }

  private finishExchange(): void {
    this.phase = 'finished';
    clearTimeout(this.timer);
    this.onFinish();
  }
}

export interface HttpServer {
  acceptConnection(connection: Connection): ConnectionHandlers;
  /** Answers each request that is still being read or handled with `refusal`, and aborts its work. */
  abortRequests(refusal: Refusal): void;
}

export function createHttpServer(handlers: HttpHandlers): HttpServer {
  const openExchanges = new Set<Exchange>();
  return {
    acceptConnection(connection) {
      const exchange: Exchange = new Exchange(connection, handlers, () => openExchanges.delete(exchange));
      openExchanges.add(exchange);
      if (openExchanges.size > MAX_CONNECTION_COUNT) {
        exchange.refuseRequest('tooManyConnections');
      }
      return exchange;
    },
    abortRequests(refusal) {
      openExchanges.forEach(exchange => exchange.abortRequest(refusal));
    },
  };
}
