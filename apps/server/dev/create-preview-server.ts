import cors from '@fastify/cors';
import { createServer, type Server } from '../src/create-server';
import type { ServerDependencies } from '../src/infrastructure/context';

/** The browser preview is served from another origin. Phones need no CORS, so production has none. */
export function createPreviewServer(dependencies: ServerDependencies): Server {
  const server = createServer(dependencies);
  server.http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: 'GET,POST,PUT,PATCH,DELETE',
  });
  return server;
}
