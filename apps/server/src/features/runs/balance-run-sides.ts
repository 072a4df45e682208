import { ApiError } from '@streetball/core/contract/api-error';
import type { Run } from '@streetball/core/contract/runs';
import { balanceSides, MIN_BALANCED_PLAYER_COUNT } from '@streetball/core/rules/balanced-sides';
import { INITIAL_RATING } from '@streetball/core/rules/rating';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';

export function balanceRunSides(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async ({ database }, run) => {
    assertRunHost(run);
    assertRunActive(run);
    if (run.playerCount < MIN_BALANCED_PLAYER_COUNT) {
      throw new ApiError(
        'too_few_run_players',
        `playerCount must be at least ${MIN_BALANCED_PLAYER_COUNT}, found ${run.playerCount}`,
      );
    }

    const rows = await database
      .selectFrom('runPlayers')
      .innerJoin('users', 'users.id', 'runPlayers.userId')
      .leftJoin('ratings', (join) =>
        join.on('ratings.format', '=', '1v1').onRef('ratings.competitorId', '=', 'users.id'),
      )
      .select(['users.id', 'users.skillLevel', 'runPlayers.sideIndex', 'ratings.rating'])
      .where('runId', '=', runId)
      .execute();
    const players = rows.map((row) => ({ ...row, rating: row.rating ?? INITIAL_RATING }));

    for (const [sideIndex, side] of balanceSides(players, Math.random).entries()) {
      const userIds = side.map((player) => player.id);
      await database
        .updateTable('runPlayers')
        .set({ sideIndex })
        .where('runId', '=', runId)
        .where('userId', 'in', userIds)
        .execute();
    }
  });
}
