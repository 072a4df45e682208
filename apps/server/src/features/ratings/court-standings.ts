import type { CourtStanding } from '@streetball/core/contract/ratings';
import { COUNTED_RESULT_COUNT, COURT_WINDOW_DAY_COUNT } from '@streetball/core/rules/court-points';
import { DAY_MS } from '@streetball/core/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders, type SqlValue } from '../../infrastructure/database/statement';
import { buildEarlierTimeSql } from '../../infrastructure/database/time-sql';

interface StandingRow extends Omit<CourtStanding, 'player'> {
  userId: string;
  displayName: string;
}

/** The ranks to read. The first rank and the viewer's row are read as well. */
interface StandingsRange {
  courtId: string;
  firstRank: number;
  lastRank: number;
  viewerId: string | null;
}

export function buildCourtWindowStartSql(now: SqlValue<Date>): RawBuilder<Date> {
  return buildEarlierTimeSql(now, COURT_WINDOW_DAY_COUNT * DAY_MS);
}

/**
 * The standings of one court, computed on read because results expire with time. A suspended player is omitted.
 * `courtId` is a parameter or a column of an outer query.
 */
export function buildStandingsSql(courtId: SqlValue<string>, now: SqlValue<Date>): RawBuilder<unknown> {
  return sql`(
    select user_id,
      sum(points) as points,
      count(*) filter (where points > 0) as win_count,
      count(*) filter (where points = 0) as loss_count,
      row_number() over (
        order by sum(points) desc, max(played_at) filter (where points > 0) desc nulls last, user_id
      ) as rank
    from (
      select user_id, points, played_at,
        row_number() over (partition by user_id order by played_at desc, match_id rows unbounded preceding) as recency
      from court_results
      where court_id = ${courtId} and played_at >= ${buildCourtWindowStartSql(now)}
    ) as results
    where recency <= ${COUNTED_RESULT_COUNT}
    group by user_id
    having not exists (select from users where users.id = results.user_id and suspended_at is not null)
  )`;
}

/** Holds for the row of the standings whose player holds the crown. */
export const IS_CROWN_HOLDER_SQL = sql`(standings.rank = 1 and standings.points > 0)`;

export function isCrownHolder({ rank, points }: CourtStanding): boolean {
  return rank === 1 && points > 0;
}

const selectStandings = defineStatement(
  (
    _,
    { courtId, firstRank, lastRank, viewerId, now }: Placeholders<StandingsRange & { now: Date }>,
  ) => sql<StandingRow>`
    select standings.*, (select display_name from users where id = standings.user_id) as display_name
    from ${buildStandingsSql(courtId, now)} as standings
    where rank between ${firstRank} and ${lastRank} or rank = 1 or user_id = ${viewerId}
    order by rank
  `,
);

/** Best first. */
export async function findCourtStandings(
  { database, now }: QueryContext,
  range: StandingsRange,
): Promise<CourtStanding[]> {
  const rows = await selectStandings(database, { now, ...range });
  return rows.map(({ userId, displayName, ...standing }) => ({ player: { id: userId, displayName }, ...standing }));
}
