import type { Database } from '../../infrastructure/database/database';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import type { TransactionContext } from '../../infrastructure/database/transaction';

// Only these functions insert or delete rows of run_players, so runs.player_count always equals the row count.
// The caller holds the run's row lock.

export interface RunPlayer {
  id: string;
  displayName: string;
  skillLevel: number;
  sixteenthBirthdayAt: Date;
  sideIndex: number | null;
}

const selectRunPlayers = defineStatement((builder, { runId }: Placeholders<{ runId: string }>) =>
  builder
    .selectFrom('runPlayers')
    .innerJoin('users', 'users.id', 'runPlayers.userId')
    .select(['users.id', 'displayName', 'skillLevel', 'sixteenthBirthdayAt', 'sideIndex'])
    .where('runId', '=', runId)
    .orderBy('joinedAt')
    .orderBy('users.id'),
);

/** In order of joining. */
export function findRunPlayers(database: Database, runId: string): Promise<RunPlayer[]> {
  return selectRunPlayers(database, { runId });
}

export async function findRunPlayerIds(
  database: Database,
  runId: string,
  { excludedId }: { excludedId?: string } = {},
): Promise<string[]> {
  const rows = await database.selectFrom('runPlayers').select('userId').where('runId', '=', runId).execute();
  return rows.map((row) => row.userId).filter((userId) => userId !== excludedId);
}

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
