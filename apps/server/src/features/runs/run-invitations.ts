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

/** The row stays, so that the user is invited to each run at most once. */
export async function closeRunInvitation(
  transaction: TransactionContext,
  runId: string,
  userId: string,
): Promise<void> {
  await transaction.database
    .updateTable('runInvitations')
    .set({ isPending: false })
    .where('runId', '=', runId)
    .where('userId', '=', userId)
    .execute();
  transaction.publishAccountChange([userId], 'account:runs');
}
