import type { TransactionContext } from '../../infrastructure/database/transaction';

/** Erases the text of the user's messages. Direct channels keep the membership, which names their other side. */
export async function removeUserFromChat(transaction: TransactionContext, userId: string): Promise<void> {
  const { database, now } = transaction;
  // Sending takes a key-share lock on this row, so no message commits between the erasure and the deletion.
  await database.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();

  const members = await database
    .selectFrom('channelMembers as own')
    .innerJoin('channelMembers as other', 'other.channelId', 'own.channelId')
    .select(['other.channelId', 'other.userId'])
    .where('own.userId', '=', userId)
    .execute();
  await database
    .updateTable('messages')
    .set({ text: '', removedAt: now })
    .where('senderId', '=', userId)
    .where('kind', '=', 'text')
    .where('removedAt', 'is', null)
    .execute();
  await database
    .deleteFrom('channelMembers')
    .using('channels')
    .whereRef('channels.id', '=', 'channelMembers.channelId')
    .where('channels.kind', '!=', 'dm')
    .where('userId', '=', userId)
    .execute();

  for (const { channelId } of members) transaction.publishChange(`channel:${channelId}`);
  transaction.publishAccountChange([...new Set(members.map((member) => member.userId))], 'account:chats');
}
