import { serve, type ServerType } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves a web export on loopback. Unknown paths get `index.html`, as a single-page app needs. */
export function serveWebExport(directory: string, port: number): ServerType {
  const app = new Hono()
    .use(serveStatic({ root: directory }))
    .use(serveStatic({ root: directory, path: 'index.html' }));
  return serve({ fetch: app.fetch, hostname: '127.0.0.1', port });
}
