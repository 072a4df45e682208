import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { maskSlurs } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { BROADCAST_RUN_JOB } from './broadcast-run';
import { getRun } from './get-run';
import { insertRun } from './insert-run';
import { createRunSeries } from './run-series';
import { assertRunStartTime } from './start-time';

export function createRun(
  context: ServerContext,
  viewer: Viewer,
  { id, isWeekly = false, startsAt: startTimestamp, ...input }: RouteParsedInput<'createRun'>,
): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    const court = await getCourt(transaction.database, input.courtId);
    const template = { ...input, note: maskSlurs(input.note), courtId: court.id, hostId: viewer.id };
    const startsAt = new Date(startTimestamp);

    // The start time is checked after the insert, so that a late retry of a successful request still succeeds.
    if (await insertRun(transaction, { ...template, id, startsAt })) {
      assertRunStartTime(startsAt, transaction.now);
      if (isWeekly) await createRunSeries(transaction, { id, startsAt }, template);
      await enqueueJob(transaction, BROADCAST_RUN_JOB, { runId: id });
    }
    const run = await getRun(transaction, viewer, id);
    if (!run.isHost) throw new ApiError('id_conflict', `id ${id} belongs to another player's run`);
    return run;
  });
}
