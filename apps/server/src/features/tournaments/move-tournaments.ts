import type { TransactionContext } from '../../infrastructure/database/transaction';

/** For a court merge. The caller publishes the change of both courts. */
export async function moveTournamentsToCourt(
  transaction: TransactionContext,
  fromCourtId: string,
  toCourtId: string,
): Promise<void> {
  const tournaments = await transaction.database
    .updateTable('tournaments')
    .set({ courtId: toCourtId })
    .where('courtId', '=', fromCourtId)
    .returning('id')
    .execute();
  for (const { id } of tournaments) transaction.publishChange(`tournament:${id}`);
}
