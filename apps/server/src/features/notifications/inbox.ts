import type { RouteOutput } from '@streetball/core/contract/routes';
import { MAX_UNREAD_NOTIFICATION_COUNT, NOTIFICATION_PAGE_SIZE } from '@streetball/core/rules/notifications';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

export function buildUnreadCountSql(userIdColumn: string): RawBuilder<number> {
  return sql`(
    select count(*)::integer from (
      select from notifications as unread
      where unread.user_id = ${sql.ref(userIdColumn)} and unread.read_at is null
      limit ${MAX_UNREAD_NOTIFICATION_COUNT}
    ) as capped
  )`;
}

export function countUnreadNotifications(database: Database, userId: string): Promise<{ unreadCount: number }> {
  return database
    .selectFrom('users')
    .select(buildUnreadCountSql('users.id').as('unreadCount'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function listNotifications(
  database: Database,
  userId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<RouteOutput<'listNotifications'>> {
  const rows = await database
    .selectFrom('notifications')
    .leftJoin('users as actors', 'actors.id', 'notifications.actorId')
    .selectAll('notifications')
    .select('actors.displayName as actorName')
    .where('userId', '=', userId)
    .where('sequenceNumber', '<', cursor)
    .orderBy('sequenceNumber', 'desc')
    .limit(NOTIFICATION_PAGE_SIZE + 1)
    .execute();

  const notifications = rows.slice(0, NOTIFICATION_PAGE_SIZE).map((row) => ({
    id: row.id,
    sequenceNumber: row.sequenceNumber,
    category: row.category,
    target: { type: row.targetType, id: row.targetId },
    title: row.title,
    body: row.body,
    actor: row.actorId !== null && row.actorName !== null ? { id: row.actorId, displayName: row.actorName } : null,
    eventCount: row.eventCount,
    createdAt: row.createdAt.toISOString(),
    isRead: row.readAt !== null,
  }));
  const lastNotification = rows.length > NOTIFICATION_PAGE_SIZE ? notifications.at(-1) : undefined;
  return { notifications, nextCursor: lastNotification?.sequenceNumber ?? null };
}
