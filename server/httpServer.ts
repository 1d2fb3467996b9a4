import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { REQUEST_TIMEOUT_MS } from '../api/requests';
import { createApp } from './app';
import type { ServerDependencies } from './dependencies';

const IDLE_CHECK_INTERVAL_MS = 50;

interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves once the requests in flight are answered. */
  close: () => Promise<void>;
}

export async function startHttpServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { HOST, PORT } = dependencies.config;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(createApp(dependencies).fetch),
  );
  await once(server.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${code}`);
  });

  const { address, family, port } = server.address() as AddressInfo;
  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    async close() {
      // `server.close` leaves a busy keep-alive connection open after its reply.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
