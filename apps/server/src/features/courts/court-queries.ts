import { ApiError } from '@streetball/core/contract/api-error';
import type { Court, CourtSummary } from '@streetball/core/contract/courts';
import { UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import type { Database } from '../../infrastructure/database/database';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';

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
