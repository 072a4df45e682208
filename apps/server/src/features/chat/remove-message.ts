import type { TransactionContext } from '../../infrastructure/database/transaction';
import { deleteActorNotifications } from '../notifications/delete-actor-notifications';
import { publishMessage } from './publish-message';

/** Erases the text for every member. The row stays, so that sequence numbers have no gap. Idempotent. */
export async function removeMessage(transaction: TransactionContext, messageId: string): Promise<void> {
  const message = await transaction.database
    .updateTable('messages')
    .set({ text: '', removedAt: transaction.now })
    .where('id', '=', messageId)
    .where('removedAt', 'is', null)
    .returning(['senderId', 'channelId'])
    .executeTakeFirst();
  // A notification may quote the text.
  if (message?.senderId) {
    await deleteActorNotifications(transaction, message.senderId, { type: 'chat', id: message.channelId });
  }
  await publishMessage(transaction, messageId);
}
