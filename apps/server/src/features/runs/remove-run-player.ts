import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';
import { sendRunNotification } from './run-notifications';
import { releaseRunPlayer } from './run-waitlist';

export function removeRunPlayer(
  context: ServerContext,
  viewer: Viewer,
  { runId, playerId }: RouteParsedInput<'removeRunPlayer'>,
): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    assertRunHost(run);
    assertRunActive(run);
    if (playerId === viewer.id) throw new ApiError('invalid_input', 'playerId must not be the host; call leaveRun');
    if (!(await releaseRunPlayer(transaction, runId, playerId))) return;

    await transaction.database.insertInto('runRemovals').values({ runId, userId: playerId }).execute();
    await sendRunNotification(transaction, runId, {
      recipientIds: [playerId],
      title: 'The host removed you from a run',
    });
  });
}
