import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export type RequestHandler = (request: RecordedRequest, response: ServerResponse) => unknown;

const closeFunctions: (() => Promise<unknown>)[] = [];

afterEach(() => Promise.all(closeFunctions.splice(0).map((close) => close())));

export function closeAfterTest(close: () => Promise<unknown>) {
  closeFunctions.push(close);
}

/** Listens on a free loopback port until the test ends, and records every request. */
export async function startLoopbackServer(handleRequest: RequestHandler) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const { method, headers } = incoming;
    const url = new URL(incoming.url, 'http://127.0.0.1');
    const request = { method, url, headers, body: await text(incoming) };
    requests.push(request);
    await handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  closeAfterTest(() => {
    server.closeAllConnections();
    return once(server.close(), 'close');
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

export function createJsonHandler(status: number, body: unknown, headers = {}): RequestHandler {
  return (_request, response) => sendJson(response, status, body, headers);
}

/** Failures that any HTTP server can have. */
export const FAULTY_HANDLERS = {
  noReply: () => undefined,
  stalledBody: (_request, response) => response.writeHead(200).write('{'),
  closedConnection: (_request, response) => response.destroy(),
  emptyBody: (_request, response) => response.end(),
  emptyObject: createJsonHandler(200, {}),
  nullBody: createJsonHandler(200, null),
  htmlPage: (_request, response) => response.end('<html>Sign in</html>'),
  oversizedBody: (_request, response) => response.end(' '.repeat(2_000_000)),
  redirect: (_request, response) => response.writeHead(307, { Location: '/moved' }).end(),
  status500: (_request, response) => response.writeHead(500).end('Internal Server Error'),
  status429: createJsonHandler(429, { error: true, reason: 'Quota' }, { 'Retry-After': '20' }),
  status503: createJsonHandler(503, { error: true, reason: 'Overloaded' }),
} satisfies Record<string, RequestHandler>;
