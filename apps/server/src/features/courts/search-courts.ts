import type { CourtSummary } from '@streetball/core/contract/courts';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { NEARBY_RADIUS_METERS } from '@streetball/core/rules/geography';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import {
  buildCourtDistanceSql,
  buildCourtWithinRadiusSql,
  COURT_SUMMARY_COLUMNS,
  findCourtsWithinRadius,
  mapCourtSummary,
} from './court-queries';
import { buildSearchQuery } from './search-terms';

const MAX_RESULT_COUNT = 30;
// Bounds the rows that are sorted for a common word such as "park".
const MAX_DISTANT_CANDIDATE_COUNT = 200;

/** An empty query lists the nearby courts. */
export async function searchCourts(
  database: Database,
  { query, lat, lng }: RouteParsedInput<'searchCourts'>,
): Promise<CourtSummary[]> {
  const center = lat === undefined || lng === undefined ? null : { lat, lng };
  const searchQuery = buildSearchQuery(query);
  if (searchQuery === '') {
    return center ? findCourtsWithinRadius(database, center, NEARBY_RADIUS_METERS, MAX_RESULT_COUNT) : [];
  }

  const matchesQuery = sql<boolean>`search_terms @@ ${searchQuery}::tsquery`;
  const visibleCourts = database.selectFrom('courts').where('hiddenAt', 'is', null);
  const distantIds = database
    .selectFrom(visibleCourts.select('id').where(matchesQuery).limit(MAX_DISTANT_CANDIDATE_COUNT).as('distant'))
    .select('id');
  // `is true` keeps the planner from the name index, whose entries for a common word grow with the whole table.
  const candidateIds = center
    ? distantIds.union(
        visibleCourts
          .select('id')
          .where(buildCourtWithinRadiusSql(center, NEARBY_RADIUS_METERS))
          .where(sql<boolean>`(${matchesQuery}) is true`),
      )
    : distantIds;

  const rows = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where('id', 'in', candidateIds)
    .orderBy(center ? buildCourtDistanceSql(center) : sql`char_length(name), name`)
    .limit(MAX_RESULT_COUNT)
    .execute();
  return rows.map(mapCourtSummary);
}
