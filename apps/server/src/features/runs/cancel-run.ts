import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { findRunGuestIds } from './run-audience';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';
import { sendRunNotification } from './run-notifications';

/** The caller holds the run's row lock and publishes the change. */
export async function markRunCancelled(
  transaction: TransactionContext,
  run: { id: string; hostId: string },
): Promise<void> {
  const { database, now } = transaction;
  await database.updateTable('runs').set({ cancelledAt: now }).where('id', '=', run.id).execute();
  const recipientIds = await findRunGuestIds(database, run);
  await sendRunNotification(transaction, run.id, { recipientIds, title: 'Run cancelled' });
}

export function cancelRun(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    assertRunHost(run);
    if (run.status === 'cancelled') return;
    assertRunActive(run);
    await markRunCancelled(transaction, { id: runId, hostId: viewer.id });
  });
}
