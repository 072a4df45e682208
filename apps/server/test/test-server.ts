import { runOnce } from 'graphile-worker';
import { AdjustableClock } from '../dev/adjustable-clock';
import { createPreviewServer } from '../dev/create-preview-server';
import { createDevelopmentConfig } from '../dev/development-config';
import { FEATURES } from '../src/features/features';
import { buildWorkerOptions } from '../src/infrastructure/jobs/job-worker';
import { createLogger } from '../src/infrastructure/monitoring/logger';
import { InMemoryMailer } from './in-memory-mailer';
import { InMemoryPushSender } from './in-memory-push-sender';
import { createTestClient } from './test-client';

/** A Sunday, 1 PM in New York. */
export const TEST_START_TIME = new Date('2027-01-10T18:00:00Z');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The test entry point: the real server, with a clock, a mailer and a push sender that the test controls. */
export async function startTestServer(databaseUrl: string, overrides = {}) {
  const logLines: string[] = [];
  const recordLogLine = (line: string) => {
    logLines.push(line);
    if (line.includes('"level":50')) console.error(line);
  };
  const dependencies = {
    config: createDevelopmentConfig(databaseUrl, 'https://streetball.example'),
    clock: new AdjustableClock(TEST_START_TIME),
    logger: createLogger('info', { destination: { write: recordLogLine } }),
    mailer: new InMemoryMailer(),
    pushSender: new InMemoryPushSender(),
    ...overrides,
  };
  const server = createPreviewServer(dependencies);
  const url = await server.start({ host: '127.0.0.1', port: 0 });
  const { context } = server;

  return {
    ...dependencies,
    url,
    context,
    logLines,
    database: context.database,
    anonymous: createTestClient(url, null),
    startJobWorker: () => server.startJobWorker({ hasSchedule: false }),
    /** Runs queued jobs until none is due. */
    runJobs: () => runOnce(buildWorkerOptions(context, FEATURES)),
    /** Runs every scheduled task once, at the time of the test clock. */
    async runScheduledTasks() {
      for (const task of FEATURES.flatMap((feature) => feature.scheduledTasks ?? [])) await task.run(context);
    },
    async stop() {
      server.http.server.closeAllConnections();
      await server.stop();
    },
  };
}
