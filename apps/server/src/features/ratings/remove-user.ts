import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishStandingChanges } from './court-results';
import { retireCompetitor } from './rating-rows';

/** Takes the player off every leaderboard. `rating_changes` stays, so that the opponents' ratings remain explained. */
export async function removeUserFromRatings(transaction: TransactionContext, userId: string): Promise<void> {
  await retireCompetitor(transaction, '1v1', userId);
  await publishStandingChanges(transaction, userId);
  await transaction.database.deleteFrom('courtResults').where('userId', '=', userId).execute();
}
