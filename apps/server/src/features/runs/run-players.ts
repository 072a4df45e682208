import type { TransactionContext } from '../../infrastructure/database/transaction';

// Only these functions write run_players, so runs.player_count always equals its row count.
// The caller holds the run's row lock.

async function changePlayerCount({ database }: TransactionContext, runId: string, delta: number): Promise<void> {
  await database
    .updateTable('runs')
    .set((expression) => ({ playerCount: expression('playerCount', '+', delta) }))
    .where('id', '=', runId)
    .execute();
}

export async function insertRunPlayer(transaction: TransactionContext, runId: string, userId: string): Promise<void> {
  await transaction.database.insertInto('runPlayers').values({ runId, userId, joinedAt: transaction.now }).execute();
  await changePlayerCount(transaction, runId, 1);
}

/** Returns false if the user was not in the run. */
export async function deleteRunPlayer(
  transaction: TransactionContext,
  runId: string,
  userId: string,
): Promise<boolean> {
  const deletedRow = await transaction.database
    .deleteFrom('runPlayers')
    .where('runId', '=', runId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();
  if (!deletedRow) return false;
  await changePlayerCount(transaction, runId, -1);
  transaction.publishAccountChange([userId], 'account:runs');
  return true;
}
