import { DUPLICATE_COURT_RADIUS_METERS, UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import { calculateBoundingBoxes, type Coordinates } from '@streetball/core/rules/geography';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Database } from '../../../infrastructure/database/database';
import { createCourtIndex } from './court-index';
import { partitionRows, quoteValue, type CourtRow, type ImportedCourt, type RowPartition } from './import-result';

interface StoredCourt extends Coordinates {
  id: string;
  name: string | null;
  isHidden: boolean;
}

/** Identifies a row across runs, whatever has happened to its court since. Ids in files repeat or are absent. */
export function calculateFingerprint({ name, lat, lng }: ImportedCourt): string {
  return createHash('sha256')
    .update(JSON.stringify([name, lat, lng]))
    .digest('base64url');
}

/** Includes hidden courts, so that an import does not list again what a moderator has removed. */
async function findNeighbors(database: Database, positions: Coordinates[]): Promise<StoredCourt[]> {
  const boxes = positions
    .flatMap((position) => calculateBoundingBoxes(position, DUPLICATE_COURT_RADIUS_METERS))
    .map(({ west, south, east, north }) => `(${west},${south}),(${east},${north})`);
  const { rows } = await sql<StoredCourt>`
    select courts.id, courts.name, courts.lat, courts.lng, courts.hidden_at is not null as is_hidden
    from unnest(${boxes}::text[]) as bounds
    join courts on point(courts.lng, courts.lat) <@ bounds::box
  `.execute(database);
  return [...new Map(rows.map((court) => [court.id, court])).values()];
}

async function findKnownFingerprints(database: Database, courts: ImportedCourt[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom('courtImportFingerprints')
    .select('fingerprint')
    .where('fingerprint', '=', sql<string>`any(${courts.map(calculateFingerprint)})`)
    .execute();
  return new Set(rows.map((row) => row.fingerprint));
}

function describeDuplicate({ id, name, isHidden }: StoredCourt): string {
  const status = isHidden ? 'was hidden by a moderator' : 'is already listed';
  return `${quoteValue(name ?? UNNAMED_COURT_NAME)} (${id}) ${status} within ${DUPLICATE_COURT_RADIUS_METERS} m`;
}

/** Skips the rows that an earlier run processed, and those that duplicate a stored court. */
export async function skipListedRows(database: Database, rows: CourtRow[]): Promise<RowPartition> {
  const courts = rows.map((row) => row.court);
  const knownFingerprints = await findKnownFingerprints(database, courts);
  const index = createCourtIndex<StoredCourt>();
  for (const neighbor of await findNeighbors(database, courts)) index.addCourt(neighbor);

  function findReason(court: ImportedCourt): string | undefined {
    if (knownFingerprints.has(calculateFingerprint(court))) return 'an earlier import processed this row';
    const duplicate = index.findDuplicate(court);
    return duplicate && describeDuplicate(duplicate);
  }

  return partitionRows(
    rows.map((row) => {
      const reason = findReason(row.court);
      return reason === undefined ? row : { rowNumber: row.rowNumber, category: 'alreadyListed', reason };
    }),
  );
}
