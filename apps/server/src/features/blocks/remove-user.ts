import type { TransactionContext } from '../../infrastructure/database/transaction';

export async function removeUserFromBlocks(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await database.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  const blocks = await database.deleteFrom('blocks').where('blockedId', '=', userId).returning('blockerId').execute();
  transaction.publishAccountChange(
    blocks.map((block) => block.blockerId),
    'account:blocks',
  );
}
