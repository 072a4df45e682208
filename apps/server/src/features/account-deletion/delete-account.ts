import { MINUTE_MS } from '@streetball/core/rules/durations';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { RETENTION_TABLE } from './retention-table';

const REPETITION_WINDOW_MS = 5 * MINUTE_MS;

/** Applies the whole retention table in one transaction. It is idempotent. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    // Serialises deletions of one user. A stronger lock would deadlock with writes whose foreign keys reference the row.
    await transaction.database.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    for (const { removeUser } of RETENTION_TABLE) await removeUser(transaction, userId);
  });
}

/** A request that was authenticated just before a deletion can commit after it. This erases what it wrote. */
export async function repeatRecentDeletions(context: ServerContext): Promise<void> {
  const users = await context.database
    .selectFrom('users')
    .select('id')
    .where('deletedAt', '>', new Date(context.clock.getNow().getTime() - REPETITION_WINDOW_MS))
    .execute();
  await processRows(context, users, ({ id }) => deleteAccount(context, id));
}
