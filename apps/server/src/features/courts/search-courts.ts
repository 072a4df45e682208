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
const MAX_DISTANT_CANDIDATE_COUNT = 500;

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

  const matchingIds = database
    .selectFrom('courts')
    .select('id')
    .where(sql<boolean>`search_terms @@ ${searchQuery}::tsquery`)
    .where('hiddenAt', 'is', null);
  const distantIds = database.selectFrom(matchingIds.limit(MAX_DISTANT_CANDIDATE_COUNT).as('distant')).select('id');
  const candidateIds = center
    ? distantIds.union(matchingIds.where(buildCourtWithinRadiusSql(center, NEARBY_RADIUS_METERS)))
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
