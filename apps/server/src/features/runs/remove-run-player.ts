import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';
import { deleteRunPlayer } from './run-players';

export function removeRunPlayer(
  context: ServerContext,
  viewer: Viewer,
  { runId, playerId }: RouteParsedInput<'removeRunPlayer'>,
): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    assertRunHost(run);
    assertRunActive(run);
    if (playerId === viewer.id) throw new ApiError('invalid_input', 'playerId must not be the host; call leaveRun');
    if (await deleteRunPlayer(transaction, runId, playerId)) {
      await transaction.database.insertInto('runRemovals').values({ runId, userId: playerId }).execute();
    }
  });
}
