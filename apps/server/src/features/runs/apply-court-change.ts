import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { markRunCancelled } from './cancel-run';
import { publishRunChange } from './publish-run-change';
import { lockRuns } from './run-lock';
import { sendRunNotification } from './run-notifications';
import { buildRunActiveSql } from './run-summaries';

export async function moveRunsToCourt(
  transaction: TransactionContext,
  fromCourtId: string,
  toCourtId: string,
): Promise<void> {
  const { database, now } = transaction;
  await database.updateTable('runSeries').set({ courtId: toCourtId }).where('courtId', '=', fromCourtId).execute();
  const activeRuns = await lockRuns(transaction, sql`runs.court_id = ${fromCourtId} and ${buildRunActiveSql(now)}`);
  await database.updateTable('runs').set({ courtId: toCourtId }).where('courtId', '=', fromCourtId).execute();
  for (const run of activeRuns) await publishRunChange(transaction, run.id);
}

/** Ends the court's weekly series and cancels its active runs. The hosts are told too, since they did not cancel. */
export async function cancelRunsAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  const { database, now } = transaction;
  await database
    .updateTable('runSeries')
    .set({ cancelledAt: now })
    .where('courtId', '=', courtId)
    .where('cancelledAt', 'is', null)
    .execute();
  for (const run of await lockRuns(transaction, sql`runs.court_id = ${courtId} and ${buildRunActiveSql(now)}`)) {
    await markRunCancelled(transaction, run);
    await sendRunNotification(transaction, run.id, {
      recipientIds: [run.hostId],
      title: 'Run cancelled: court removed',
    });
    await publishRunChange(transaction, run.id);
  }
}
