import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { markRunCancelled } from './cancel-run';
import { publishRunChange } from './publish-run-change';
import { lockRuns } from './run-lock';
import { deleteRunPlayer } from './run-players';
import { buildRunActiveSql, buildUserRunSql } from './run-summaries';
import { deleteWaitlistEntry, releaseRunPlayer } from './run-waitlist';

/** Ends the user's weekly series, cancels the active runs that they host, and takes them out of the other active runs. */
export async function withdrawUserFromRuns(transaction: TransactionContext, userId: string): Promise<void> {
  const { database, now } = transaction;
  await database
    .updateTable('runSeries')
    .set({ cancelledAt: now })
    .where('hostId', '=', userId)
    .where('cancelledAt', 'is', null)
    .execute();

  for (const run of await lockRuns(transaction, sql`${buildUserRunSql(userId)} and ${buildRunActiveSql(now)}`)) {
    if (run.hostId === userId) await markRunCancelled(transaction, run);
    await deleteWaitlistEntry(transaction, run.id, userId);
    await releaseRunPlayer(transaction, run.id, userId);
    await publishRunChange(transaction, run.id);
  }
}

/** Also erases the user's notes and announcements, and the record of which runs they joined. */
export async function removeUserFromRuns(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await withdrawUserFromRuns(transaction, userId);
  for (const run of await lockRuns(transaction, buildUserRunSql(userId)))
    await deleteRunPlayer(transaction, run.id, userId);

  const hostedRunIds = database.selectFrom('runs').select('id').where('hostId', '=', userId);
  await database.deleteFrom('runAnnouncements').where('runId', 'in', hostedRunIds).execute();
  await database.updateTable('runs').set({ note: '' }).where('hostId', '=', userId).execute();
  await database.updateTable('runSeries').set({ note: '' }).where('hostId', '=', userId).execute();
  await database.deleteFrom('runWaitlistEntries').where('userId', '=', userId).execute();
  await database.deleteFrom('runRemovals').where('userId', '=', userId).execute();
  await database
    .deleteFrom('runInvitations')
    .where((where) => where.or([where('userId', '=', userId), where('inviterId', '=', userId)]))
    .execute();
}
