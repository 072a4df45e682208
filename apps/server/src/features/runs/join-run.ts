import { ApiError } from '@streetball/core/contract/api-error';
import type { Run, RunSummary } from '@streetball/core/contract/runs';
import { MAX_WAITLIST_LENGTH } from '@streetball/core/rules/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { closeRunInvitation } from './run-invitations';
import { changeRun } from './run-lock';
import { insertRunPlayer } from './run-players';
import { countWaitlistEntries, deleteWaitlistEntry } from './run-waitlist';

async function addViewerToRun(transaction: TransactionContext, viewer: Viewer, run: RunSummary): Promise<void> {
  const { id: runId, joinRefusalReason } = run;
  if (run.isJoined) return;
  if (joinRefusalReason) {
    throw new ApiError(joinRefusalReason, `Player ${viewer.id} cannot join run ${runId}: ${joinRefusalReason}`);
  }
  await insertRunPlayer(transaction, runId, viewer.id);
  if (run.isInvited) await closeRunInvitation(transaction, runId, viewer.id);
  // An entry can outlast free capacity when promotion skipped it during a suspension.
  if (run.waitlistPosition !== null) await deleteWaitlistEntry(transaction, runId, viewer.id);
}

export function joinRun(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, (transaction, run) => addViewerToRun(transaction, viewer, run));
}

/** Joins the run itself if capacity was freed after the viewer saw it full. */
export function joinRunWaitlist(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    const { database } = transaction;
    if (run.joinRefusalReason !== 'run_full') return addViewerToRun(transaction, viewer, run);
    if (run.waitlistPosition !== null) return;
    if ((await countWaitlistEntries(database, runId)) >= MAX_WAITLIST_LENGTH) {
      throw new ApiError('waitlist_full', `The waitlist of run ${runId} has ${MAX_WAITLIST_LENGTH} entries`);
    }
    await database.insertInto('runWaitlistEntries').values({ runId, userId: viewer.id }).execute();
    if (run.isInvited) await closeRunInvitation(transaction, runId, viewer.id);
  });
}
