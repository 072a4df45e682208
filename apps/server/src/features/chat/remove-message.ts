import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishMessage } from './publish-message';

/** Erases the text for every member. The row stays, so that sequence numbers have no gap. Idempotent. */
export async function removeMessage(transaction: TransactionContext, messageId: string): Promise<void> {
  await transaction.database
    .updateTable('messages')
    .set({ text: '', removedAt: transaction.now })
    .where('id', '=', messageId)
    .where('removedAt', 'is', null)
    .execute();
  await publishMessage(transaction, messageId);
}
