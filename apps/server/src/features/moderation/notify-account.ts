import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createNotifications } from '../notifications/create-notifications';

/** Tells a player what a moderator did to their account or content. It names neither the moderator nor a reporter. */
export async function notifyAccount(
  transaction: TransactionContext,
  userId: string,
  text: { title: string; body: string },
): Promise<void> {
  await createNotifications(transaction, {
    ...text,
    recipientIds: [userId],
    category: 'account',
    target: { type: 'none', id: null },
  });
}
