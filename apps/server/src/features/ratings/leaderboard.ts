import type { Leaderboard, LeaderboardEntry } from '@streetball/core/contract/ratings';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Format } from '@streetball/core/rules/rating';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import { COMPETITOR_TABLES, mapRatedRow, type RatedRow } from './competitors';

export const LEADERBOARD_PAGE_SIZE = 50;

/** Best first. The cost of a rank depends on the number of distinct ratings, not on the number of competitors. */
async function queryEntries(
  database: Database,
  format: Format,
  condition: RawBuilder<unknown>,
  maxCount: number,
): Promise<LeaderboardEntry[]> {
  const { rows } = await sql<RatedRow & Pick<LeaderboardEntry, 'rank' | 'homeCourtName'>>`
    with page as (
      select * from ratings
      where format = ${format} and is_listed and ${condition}
      order by rating desc, competitor_id desc
      limit ${maxCount}
    ), ranks as materialized (
      select rating, sum(competitor_count) over (order by rating desc) - competitor_count + 1 as rank
      from rating_counts
      where format = ${format} and rating >= (select min(rating) from page)
    )
    select competitors.id, competitors.name, rating, win_count, loss_count, rank, courts.name as home_court_name
    from page
    join ranks using (rating)
    join ${COMPETITOR_TABLES[format]} as competitors on competitors.id = page.competitor_id
    left join courts on courts.id = competitors.home_court_id
    order by rating desc, competitor_id desc
  `.execute(database);
  return rows.map((row) => ({ rank: row.rank, homeCourtName: row.homeCourtName, ...mapRatedRow(format, row) }));
}

/** A competitor that is not on the leaderboard is omitted. */
export function findLeaderboardEntries(database: Database, format: Format, ids: string[]): Promise<LeaderboardEntry[]> {
  return queryEntries(database, format, sql`competitor_id = any(${ids}::uuid[])`, ids.length);
}

async function findViewerCompetitorIds(database: Database, viewer: Viewer, format: Format): Promise<string[]> {
  if (format === '1v1') return [viewer.id];
  const memberships = await database
    .selectFrom('teamMembers')
    .select('teamId')
    .where((where) => where.and({ userId: viewer.id, status: 'active' }))
    .execute();
  return memberships.map((membership) => membership.teamId);
}

/** A cursor is the rating and the id of the last entry of the previous page. */
function buildCursorSql(cursor: string | undefined): RawBuilder<unknown> {
  if (cursor === undefined) return sql`true`;
  const [rating, id] = cursor.split('_');
  return sql`(rating, competitor_id) < (${rating}::integer, ${id}::uuid)`;
}

export async function getLeaderboard(
  database: Database,
  viewer: Viewer,
  { format, cursor }: RouteParsedInput<'getLeaderboard'>,
): Promise<Leaderboard> {
  const entries = await queryEntries(database, format, buildCursorSql(cursor), LEADERBOARD_PAGE_SIZE + 1);
  const lastEntry = entries.length > LEADERBOARD_PAGE_SIZE ? entries[LEADERBOARD_PAGE_SIZE - 1] : undefined;
  const viewerIds = await findViewerCompetitorIds(database, viewer, format);
  return {
    entries: entries.slice(0, LEADERBOARD_PAGE_SIZE),
    viewerEntries: await findLeaderboardEntries(database, format, viewerIds),
    nextCursor: lastEntry ? `${lastEntry.rating}_${lastEntry.id}` : null,
  };
}
