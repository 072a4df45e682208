import type { ChannelSummary } from '@streetball/core/contract/chat';
import { MAX_LISTED_CHANNEL_COUNT, MAX_UNREAD_COUNT } from '@streetball/core/rules/chat';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBySql } from '../blocks/block-queries';
import { buildCounterpartSql } from './counterpart-sql';
import { findMessagesByIds } from './message-queries';

/** Opening a direct channel shows nothing to the other player until a message is sent. */
export const IS_LISTED_CHANNEL_SQL = sql<boolean>`(channels.kind <> 'dm' or channels.last_sequence_number > 0)`;

function buildUnreadCountSql(viewerId: string): RawBuilder<number> {
  return sql<number>`(
    select count(*) from messages as unread
    where unread.channel_id = channels.id
      and unread.sequence_number > greatest(last_read_sequence_number, last_sequence_number - ${MAX_UNREAD_COUNT})
      and unread.sender_id is distinct from ${viewerId}
      and unread.removed_at is null
      and not ${buildBlockedBySql('unread.senderId', viewerId)}
  )`;
}

export async function listChannels(database: Database, viewer: Viewer): Promise<ChannelSummary[]> {
  const recentChannels = database
    .selectFrom('channelMembers')
    .innerJoin('channels', 'channels.id', 'channelMembers.channelId')
    .select(['id', 'kind', 'refId', 'lastSequenceNumber', 'lastActivityAt', 'lastReadSequenceNumber'])
    .where('userId', '=', viewer.id)
    .where(IS_LISTED_CHANNEL_SQL)
    .orderBy('lastActivityAt', 'desc')
    .limit(MAX_LISTED_CHANNEL_COUNT);
  const rows = await database
    .selectFrom(recentChannels.as('channels'))
    .leftJoin('messages', (join) =>
      join.onRef('messages.channelId', '=', 'channels.id').onRef('sequenceNumber', '=', 'lastSequenceNumber'),
    )
    .select(['channels.id', 'channels.kind', 'refId', 'lastActivityAt', 'lastReadSequenceNumber'])
    .select([
      'messages.id as lastMessageId',
      buildCounterpartSql(viewer.id).as('counterpart'),
      buildUnreadCountSql(viewer.id).as('unreadCount'),
      buildBlockedBySql('messages.senderId', viewer.id).as('isLastSenderBlocked'),
    ])
    .orderBy('lastActivityAt', 'desc')
    .orderBy('channels.id')
    .execute();

  const lastMessageIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const lastMessages = await findMessagesByIds(database, lastMessageIds);
  return rows.map(({ lastMessageId, lastActivityAt, ...row }) => ({
    lastActivityAt: lastActivityAt.toISOString(),
    lastMessage: lastMessages.find((message) => message.id === lastMessageId) ?? null,
    ...row,
  }));
}
