import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { deleteCheckIn } from './check-out';

/** Each hour keeps the higher of the two courts' peaks, because a player may have been counted at both. */
export async function moveCheckInsToCourt(
  transaction: TransactionContext,
  fromCourtId: string,
  toCourtId: string,
): Promise<void> {
  const { database } = transaction;
  await database.updateTable('checkIns').set({ courtId: toCourtId }).where('courtId', '=', fromCourtId).execute();
  await sql`
    with moved as (delete from court_hourly_counts where court_id = ${fromCourtId} returning *)
    insert into court_hourly_counts (court_id, local_date, local_hour, player_count)
    select ${toCourtId}, local_date, local_hour, player_count from moved
    on conflict (court_id, local_date, local_hour)
    do update set player_count = greatest(court_hourly_counts.player_count, excluded.player_count)
  `.execute(database);
}

export async function deleteCheckInsAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  const checkIns = await transaction.database
    .selectFrom('checkIns')
    .select('userId')
    .where('courtId', '=', courtId)
    .execute();
  for (const { userId } of checkIns) await deleteCheckIn(transaction, userId);
}
