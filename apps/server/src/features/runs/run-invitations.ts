import type { QueryContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';

/** Returns the ids of the users who had no invitation to the run before. */
export async function insertRunInvitations(
  { database }: TransactionContext,
  { runId, inviterId, userIds }: { runId: string; inviterId: string; userIds: string[] },
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await database
    .insertInto('runInvitations')
    .values(userIds.map((userId) => ({ runId, userId, inviterId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  return rows.map((row) => row.userId);
}

/** The row stays, so that the user is invited to each run at most once. Returns false if none was pending. */
export async function closeRunInvitation(
  transaction: TransactionContext,
  runId: string,
  userId: string,
): Promise<boolean> {
  const closedRow = await transaction.database
    .updateTable('runInvitations')
    .set({ isPending: false })
    .where('runId', '=', runId)
    .where('userId', '=', userId)
    .where('isPending', '=', true)
    .returning('userId')
    .executeTakeFirst();
  if (!closedRow) return false;
  transaction.publishAccountChange([userId], 'account:runs');
  return true;
}

/** An invited under-16 is listed only for their inviter, because they have not joined the run. */
export async function findInvitedPlayerIds(
  { database, now }: QueryContext,
  runId: string,
  viewerId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('runInvitations')
    .innerJoin('users', 'users.id', 'runInvitations.userId')
    .select('userId')
    .where('runId', '=', runId)
    .where((where) => where.or([where('inviterId', '=', viewerId), where('sixteenthBirthdayAt', '<=', now)]))
    .execute();
  return rows.map((row) => row.userId);
}
