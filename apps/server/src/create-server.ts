import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { authenticateToken } from './features/auth/sessions';
import { FEATURES } from './features/features';
import { createContext, type ServerContext, type ServerDependencies } from './infrastructure/context';
import { assertDatabaseMigrated } from './infrastructure/database/migrate';
import { createHttpServer } from './infrastructure/http/http-server';
import { startJobWorker } from './infrastructure/jobs/job-worker';
import { createRealtimeServer } from './infrastructure/realtime/realtime-server';

export interface Server {
  context: ServerContext;
  http: FastifyInstance;
  /** Resolves to the URL that the server listens on. */
  start: (address: { host: string; port: number }) => Promise<string>;
  startJobWorker: (options: { hasSchedule: boolean }) => Promise<void>;
  stop: () => Promise<void>;
}

export function createServer(dependencies: ServerDependencies): Server {
  const context = createContext(dependencies);
  const http = createHttpServer(context, FEATURES, authenticateToken);
  const realtime = createRealtimeServer(context, FEATURES, authenticateToken, http.server);
  let jobWorker: Runner | undefined;

  return {
    context,
    http,
    async start(address) {
      await assertDatabaseMigrated(context.database, context.config.databaseUrl);
      await realtime.start();
      return http.listen(address);
    },
    async startJobWorker(options) {
      jobWorker = await startJobWorker(context, FEATURES, options);
    },
    async stop() {
      await Promise.all([realtime.stop(), http.close(), jobWorker?.stop()]);
      await context.pool.end();
    },
  };
}
