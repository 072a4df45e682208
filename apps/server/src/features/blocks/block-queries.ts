import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { SqlValue } from '../../infrastructure/database/statement';

/** True when either player has blocked the other. */
export async function isBlockedBetween(database: Database, userId: string, otherUserId: string): Promise<boolean> {
  const block = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', [userId, otherUserId])
    .where('blockedId', 'in', [userId, otherUserId])
    .executeTakeFirst();
  return block !== undefined;
}

/** True for a row whose `userIdColumn`, such as 'runs.hostId', has blocked `userId` or is blocked by `userId`. */
export function buildBlockedBetweenSql(userIdColumn: string, userId: SqlValue<string>): RawBuilder<boolean> {
  const otherUserId = sql.ref(userIdColumn);
  return sql<boolean>`(
    exists (select from blocks where blocks.blocker_id = ${userId} and blocks.blocked_id = ${otherUserId})
    or exists (select from blocks where blocks.blocked_id = ${userId} and blocks.blocker_id = ${otherUserId})
  )`;
}

/** True for a row whose `userIdColumn` is blocked by `blockerId`. Unlike the two-way check, it is safe to disclose. */
export function buildBlockedBySql(userIdColumn: string, blockerId: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from blocks where blocks.blocker_id = ${blockerId} and blocks.blocked_id = ${sql.ref(userIdColumn)}
  )`;
}
