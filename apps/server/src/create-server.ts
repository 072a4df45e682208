import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { authenticateToken } from './features/auth/sessions';
import { FEATURES } from './features/features';
import { createContext, type ServerContext, type ServerDependencies } from './infrastructure/context';
import { assertDatabaseMigrated } from './infrastructure/database/migrate';
import { drainRequests, startListening, type ListenAddress } from './infrastructure/http/http-lifecycle';
import { createHttpServer } from './infrastructure/http/http-server';
import { startJobWorker } from './infrastructure/jobs/job-worker';
import { createRealtimeServer } from './infrastructure/realtime/realtime-server';

export interface Server {
  context: ServerContext;
  http: FastifyInstance;
  /** Resolves to the URL that the server listens on. */
  start: (address: ListenAddress) => Promise<string>;
  startJobWorker: (options: { hasSchedule: boolean }) => Promise<void>;
  /** Closes the sockets, and resolves when the requests and jobs in progress have finished. */
  stop: () => Promise<void>;
}

export function createServer(dependencies: ServerDependencies): Server {
  const context = createContext(dependencies);
  const http = createHttpServer(context, FEATURES, authenticateToken);
  const realtime = createRealtimeServer(context, FEATURES, authenticateToken, http.server);
  let jobWorker: Runner | undefined;
  let isStopping = false;

  return {
    context,
    http,
    async start(address) {
      await assertDatabaseMigrated(context.database, context.config.databaseUrl);
      await realtime.start();
      return startListening(http, address);
    },
    async startJobWorker(options) {
      jobWorker = await startJobWorker(context, FEATURES, options);
      // An instance without its worker would look healthy and send no push, so this rejection ends the process.
      void jobWorker.promise.then(() => {
        if (!isStopping) throw new Error('The job worker stopped unexpectedly');
      });
    },
    async stop() {
      isStopping = true;
      await Promise.all([realtime.stop(), drainRequests(http), jobWorker?.stop()]);
      await context.pool.end();
    },
  };
}
