import type { TransactionContext } from '../../infrastructure/database/transaction';

/** Refreshes the report queue and the audit log on every moderator's devices. */
export async function publishModerationChange(transaction: TransactionContext): Promise<void> {
  const moderators = await transaction.database
    .selectFrom('users')
    .select('id')
    .where('isModerator', '=', true)
    .execute();
  transaction.publishAccountChange(
    moderators.map((moderator) => moderator.id),
    'account:moderation',
  );
}
