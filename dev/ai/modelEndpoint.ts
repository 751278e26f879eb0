import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { z } from 'zod';
import { EMULATOR_HOST } from '../firebase/emulatorSettings';
import { writeStandInAnswer } from './standInAnswer';

const MODEL_ENDPOINT_PORT = 5002;

export const MODEL_ENDPOINT_URL = `http://${EMULATOR_HOST}:${MODEL_ENDPOINT_PORT}`;

const bodySchema = z.looseObject({
  messages: z.array(z.looseObject({ role: z.enum(['system', 'user']), content: z.string() })).length(2),
});

interface ReceivedRequest {
  readonly headers: IncomingHttpHeaders;
  readonly body: z.infer<typeof bodySchema>;
}

/**
 * Starts the stand-in for an OpenAI-compatible endpoint, and returns the function that stops it.
 * `GET /requests` lists what `POST /chat/completions` has received.
 */
export async function startModelEndpoint(): Promise<() => void> {
  const receivedRequests: ReceivedRequest[] = [];

  async function handleRequest(request: IncomingMessage): Promise<object> {
    const route = `${request.method} ${request.url}`;
    if (route === 'GET /requests') {
      return receivedRequests;
    }
    if (route !== 'POST /chat/completions') {
      throw new Error(`Unknown route ${route}`);
    }
    const body = bodySchema.parse(await readJson(request));
    receivedRequests.push({ headers: request.headers, body });
    const message = { role: 'assistant', content: writeStandInAnswer(body.messages) };
    return { object: 'chat.completion', choices: [{ index: 0, message, finish_reason: 'stop' }] };
  }

  const server = createServer(async (request, response) => {
    response.setHeader('Content-Type', 'application/json');
    try {
      response.end(JSON.stringify(await handleRequest(request)));
    } catch (error) {
      response.writeHead(400).end(JSON.stringify({ error: { message: String(error) } }));
    }
  });
  await once(server.listen(MODEL_ENDPOINT_PORT, EMULATOR_HOST), 'listening');
  // The endpoint alone must not keep the process alive if the emulators fail to start.
  server.unref();
  return () => server.close();
}

/** Returns the requests that contain `text`, oldest first. Parallel tests share the endpoint, so make `text` unique. */
export async function findModelRequests(text: string): Promise<ReceivedRequest[]> {
  const response = await fetch(`${MODEL_ENDPOINT_URL}/requests`);
  const requests: ReceivedRequest[] = await response.json();
  return requests.filter(({ body }) => body.messages.some(message => message.content.includes(text)));
}
