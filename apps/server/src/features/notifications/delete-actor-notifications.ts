import type { NotificationTarget } from '@streetball/core/contract/notifications';
import type { TransactionContext } from '../../infrastructure/database/transaction';

/** Deletes the notifications that name or quote a player, from every inbox. `target` limits it to one subject. */
export async function deleteActorNotifications(
  transaction: TransactionContext,
  actorId: string,
  target?: NotificationTarget,
): Promise<void> {
  let query = transaction.database.deleteFrom('notifications').where('actorId', '=', actorId);
  if (target) query = query.where('targetType', '=', target.type).where('targetId', '=', target.id);
  const rows = await query.returning('userId').execute();
  transaction.publishAccountChange([...new Set(rows.map((row) => row.userId))], 'account:notifications');
}
