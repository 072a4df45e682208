import { MINUTE_MS } from '@streetball/core/rules/durations';
import type { Runner } from 'graphile-worker';
import type { ServerContext } from '../context';

const SUPERVISION_INTERVAL_MS = 5000;
/** Far above the duration of any job. graphile-worker's own lock timeout is fixed at four hours. */
const JOB_LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

const UNLOCK_ABANDONED_JOBS_SQL = `
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
  where locked_at < now() - $1 * interval '1 millisecond' having count(*) > 0
`;

export interface JobSupervisor {
  /** Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
}

/**
 * Keeps a worker running, and unlocks the jobs of workers that were killed or lost their connection.
 * graphile-worker stops itself when one attempt to store the result of a job fails.
 */
export async function superviseJobWorker(
  { pool, logger }: ServerContext,
  startWorker: () => Promise<Runner>,
): Promise<JobSupervisor> {
  let runner: Runner | undefined;
  let isWorkerStopping = false;
  let activeCheck: Promise<void> | undefined;

  async function startRunner(): Promise<void> {
    runner = await startWorker();
    isWorkerStopping = false;
    runner.events.once('stop', () => (isWorkerStopping = true));
  }

  async function checkWorker(): Promise<void> {
    if (isWorkerStopping) {
      logger.warn('restarting the job worker');
      await runner?.promise;
      await startRunner();
    }
    await pool.query(UNLOCK_ABANDONED_JOBS_SQL, [JOB_LOCK_TIMEOUT_MS]);
  }

  await startRunner();
  const timer = setInterval(() => {
    activeCheck ??= checkWorker()
      .catch((error: unknown) => logger.error({ error }, 'job supervision failed'))
      .finally(() => (activeCheck = undefined));
  }, SUPERVISION_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await activeCheck;
      await (isWorkerStopping ? runner?.promise : runner?.stop());
    },
  };
}
