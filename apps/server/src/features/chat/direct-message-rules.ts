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
  // In one join, the planner would read every member of a team or match channel before it checks the kind.
  return sql<boolean>`((select kind from channels where id = ${channelId}) is not distinct from 'dm' and exists (
    select from channel_members join users as recipient on recipient.id = channel_members.user_id
    where channel_members.channel_id = ${channelId} and recipient.id <> ${sender.id} and (
      recipient.deleted_at is not null
      or recipient.suspended_at is not null
      or ${buildBlockedBetweenSql('recipient.id', sender.id)}
      -- An adult can only reply to a player under 16.
      or (${sender.isAdult} and recipient.sixteenth_birthday_at > ${now} and not exists (
        select from messages where messages.channel_id = ${channelId} and messages.sender_id = recipient.id
      ))
    )
  ))`;
}

export function createDirectMessageRefusal(senderId: string): ApiError {
  return new ApiError('direct_message_refused', `Player ${senderId} cannot send a direct message to this recipient`);
}
