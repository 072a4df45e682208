import type { TransactionContext } from '../../infrastructure/database/transaction';
import { deleteActorNotifications } from './delete-actor-notifications';

/**
 * Deletes the inbox and preferences of the user, and every notification that names or quotes them. Push tokens are
 * deleted with their sessions.
 */
export async function removeUserFromNotifications(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await database.deleteFrom('notificationPreferences').where('userId', '=', userId).execute();
  await database.deleteFrom('notifications').where('userId', '=', userId).execute();
  await deleteActorNotifications(transaction, userId);
}
