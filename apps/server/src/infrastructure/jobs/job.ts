import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { TransactionContext } from '../database/transaction';

/** A payload holds ids only, so that the queue contains no personal data. */
export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: v.GenericSchema<Payload>;
  maxAttemptCount: number;
  /** A lower value runs first. Defaults to 0. */
  priority?: number;
}

export interface JobHandler {
  name: string;
  handle: (context: ServerContext, payload: unknown) => Promise<void>;
}

/** `run` must be idempotent and safe to run concurrently. It reads the time from `context.clock`. */
export interface ScheduledTask {
  name: string;
  /** A five-field cron expression, in UTC. */
  schedule: string;
  run: (context: ServerContext) => Promise<unknown>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_FIVE_MINUTES = '*/5 * * * *';
export const EVERY_HOUR = '0 * * * *';

/** A handler that throws is retried with exponential backoff. */
export function handleJob<Payload>(
  job: JobDefinition<Payload>,
  handle: (context: ServerContext, payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, handle: (context, payload) => handle(context, v.parse(job.payloadSchema, payload)) };
}

/** The job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  { database }: TransactionContext,
  job: JobDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttemptCount}, priority => ${job.priority ?? 0}
    )
  `.execute(database);
}
