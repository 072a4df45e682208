import { ApiError } from '@streetball/core/contract/api-error';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { changeRun } from './run-lock';
import { insertRunPlayer } from './run-players';

export function joinRun(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    if (run.isJoined) return;
    if (run.joinRefusalReason) {
      throw new ApiError(
        run.joinRefusalReason,
        `Player ${viewer.id} cannot join run ${runId}: ${run.joinRefusalReason}`,
      );
    }
    await insertRunPlayer(transaction, runId, viewer.id);
  });
}
