import type { TransactionContext } from '../../infrastructure/database/transaction';
import { deleteCheckIn } from './check-out';

/** The hourly counts stay, because they identify no user. */
export async function removeUserFromCheckIns(transaction: TransactionContext, userId: string): Promise<void> {
  await deleteCheckIn(transaction, userId);
  await transaction.database.deleteFrom('homeCourtAlerts').where('userId', '=', userId).execute();
}
