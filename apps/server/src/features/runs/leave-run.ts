import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRunActive, changeRun } from './run-lock';
import { deleteRunPlayer } from './run-players';

export function leaveRun(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    assertRunActive(run);
    await deleteRunPlayer(transaction, runId, viewer.id);
  });
}
