import type { TransactionContext } from '../../infrastructure/database/transaction';
import { changeRatings } from './rating-rows';

/** Undoes retireCompetitor, unless the player is still deleted, suspended or under 16. */
export async function relistEligiblePlayer(transaction: TransactionContext, userId: string): Promise<void> {
  const { database, now } = transaction;
  const eligibleIds = database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where('sixteenthBirthdayAt', '<=', now);
  await changeRatings(transaction, '1v1', [userId], () =>
    database
      .updateTable('ratings')
      .set({ isRetired: false })
      .where('format', '=', '1v1')
      .where('competitorId', 'in', eligibleIds)
      .execute(),
  );
}
