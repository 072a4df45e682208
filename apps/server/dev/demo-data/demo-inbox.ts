import { sql } from 'kysely';
import type { DemoContext } from './demo-context';

const UNREAD_COUNT = 4;

/** The other loaders move the clock back and forth. This puts each inbox in time order and reads all but the latest. */
export async function arrangeDemoInboxes({ context, now, players }: DemoContext): Promise<void> {
  const playerIds = Object.values(players).map((player) => player.id);
  await sql`
    update notifications
    set sequence_number = ordered.sequence_number,
      read_at = coalesce(read_at, case when recency > ${UNREAD_COUNT} then ${now}::timestamptz end)
    from (
      select id, row_number() over (order by created_at) as sequence_number,
        row_number() over (partition by user_id order by created_at desc) as recency
      from notifications where user_id = any(${playerIds}::uuid[])
    ) as ordered
    where notifications.id = ordered.id
  `.execute(context.database);
}
