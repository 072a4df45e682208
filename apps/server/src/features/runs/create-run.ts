import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { getRun } from './get-run';
import { publishRunChange } from './publish-run-change';
import { insertRunPlayer } from './run-players';
import { assertRunStartTime } from './start-time';

export function createRun(
  context: ServerContext,
  viewer: Viewer,
  { isHostPlaying, ...input }: RouteParsedInput<'createRun'>,
): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const court = await getCourt(database, input.courtId);
    const insertedRun = await database
      .insertInto('runs')
      .values({ ...input, courtId: court.id, hostId: viewer.id, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('startsAt')
      .executeTakeFirst();

    // The start time is checked after the insert, so that a late retry of a successful request still succeeds.
    if (insertedRun) {
      assertRunStartTime(insertedRun.startsAt, now);
      if (isHostPlaying) await insertRunPlayer(transaction, input.id, viewer.id);
      await publishRunChange(transaction, input.id);
    }
    const run = await getRun(transaction, viewer, input.id);
    if (!run.isHost) throw new ApiError('id_conflict', `id ${input.id} belongs to another player's run`);
    return run;
  });
}
