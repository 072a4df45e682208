import type { FastifyInstance } from 'fastify';
import { authenticateToken } from './features/auth/sessions';
import { FEATURES } from './features/features';
import { createContext, type ServerContext, type ServerDependencies } from './infrastructure/context';
import { endPoolWhenIdle } from './infrastructure/database/end-pool';
import { assertDatabaseMigrated } from './infrastructure/database/migrate';
import { drainRequests, startListening, type ListenAddress } from './infrastructure/http/http-lifecycle';
import { createHttpServer } from './infrastructure/http/http-server';
import { superviseJobWorker, type JobSupervisor } from './infrastructure/jobs/job-supervisor';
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
  let jobSupervisor: JobSupervisor | undefined;

  return {
    context,
    http,
    async start(address) {
      await assertDatabaseMigrated(context.database, context.config.databaseUrl);
      await realtime.start();
      return startListening(http, address);
    },
    async startJobWorker(options) {
      jobSupervisor = await superviseJobWorker(context, () => startJobWorker(context, FEATURES, options));
    },
    async stop() {
      await Promise.all([realtime.stop(), drainRequests(http), jobSupervisor?.stop()]);
      await endPoolWhenIdle(context.pool);
    },
  };
}
