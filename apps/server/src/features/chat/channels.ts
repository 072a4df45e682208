import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { findMemberIds } from './membership';
import { publishMessage } from './publish-message';

interface NewChannel {
  kind: 'team' | 'match';
  refId: string;
  memberIds: string[];
}

interface SystemMessage {
  /** Holds no player's name. The app shows the current name of the actor before it. */
  text: string;
  actorId?: string;
}

/** Returns the id of the channel. */
export async function createChannel(
  transaction: TransactionContext,
  { kind, refId, memberIds }: NewChannel,
): Promise<string> {
  const { id } = await transaction.database
    .insertInto('channels')
    .values({ kind, refId, lastActivityAt: transaction.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setChannelMembers(transaction, id, memberIds);
  return id;
}

/** Replaces the members. A new member can read the history, which does not count as unread. */
export async function setChannelMembers(
  transaction: TransactionContext,
  channelId: string,
  memberIds: string[],
): Promise<void> {
  const { database } = transaction;
  const { lastSequenceNumber } = await database
    .selectFrom('channels')
    .select('lastSequenceNumber')
    .where('id', '=', channelId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const previousIds = await findMemberIds(database, channelId);
  const removedIds = previousIds.filter((id) => !memberIds.includes(id));
  const addedIds = [...new Set(memberIds)].filter((id) => !previousIds.includes(id));

  if (removedIds.length > 0) {
    await database
      .deleteFrom('channelMembers')
      .where('channelId', '=', channelId)
      .where('userId', 'in', removedIds)
      .execute();
  }
  if (addedIds.length > 0) {
    await database
      .insertInto('channelMembers')
      .values(addedIds.map((userId) => ({ channelId, userId, lastReadSequenceNumber: lastSequenceNumber })))
      .execute();
  }
  transaction.publishChange(`channel:${channelId}`);
  transaction.publishAccountChange([...previousIds, ...addedIds], 'account:chats');
}

/** A system message causes no notification: the feature that adds it sends its own. */
export async function addSystemMessage(
  transaction: TransactionContext,
  channelId: string,
  { text, actorId }: SystemMessage,
): Promise<void> {
  const { database, now } = transaction;
  const { sequenceNumber } = await database
    .updateTable('channels')
    .set((builder) => ({ lastSequenceNumber: builder('lastSequenceNumber', '+', 1), lastActivityAt: now }))
    .where('id', '=', channelId)
    .returning('lastSequenceNumber as sequenceNumber')
    .executeTakeFirstOrThrow();
  const id = randomUUID();
  await database
    .insertInto('messages')
    .values({ id, channelId, sequenceNumber, kind: 'system', senderId: actorId, text, createdAt: now })
    .execute();
  await publishMessage(transaction, id);
}
