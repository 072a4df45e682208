import type { TransactionContext } from '../../infrastructure/database/transaction';
import { retireCompetitor } from './rating-rows';

/** Takes the player off every leaderboard. `rating_changes` stays, so that the opponents' ratings remain explained. */
export async function removeUserFromRatings(transaction: TransactionContext, userId: string): Promise<void> {
  await retireCompetitor(transaction, '1v1', userId);
  const results = await transaction.database
    .deleteFrom('courtResults')
    .where('userId', '=', userId)
    .returning('courtId')
    .execute();
  for (const courtId of new Set(results.map((result) => result.courtId))) transaction.publishChange(`court:${courtId}`);
}
