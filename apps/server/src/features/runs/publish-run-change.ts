import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishCourtChange } from '../courts/publish-court-change';
import { findRunAudienceIds } from './run-audience';

export async function publishRunChange(transaction: TransactionContext, runId: string): Promise<void> {
  const { database } = transaction;
  const court = await database
    .selectFrom('runs')
    .innerJoin('courts', 'courts.id', 'runs.courtId')
    .select(['courts.id', 'courts.lat', 'courts.lng'])
    .where('runs.id', '=', runId)
    .executeTakeFirstOrThrow();

  transaction.publishChange(`run:${runId}`);
  transaction.publishAccountChange(await findRunAudienceIds(database, runId), 'account:runs');
  publishCourtChange(transaction, court);
}
