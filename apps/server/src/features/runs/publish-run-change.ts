import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishCourtChange } from '../courts/publish-court-change';

export async function publishRunChange(transaction: TransactionContext, runId: string): Promise<void> {
  const { database } = transaction;
  const { hostId, ...court } = await database
    .selectFrom('runs')
    .innerJoin('courts', 'courts.id', 'runs.courtId')
    .select(['runs.hostId', 'courts.id', 'courts.lat', 'courts.lng'])
    .where('runs.id', '=', runId)
    .executeTakeFirstOrThrow();
  const players = await database.selectFrom('runPlayers').select('userId').where('runId', '=', runId).execute();

  transaction.publishChange(`run:${runId}`);
  transaction.publishAccountChange([...new Set([hostId, ...players.map((player) => player.userId)])], 'account:runs');
  publishCourtChange(transaction, court);
}
