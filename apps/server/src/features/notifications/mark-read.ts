import type { NotificationTarget } from '@streetball/core/contract/notifications';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';

const OFFER_TARGET_TYPES: NotificationTarget['type'][] = ['offer', 'offer_request'];

export async function markUnreadNotifications(
  transaction: TransactionContext,
  userId: string,
  condition: Expression<SqlBool>,
): Promise<void> {
  const { numUpdatedRows } = await transaction.database
    .updateTable('notifications')
    .set({ readAt: transaction.now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(condition)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) transaction.publishAccountChange([userId], 'account:notifications');
}

/** A notification that arrived after the client loaded the inbox has a higher sequence number and stays unread. */
export function markInboxRead(context: ServerContext, viewer: Viewer, throughSequenceNumber: number): Promise<void> {
  return runTransaction(context, (transaction) =>
    markUnreadNotifications(transaction, viewer.id, sql`sequence_number <= ${throughSequenceNumber}`),
  );
}

/** The types `offer` and `offer_request` both carry the id of an offer, so either one selects both. */
export function markTargetRead(context: ServerContext, viewer: Viewer, target: NotificationTarget): Promise<void> {
  const types = OFFER_TARGET_TYPES.includes(target.type) ? OFFER_TARGET_TYPES : [target.type];
  return runTransaction(context, (transaction) =>
    markUnreadNotifications(
      transaction,
      viewer.id,
      sql`target_type in (${sql.join(types)}) and target_id is not distinct from ${target.id}`,
    ),
  );
}
