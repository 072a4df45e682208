import type { ModeratedCourt } from '@streetball/core/contract/moderation-views';
import { calculateDistanceMeters } from '@streetball/core/rules/geography';
import { MAX_MERGE_DISTANCE_METERS } from '@streetball/core/rules/moderation';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
import { findCourtsWithinRadius } from '../courts/nearby-courts';

const MAX_MERGE_CANDIDATE_COUNT = 20;

export const COURT_STATUS_SQL = sql<ModeratedCourt['status']>`case
  when courts.merged_into_id is not null then 'merged'
  when courts.hidden_at is not null then 'hidden'
  else 'listed'
end`;

/** Unlike findCourt, this finds a hidden court and does not follow a merge. */
export async function findModeratedCourt(database: Database, courtId: string): Promise<ModeratedCourt | undefined> {
  const row = await database
    .selectFrom('courts')
    .leftJoin('users', 'users.id', 'courts.addedBy')
    .select(COURT_SUMMARY_COLUMNS)
    .select(['hasLights', 'surface', 'accessNotes', 'attribution', 'addedBy', 'displayName'])
    .select(COURT_STATUS_SQL.as('status'))
    .where('courts.id', '=', courtId)
    .executeTakeFirst();
  if (!row) return undefined;

  const { hasLights, surface, accessNotes, attribution, status, addedBy, displayName } = row;
  const neighbors = await findCourtsWithinRadius(database, row, MAX_MERGE_DISTANCE_METERS, MAX_MERGE_CANDIDATE_COUNT);
  return {
    type: 'court',
    ...mapCourtSummary(row),
    isNamed: row.courtName !== null,
    hasLights,
    surface,
    accessNotes,
    attribution,
    status,
    contributor: addedBy === null || displayName === null ? null : { id: addedBy, displayName },
    mergeCandidates: neighbors
      .filter((court) => court.id !== courtId)
      .map((court) => ({
        id: court.id,
        name: court.name,
        distanceMeters: Math.round(calculateDistanceMeters(row, court)),
      })),
  };
}
