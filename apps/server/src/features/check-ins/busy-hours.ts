import { tz } from '@date-fns/tz';
import type { BusyHours } from '@streetball/core/contract/check-ins';
import { BUSY_HOURS_WINDOW_DAYS, calculateBusyHours } from '@streetball/core/rules/busy-hours';
import { DAY_MS } from '@streetball/core/rules/durations';
import { format } from 'date-fns/format';
import { getHours } from 'date-fns/getHours';
import { sql } from 'kysely';
import type { QueryContext, ServerContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import { buildPresenceSql } from './presence-sql';

function formatLocalDate(time: Date, timeZone: string): string {
  return format(time, 'yyyy-MM-dd', { in: tz(timeZone) });
}

const selectHourlyCounts = defineStatement((builder, { courtId }: Placeholders<{ courtId: string }>) =>
  builder
    .selectFrom('courtHourlyCounts')
    .select(['localDate', 'localHour', 'playerCount'])
    .where('courtId', '=', courtId),
);

/** Returns null until the court has enough data. Reads at most one row for each hour of the window. */
export async function findBusyHours(
  { database, now }: QueryContext,
  court: { id: string; timeZone: string },
): Promise<BusyHours | null> {
  const hourlyCounts = await selectHourlyCounts(database, { courtId: court.id });
  if (hourlyCounts.length === 0) return null;
  return calculateBusyHours(hourlyCounts, formatLocalDate(now, court.timeZone));
}

/** Raises the count of the current hour at each court that has players. */
export async function recordHourlyCounts({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  const courts = await database
    .selectFrom(buildPresenceSql(now))
    .innerJoin('courts', 'courts.id', 'presence.courtId')
    .select((select) => ['courts.id', 'courts.timeZone', select.fn.countAll<number>().as('playerCount')])
    .groupBy('courts.id')
    .orderBy('courts.id')
    .execute();

  // Local times are computed here, because PostgreSQL can lack a time zone name that the runtime knows.
  await sql`
    insert into court_hourly_counts (court_id, local_date, local_hour, player_count)
    select * from unnest(
      ${courts.map((court) => court.id)}::uuid[],
      ${courts.map((court) => formatLocalDate(now, court.timeZone))}::date[],
      ${courts.map((court) => getHours(now, { in: tz(court.timeZone) }))}::smallint[],
      ${courts.map((court) => court.playerCount)}::integer[]
    )
    on conflict (court_id, local_date, local_hour) do update set player_count = excluded.player_count
    where excluded.player_count > court_hourly_counts.player_count
  `.execute(database);
}

/** The extra day covers the time zones whose date is behind UTC. */
export async function deleteOldHourlyCounts({ database, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.getNow().getTime() - (BUSY_HOURS_WINDOW_DAYS + 1) * DAY_MS);
  await database.deleteFrom('courtHourlyCounts').where('localDate', '<', formatLocalDate(cutoff, 'UTC')).execute();
}
