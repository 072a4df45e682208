import type { NotificationTarget } from '@streetball/core/contract/notifications';
import { isBroadcastCategory, type NotificationCategory } from '@streetball/core/rules/notifications';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { markUnreadNotifications } from './mark-read';
import { buildCategoryEnabledSql } from './preferences';
import { queuePushes } from './queue-pushes';

export interface NotificationInput {
  /** Duplicates, deleted users and suspended users are skipped. Applying blocks is up to the caller. */
  recipientIds: string[];
  category: NotificationCategory;
  target: NotificationTarget;
  title: string;
  body: string;
  /** The one player whom `title` or `body` names or quotes. Deleting that player deletes the notification. */
  actorId?: string | null;
  /** No push is delivered after this time. The notification stays in the inbox. */
  expiresAt?: Date | null;
  /** An unread notification with the same key is overwritten and is not pushed again. */
  collapseKey?: string | null;
}

interface StoredNotification {
  id: string;
  userId: string;
  eventCount: number;
}

async function upsertNotifications(
  { database, now }: TransactionContext,
  input: NotificationInput,
): Promise<StoredNotification[]> {
  const { recipientIds, category, target, title, body, actorId = null, expiresAt = null, collapseKey = null } = input;
  // Id order prevents deadlocks between concurrent upserts. The row lock skips a user who is being deleted.
  const { rows } = await sql<StoredNotification>`
    insert into notifications
      (user_id, category, target_type, target_id, title, body, actor_id, collapse_key, created_at, expires_at)
    select
      users.id, ${category}, ${target.type}, ${target.id}, ${title}, ${body}, ${actorId}, ${collapseKey}, ${now},
      ${expiresAt}
    from users
    where users.id = any(${recipientIds}) and users.deleted_at is null and users.suspended_at is null
      and ${isBroadcastCategory(category) ? buildCategoryEnabledSql('users.id', category) : sql`true`}
    order by users.id
    for key share
    on conflict (user_id, collapse_key) where read_at is null do update set
      sequence_number = excluded.sequence_number,
      target_type = excluded.target_type,
      target_id = excluded.target_id,
      title = excluded.title,
      body = excluded.body,
      actor_id = excluded.actor_id,
      created_at = excluded.created_at,
      expires_at = excluded.expires_at,
      event_count = notifications.event_count + 1
    returning id, user_id, event_count
  `.execute(database);
  return rows;
}

/** Stores a notification for each recipient and queues its pushes. Both exist only if the transaction commits. */
export async function createNotifications(transaction: TransactionContext, input: NotificationInput): Promise<void> {
  if (input.recipientIds.length === 0) return;
  const notifications = await upsertNotifications(transaction, input);
  const insertedIds = notifications.filter(({ eventCount }) => eventCount === 1).map(({ id }) => id);
  await queuePushes(transaction, insertedIds, input.category);
  transaction.publishAccountChange(
    notifications.map(({ userId }) => userId),
    'account:notifications',
  );
}

/** The next notification with `collapseKey` is then a new one, with its own push. */
export async function markNotificationsRead(
  transaction: TransactionContext,
  userId: string,
  collapseKey: string,
): Promise<void> {
  await markUnreadNotifications(transaction, userId, sql`collapse_key = ${collapseKey}`);
}
