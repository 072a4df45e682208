import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { closeRunInvitation } from './run-invitations';
import { assertRunActive, changeRun } from './run-lock';
import { deleteWaitlistEntry, releaseRunPlayer } from './run-waitlist';

export function leaveRun(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    assertRunActive(run);
    await releaseRunPlayer(transaction, runId, viewer.id);
  });
}

export function leaveRunWaitlist(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction) => {
    await deleteWaitlistEntry(transaction, runId, viewer.id);
  });
}

export function declineRunInvitation(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction) => {
    await closeRunInvitation(transaction, runId, viewer.id);
  });
}
