import { sql, type Expression, type SqlBool } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { publishCourtChange } from '../courts/publish-court-change';

async function deleteCheckIns(transaction: TransactionContext, condition: Expression<SqlBool>): Promise<void> {
  const courts = await transaction.database
    .with('deleted', (database) => database.deleteFrom('checkIns').where(condition).returning('courtId'))
    .selectFrom('deleted')
    .innerJoin('courts', 'courts.id', 'deleted.courtId')
    .select(['courts.id', 'lat', 'lng'])
    .distinct()
    .execute();
  for (const court of courts) publishCourtChange(transaction, court);
}

export function deleteCheckIn(transaction: TransactionContext, userId: string): Promise<void> {
  return deleteCheckIns(transaction, sql`user_id = ${userId}`);
}

export function checkOut(context: ServerContext, viewer: Viewer): Promise<void> {
  return runTransaction(context, (transaction) => deleteCheckIn(transaction, viewer.id));
}

/** Queries ignore an expired check-in already. Deleting it leaves no location history, and refreshes open maps. */
export function deleteExpiredCheckIns(context: ServerContext): Promise<void> {
  return runTransaction(context, (transaction) => deleteCheckIns(transaction, sql`expires_at <= ${transaction.now}`));
}
