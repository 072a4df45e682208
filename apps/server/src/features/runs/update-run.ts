import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';
import { assertRunStartTime } from './start-time';

export function updateRun(
  context: ServerContext,
  viewer: Viewer,
  { runId, playerCap, note, ...input }: RouteParsedInput<'updateRun'>,
): Promise<Run> {
  return changeRun(context, viewer, runId, async ({ database, now }, run) => {
    assertRunHost(run);
    assertRunActive(run);
    const startsAt = new Date(input.startsAt);
    if (startsAt.toISOString() !== run.startsAt) assertRunStartTime(startsAt, now);
    if (playerCap < run.playerCount) {
      throw new ApiError(
        'cap_below_player_count',
        `playerCap must be at least ${run.playerCount}, received ${playerCap}`,
      );
    }
    await database.updateTable('runs').set({ startsAt, playerCap, note }).where('id', '=', runId).execute();
  });
}
