import { ApiError } from '@streetball/core/contract/api-error';
import type { Court, CourtSummary } from '@streetball/core/contract/courts';
import { UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import type { Coordinates } from '@streetball/core/rules/geography';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildDistanceSql, buildWithinRadiusSql } from '../../infrastructure/database/geography-sql';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';

const COURT_COORDINATES = { lat: 'courts.lat', lng: 'courts.lng' };

/** Select these from any query that joins `courts`, and pass the row to mapCourtSummary. */
export const COURT_SUMMARY_COLUMNS = [
  'courts.id as courtId',
  'courts.name as courtName',
  'courts.lat',
  'courts.lng',
  'courts.hoopCount',
  'courts.isIndoor',
  'courts.timeZone',
] as const;

export interface CourtSummaryRow extends Omit<CourtSummary, 'id' | 'name'> {
  courtId: string;
  courtName: string | null;
}

/** The values of a statement that lists the current activity of courts for one viewer. */
export interface CourtListValues {
  courtIds: string[];
  viewerId: string;
  now: Date;
}

export function mapCourtSummary(row: CourtSummaryRow): CourtSummary {
  const { courtId, courtName, lat, lng, hoopCount, isIndoor, timeZone } = row;
  return { id: courtId, name: courtName ?? UNNAMED_COURT_NAME, lat, lng, hoopCount, isIndoor, timeZone };
}

export function buildCourtWithinRadiusSql(center: Coordinates, radiusMeters: number): RawBuilder<boolean> {
  return buildWithinRadiusSql(COURT_COORDINATES, center, radiusMeters);
}

export function buildCourtDistanceSql(center: Coordinates): RawBuilder<number> {
  return buildDistanceSql(COURT_COORDINATES, center);
}

const selectCourt = defineStatement((builder, { courtId }: Placeholders<{ courtId: string }>) =>
  builder
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .select(['hasLights', 'surface', 'accessNotes', 'attribution', 'hiddenAt', 'mergedIntoId'])
    .where('id', '=', courtId),
);

/** The id of a merged court resolves to the court that replaced it, so callers must use the returned id. */
export async function findCourt(database: Database, courtId: string): Promise<Court | undefined> {
  const [row] = await selectCourt(database, { courtId });
  if (row?.mergedIntoId) return findCourt(database, row.mergedIntoId);
  if (!row || row.hiddenAt) return undefined;
  const { hasLights, surface, accessNotes, attribution } = row;
  return { isNamed: row.courtName !== null, hasLights, surface, accessNotes, attribution, ...mapCourtSummary(row) };
}

export async function getCourt(database: Database, courtId: string): Promise<Court> {
  const court = await findCourt(database, courtId);
  if (!court) throw new ApiError('not_found', `Court ${courtId} does not exist`);
  return court;
}

export function convertToCourtSummary({ id, name, lat, lng, hoopCount, isIndoor, timeZone }: Court): CourtSummary {
  return { id, name, lat, lng, hoopCount, isIndoor, timeZone };
}

/** Nearest first. */
export async function findCourtsWithinRadius(
  database: Database,
  center: Coordinates,
  radiusMeters: number,
  maxCount: number,
): Promise<CourtSummary[]> {
  const rows = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where(buildCourtWithinRadiusSql(center, radiusMeters))
    .where('hiddenAt', 'is', null)
    .orderBy(buildCourtDistanceSql(center))
    .limit(maxCount)
    .execute();
  return rows.map(mapCourtSummary);
}
