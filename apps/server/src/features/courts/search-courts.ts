import type { CourtSummary } from '@streetball/core/contract/courts';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { NEARBY_RADIUS_METERS } from '@streetball/core/rules/geography';
import { tokenizeText } from '@streetball/core/rules/text';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from './court-queries';
import { buildCourtIdsByNameSql, buildNameMatchesSql } from './name-search';
import { buildCourtDistanceSql, buildCourtWithinRadiusSql, findCourtsWithinRadius } from './nearby-courts';

const MAX_RESULT_COUNT = 30;
// Bounds the rows that are sorted for a common word such as "park".
const MAX_DISTANT_CANDIDATE_COUNT = 200;

/** An empty query lists the nearby courts. */
export async function searchCourts(
  database: Database,
  { query, lat, lng }: RouteParsedInput<'searchCourts'>,
): Promise<CourtSummary[]> {
  const center = lat === undefined || lng === undefined ? null : { lat, lng };
  const words = tokenizeText(query);
  if (words.length === 0) {
    return center ? findCourtsWithinRadius(database, center, NEARBY_RADIUS_METERS, MAX_RESULT_COUNT) : [];
  }

  const isVisible = sql<boolean>`hidden_at is null`;
  const distantIds = buildCourtIdsByNameSql(words, isVisible, MAX_DISTANT_CANDIDATE_COUNT);
  const candidateIds = center
    ? sql`${distantIds} union all
        select id from courts
        where ${buildCourtWithinRadiusSql(center, NEARBY_RADIUS_METERS)} and ${buildNameMatchesSql(words)} and ${isVisible}`
    : distantIds;

  const rows = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where(sql<boolean>`id = any(array(${candidateIds}))`)
    .orderBy(center ? buildCourtDistanceSql(center) : sql`char_length(name), name`)
    .limit(MAX_RESULT_COUNT)
    .execute();
  return rows.map(mapCourtSummary);
}
