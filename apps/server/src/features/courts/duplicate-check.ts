import { ApiError } from '@streetball/core/contract/api-error';
import { areCourtNamesSimilar, DUPLICATE_COURT_RADIUS_METERS } from '@streetball/core/rules/court-names';
import { calculateBoundingBoxes, type Coordinates } from '@streetball/core/rules/geography';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from './court-queries';
import { buildCourtDistanceSql, buildCourtWithinRadiusSql } from './nearby-courts';

const LATITUDE_BAND_LOCK_CLASS = 1;
const BANDS_PER_DEGREE = 1000;

/**
 * A court that does not exist yet has no row to lock. Instead, this locks the latitude bands (111 m each) that the
 * duplicate radius intersects, in ascending order. Two positions within that radius always share a band.
 */
export async function lockCourtPositions(database: Database, positions: Coordinates[]): Promise<void> {
  const bandIndexes = positions
    .flatMap((position) => calculateBoundingBoxes(position, DUPLICATE_COURT_RADIUS_METERS))
    .flatMap(({ south, north }) => [south, north])
    .map((lat) => Math.floor(lat * BANDS_PER_DEGREE));
  const sortedIndexes = [...new Set(bandIndexes)].sort((first, second) => first - second);
  await sql`
    select pg_advisory_xact_lock(${LATITUDE_BAND_LOCK_CLASS}, band_index)
    from unnest(${sortedIndexes}::integer[]) as band_index
  `.execute(database);
}

export function lockCourtPosition(database: Database, position: Coordinates): Promise<void> {
  return lockCourtPositions(database, [position]);
}

/** Call lockCourtPosition first. */
export async function assertCourtNotListed(
  database: Database,
  court: Coordinates & { id: string; name: string },
): Promise<void> {
  const neighbors = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where(buildCourtWithinRadiusSql(court, DUPLICATE_COURT_RADIUS_METERS))
    .where('hiddenAt', 'is', null)
    .where('id', '!=', court.id)
    .orderBy(buildCourtDistanceSql(court))
    .execute();
  const duplicate = neighbors.find((neighbor) => areCourtNamesSimilar(court.name, neighbor.courtName));
  if (!duplicate) return;
  const { id, name } = mapCourtSummary(duplicate);
  throw new ApiError(
    'court_already_listed',
    `Court ${id} has a similar name and is within ${DUPLICATE_COURT_RADIUS_METERS} m`,
    { courtId: id, courtName: name },
  );
}
