import { redactError } from '@streetball/core/rules/error-redaction';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { JobHandler } from './job';

const JOB_CONCURRENCY = 4;

function buildTaskList(context: ServerContext, features: Feature[]): TaskList {
  const handlers = features.flatMap(({ jobs = [], scheduledTasks = [] }): JobHandler[] => [
    ...jobs,
    ...scheduledTasks.map((task) => ({ name: task.name, handle: async () => void (await task.run(context)) })),
  ]);
  const tasks = handlers.map(({ name, handle }): [string, Task] => [
    name,
    async (payload) => {
      try {
        await handle(context, payload);
      } catch (error) {
        context.logger.error({ error, job: name }, 'job failed');
        // The queue stores the message of the thrown error.
        throw redactError(error);
      }
    },
  ]);
  return Object.fromEntries(tasks);
}

/** The worker's messages embed error text that can contain personal data, so only the error, which is redacted, is logged. */
function createWorkerLogger({ logger }: ServerContext): Logger {
  return new Logger(() => (level, _message, metadata) => {
    if (String(level) === 'error') logger.warn({ error: metadata?.error }, 'job worker error');
  });
}

export function buildWorkerOptions(context: ServerContext, features: Feature[]): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: createWorkerLogger(context),
    taskList: buildTaskList(context, features),
    // A stopping worker waits for the result of a job to be stored only when results are batched. A job whose
    // result is lost runs again after its lock times out.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export function startJobWorker(
  context: ServerContext,
  features: Feature[],
  { hasSchedule }: { hasSchedule: boolean },
): Promise<Runner> {
  const scheduledTasks = hasSchedule ? features.flatMap((feature) => feature.scheduledTasks ?? []) : [];
  return run({
    ...buildWorkerOptions(context, features),
    concurrency: JOB_CONCURRENCY,
    // A failed scheduled task is not retried, because its next run processes the same rows.
    parsedCronItems: parseCronItems(
      scheduledTasks.map(({ name, schedule }) => ({ task: name, match: schedule, options: { maxAttempts: 1 } })),
    ),
  });
}
