import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';

export function cancelRun(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async ({ database, now }, run) => {
    assertRunHost(run);
    if (run.status === 'cancelled') return;
    assertRunActive(run);
    await database.updateTable('runs').set({ cancelledAt: now }).where('id', '=', runId).execute();
  });
}
