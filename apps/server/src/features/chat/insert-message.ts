import type { MessageDraft } from '@streetball/core/contract/chat';
import { MESSAGE_RATE_LIMIT } from '@streetball/core/rules/chat';
import { sql, type RawBuilder } from 'kysely';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import type { BatchValues, StatementBatcher } from '../../infrastructure/database/statement-batcher';
import { buildEarlierTimeSql } from '../../infrastructure/database/time-sql';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { buildDirectMessageRefusedSql } from './direct-message-rules';
import { BURST_DURATION_MS, messageNotificationJob, NOTIFICATION_DELAY_SECONDS } from './notify-message';

export interface InsertResult {
  /** Null when one of the checks below prevented the insert. */
  sequenceNumber: number | null;
  memberIds: string[];
  isDuplicate: boolean;
  /** The current display name. Null when the sender is not a member. */
  senderName: string | null;
  isDirectMessageRefused: boolean;
  /** Set when the sender is at the rate limit: the time of the message that must leave the window first. */
  rateLimitStartedAt: Date | null;
}

function buildInsertSql({ inputsJson, lockTimeoutMs }: Placeholders<BatchValues>): RawBuilder<InsertResult> {
  const sender = { id: sql<string>`draft.sender_id`, isAdult: sql<boolean>`draft.is_sender_adult` };
  const now = sql<Date>`draft.created_at`;

  return sql`
    with checked_drafts as materialized (
      select
        draft.*,
        exists (select from messages where id = draft.id) as is_duplicate,
        (
          select display_name from channel_members join users on users.id = channel_members.user_id
          where channel_id = draft.channel_id and user_id = draft.sender_id and users.deleted_at is null
          for key share of users
        ) as sender_name,
        ${buildDirectMessageRefusedSql(sql`draft.channel_id`, sender, now)} as is_direct_message_refused,
        (
          select created_at from messages
          where sender_id = draft.sender_id and created_at > ${buildEarlierTimeSql(now, MESSAGE_RATE_LIMIT.windowMs)}
          order by created_at desc offset ${sql.lit(MESSAGE_RATE_LIMIT.maxCount - 1)} limit 1
        ) as rate_limit_started_at
      -- Every lock is taken for a row of this join, and so after the timeout is set.
      from set_config('lock_timeout', ${lockTimeoutMs}, true), rows from (
        json_to_recordset(${inputsJson}) as (
          id uuid, "channelId" uuid, text text, "senderId" uuid, "isSenderAdult" boolean, "createdAt" timestamptz
        )
      ) with ordinality as draft (id, channel_id, text, sender_id, is_sender_adult, created_at, input_number)
    ),
    numbered_drafts as (
      update channels set last_sequence_number = last_sequence_number + 1, last_activity_at = draft.created_at
      from checked_drafts as draft
      where channels.id = draft.channel_id and sender_name is not null
        and not is_duplicate and not is_direct_message_refused and rate_limit_started_at is null
      returning draft.*, last_sequence_number as sequence_number
    ),
    inserted_messages as (
      insert into messages (id, channel_id, sequence_number, kind, sender_id, text, created_at)
      select id, channel_id, sequence_number, 'text', sender_id, text, created_at from numbered_drafts
    ),
    new_bursts as (
      update channel_members set burst_started_at = draft.created_at
      from numbered_drafts as draft
      where channel_members.channel_id = draft.channel_id and user_id <> draft.sender_id
        and (burst_started_at is null or burst_started_at <= ${buildEarlierTimeSql(now, BURST_DURATION_MS)})
        and not ${buildBlockedBetweenSql('channel_members.user_id', sender.id)}
      returning json_build_object('messageId', draft.id, 'recipientId', user_id) as payload
    )
    select
      draft.is_duplicate, draft.sender_name, draft.is_direct_message_refused, draft.rate_limit_started_at,
      numbered_drafts.sequence_number,
      to_json(array(select user_id from channel_members where channel_id = draft.channel_id)) as member_ids,
      -- Uncorrelated, so it runs once for the batch.
      (
        select count(graphile_worker.add_job(
          ${sql.lit(messageNotificationJob.name)},
          payload,
          run_at => now() + make_interval(secs => ${sql.lit(NOTIFICATION_DELAY_SECONDS)}),
          max_attempts => ${sql.lit(messageNotificationJob.maxAttemptCount)}
        )) from new_bursts
      ) as job_count
    from checked_drafts as draft left join numbered_drafts using (input_number)
    order by input_number
  `;
}

const insertMessages = defineStatement<BatchValues, InsertResult>((_, placeholders) => buildInsertSql(placeholders));

/**
 * Checks, numbers and stores a message and enqueues its notifications in one statement, which the concurrent messages
 * of other channels share. One statement holds the lock on the channel row for no network round trip.
 */
export function insertMessage(
  statementBatcher: StatementBatcher,
  sender: Viewer,
  { id, channelId, text }: MessageDraft,
  createdAt: string,
): Promise<InsertResult> {
  const input = { id, channelId, text, senderId: sender.id, isSenderAdult: sender.isAdult, createdAt };
  return statementBatcher.executeStatement(insertMessages, channelId, input);
}
