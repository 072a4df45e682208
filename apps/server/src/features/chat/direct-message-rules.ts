import { ApiError } from '@streetball/core/contract/api-error';
import { sql, type RawBuilder } from 'kysely';
import type { SqlValue } from '../../infrastructure/database/statement';
import { buildBlockedBetweenSql } from '../blocks/block-queries';

/** True when `channelId` is a direct channel in which `sender` may not write. */
export function buildDirectMessageRefusedSql(
  channelId: SqlValue<string>,
  sender: { id: SqlValue<string>; isAdult: SqlValue<boolean> },
  now: SqlValue<Date>,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from channels
    join channel_members on channel_members.channel_id = channels.id and channel_members.user_id <> ${sender.id}
    join users as recipient on recipient.id = channel_members.user_id
    where channels.id = ${channelId} and channels.kind = 'dm' and (
      recipient.deleted_at is not null
      or recipient.suspended_at is not null
      or ${buildBlockedBetweenSql('recipient.id', sender.id)}
      -- An adult can only reply to a player under 16.
      or (${sender.isAdult} and recipient.sixteenth_birthday_at > ${now} and not exists (
        select from messages where messages.channel_id = channels.id and messages.sender_id = recipient.id
      ))
    )
  )`;
}

export function createDirectMessageRefusal(senderId: string): ApiError {
  return new ApiError('direct_message_refused', `Player ${senderId} cannot send a direct message to this recipient`);
}
