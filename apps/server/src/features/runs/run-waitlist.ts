import type { Database } from '../../infrastructure/database/database';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { sendRunNotification } from './run-notifications';
import { deleteRunPlayer, insertRunPlayer } from './run-players';
import { buildRunActiveSql } from './run-summaries';

// The caller holds the run's row lock. Capacity is freed and refilled in one transaction, so a join cannot overtake
// the waitlist.

const selectWaitlistLength = defineStatement((builder, { runId }: Placeholders<{ runId: string }>) =>
  builder
    .selectFrom('runWaitlistEntries')
    .select((select) => select.fn.countAll<number>().as('entryCount'))
    .where('runId', '=', runId),
);

export async function countWaitlistEntries(database: Database, runId: string): Promise<number> {
  const [row] = await selectWaitlistLength(database, { runId });
  return row?.entryCount ?? 0;
}

/** Returns false if the user was not on the waitlist. */
export async function deleteWaitlistEntry(
  transaction: TransactionContext,
  runId: string,
  userId: string,
): Promise<boolean> {
  const deletedRow = await transaction.database
    .deleteFrom('runWaitlistEntries')
    .where('runId', '=', runId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();
  if (!deletedRow) return false;
  transaction.publishAccountChange([userId], 'account:runs');
  return true;
}

/** Fills the remaining capacity of an active run from its waitlist, in order. Suspended users are skipped. */
export async function promoteWaitlistedPlayers(transaction: TransactionContext, runId: string): Promise<void> {
  const { database, now } = transaction;
  const run = await database
    .selectFrom('runs')
    .select(['playerCap', 'playerCount'])
    .where('id', '=', runId)
    .where(buildRunActiveSql(now))
    .executeTakeFirst();
  if (!run) return;

  const entries = await database
    .selectFrom('runWaitlistEntries')
    .innerJoin('users', 'users.id', 'runWaitlistEntries.userId')
    .select('userId')
    .where('runId', '=', runId)
    .where('suspendedAt', 'is', null)
    .orderBy('sequenceNumber')
    .limit(run.playerCap - run.playerCount)
    .execute();
  if (entries.length === 0) return;

  const recipientIds = entries.map((entry) => entry.userId);
  for (const userId of recipientIds) {
    await deleteWaitlistEntry(transaction, runId, userId);
    await insertRunPlayer(transaction, runId, userId);
  }
  await sendRunNotification(transaction, runId, { recipientIds, title: 'A spot opened up. You’re in' });
}

/** Deletes the user from the joined list and promotes a replacement. Returns false if the user was not in the run. */
export async function releaseRunPlayer(
  transaction: TransactionContext,
  runId: string,
  userId: string,
): Promise<boolean> {
  const isDeleted = await deleteRunPlayer(transaction, runId, userId);
  if (isDeleted) await promoteWaitlistedPlayers(transaction, runId);
  return isDeleted;
}
