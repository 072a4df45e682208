import { ApiError } from '@streetball/core/contract/api-error';
import type { Message } from '@streetball/core/contract/chat';
import { MESSAGE_PAGE_SIZE } from '@streetball/core/rules/chat';
import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';

type MessageFilter = (builder: ExpressionBuilder<DB, 'messages'>) => Expression<SqlBool>;

/** Returns the newest `limit` messages that match `filter`, oldest first. */
async function findMessages(database: Database, filter: MessageFilter, limit: number): Promise<Message[]> {
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .select((builder) =>
      builder.selectFrom('users').select('displayName').whereRef('users.id', '=', 'senderId').as('senderName'),
    )
    .where(filter)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
  return rows.reverse().map(({ senderId, senderName, removedAt, createdAt, ...row }) => ({
    sender: senderId === null || senderName === null ? null : { id: senderId, displayName: senderName },
    isRemoved: removedAt !== null,
    createdAt: createdAt.toISOString(),
    ...row,
  }));
}

export async function findMessagesByIds(database: Database, messageIds: string[]): Promise<Message[]> {
  if (messageIds.length === 0) return [];
  return findMessages(database, (builder) => builder('id', 'in', messageIds), messageIds.length);
}

export async function getMessage(database: Database, messageId: string): Promise<Message> {
  const [message] = await findMessagesByIds(database, [messageId]);
  if (!message) throw new ApiError('not_found', `Message ${messageId} does not exist`);
  return message;
}

/** Sequence numbers have no gaps, so a page is a closed range of the index, whatever the length of the thread. */
export function findMessagePage(database: Database, channelId: string, lastSequenceNumber: number): Promise<Message[]> {
  return findMessages(
    database,
    (builder) =>
      builder.and([
        builder('channelId', '=', channelId),
        builder.between('sequenceNumber', lastSequenceNumber - MESSAGE_PAGE_SIZE + 1, lastSequenceNumber),
      ]),
    MESSAGE_PAGE_SIZE,
  );
}
