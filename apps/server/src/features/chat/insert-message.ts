import type { MessageDraft } from '@streetball/core/contract/chat';
import { MESSAGE_RATE_LIMIT } from '@streetball/core/rules/chat';
import { createQueryId, PostgresQueryCompiler, sql, type RawBuilder } from 'kysely';
import type pg from 'pg';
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

function buildStatementSql(): RawBuilder<InsertResult> {
  const id = sql<string>`$1::uuid`;
  const channelId = sql<string>`$2::uuid`;
  const text = sql<string>`$3::text`;
  const sender = { id: sql<string>`$4::uuid`, isAdult: sql<boolean>`$5::boolean` };
  const now = sql<Date>`$6::timestamptz`;
  const buildTimeBefore = (durationMs: number): RawBuilder<Date> =>
    sql`${now} - ${sql.lit(durationMs)} * interval '1 millisecond'`;

  return sql`
    with checks as materialized (
      select
        exists (select from messages where id = ${id}) as is_duplicate,
        (
          select display_name from channel_members join users on users.id = channel_members.user_id
          where channel_id = ${channelId} and user_id = ${sender.id} and users.deleted_at is null
          for key share of users
        ) as sender_name,
        ${buildDirectMessageRefusedSql(channelId, sender, now)} as is_direct_message_refused,
        (
          select created_at from messages where sender_id = ${sender.id} and created_at > ${buildTimeBefore(MESSAGE_RATE_LIMIT.windowMs)}
          order by created_at desc offset ${sql.lit(MESSAGE_RATE_LIMIT.maxCount - 1)} limit 1
        ) as rate_limit_started_at
    ),
    numbered_channel as (
      update channels set last_sequence_number = last_sequence_number + 1, last_activity_at = ${now}
      from checks
      where channels.id = ${channelId} and sender_name is not null
        and not is_duplicate and not is_direct_message_refused and rate_limit_started_at is null
      returning channels.id, last_sequence_number
    ),
    inserted_message as (
      insert into messages (id, channel_id, sequence_number, kind, sender_id, text, created_at)
      select ${id}, id, last_sequence_number, 'text', ${sender.id}, ${text}, ${now} from numbered_channel
      returning id, sequence_number
    ),
    new_bursts as (
      update channel_members set burst_started_at = ${now}
      from inserted_message
      where channel_id = ${channelId} and user_id <> ${sender.id}
        and (burst_started_at is null or burst_started_at <= ${buildTimeBefore(BURST_DURATION_MS)})
        and not ${buildBlockedBetweenSql('channel_members.user_id', sender.id)}
      returning json_build_object('messageId', inserted_message.id, 'recipientId', user_id) as payload
    )
    select
      is_duplicate as "isDuplicate",
      sender_name as "senderName",
      is_direct_message_refused as "isDirectMessageRefused",
      rate_limit_started_at as "rateLimitStartedAt",
      (select sequence_number from inserted_message) as "sequenceNumber",
      to_json(array(select user_id from channel_members where channel_id = ${channelId})) as "memberIds",
      (
        select count(graphile_worker.add_job(
          ${sql.lit(messageNotificationJob.name)},
          payload,
          run_at => now() + make_interval(secs => ${sql.lit(NOTIFICATION_DELAY_SECONDS)}),
          max_attempts => ${sql.lit(messageNotificationJob.maxAttemptCount)}
        )) from new_bursts
      ) as "jobCount"
    from checks
  `;
}

// Compiled once: Kysely would spend a tenth of the CPU time of a message on compiling it again.
const STATEMENT_TEXT = new PostgresQueryCompiler().compileQuery(
  buildStatementSql().toOperationNode(),
  createQueryId(),
).sql;

/**
 * Checks, numbers and stores a message and enqueues its notifications in one statement. It is the most frequent write
 * of the server, and one statement holds the lock on the channel row for no network round trip.
 */
export async function insertMessage(
  pool: pg.Pool,
  sender: Viewer,
  { id, channelId, text }: MessageDraft,
  now: Date,
): Promise<InsertResult> {
  const values = [id, channelId, text, sender.id, sender.isAdult, now];
  const { rows } = await pool.query<InsertResult>({ name: 'insert_message', text: STATEMENT_TEXT, values });
  // `checks` has exactly one row.
  return rows[0] as InsertResult;
}
