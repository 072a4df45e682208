import findTimeZone from '@photostructure/tz-lookup';
import { sql } from 'kysely';
import type { QueryContext } from '../../../infrastructure/context';
import { lockCourtPositions } from '../duplicate-check';
import { buildSearchTerms } from '../search-terms';
import type { CourtRow, ImportedCourt, RowPartition } from './import-result';
import { calculateFingerprint, skipListedRows } from './skip-listed-rows';

/** One JSON parameter takes far less memory than a query tree with a node for each value. */
async function insertCourts(
  { database, now }: QueryContext,
  courts: ImportedCourt[],
  attribution: string | null,
): Promise<void> {
  const records = courts.map(({ name, lat, lng, ...details }) => ({
    name,
    search_terms: buildSearchTerms(name),
    lat,
    lng,
    time_zone: findTimeZone(lat, lng),
    hoop_count: details.hoopCount,
    is_indoor: details.isIndoor,
    has_lights: details.hasLights,
    surface: details.surface,
    access_notes: details.accessNotes,
  }));
  const columns = sql`name, search_terms, lat, lng, time_zone, hoop_count, is_indoor, has_lights, surface, access_notes`;
  await sql`
    insert into courts (id, attribution, created_at, ${columns})
    select gen_random_uuid(), ${attribution}, ${now}, ${columns}
    from json_populate_recordset(null::courts, ${JSON.stringify(records)})
  `.execute(database);
}

/** Inserts the rows that are not listed yet, under the locks that addCourt takes. */
export function storeBatch(context: QueryContext, rows: CourtRow[], attribution: string | null): Promise<RowPartition> {
  const courts = rows.map((row) => row.court);
  return context.database.transaction().execute(async (database) => {
    await lockCourtPositions(database, courts);
    const partition = await skipListedRows(database, rows);
    const newCourts = partition.courtRows.map((row) => row.court);
    await insertCourts({ database, now: context.now }, newCourts, attribution);

    // Duplicates are recorded too: the court that one matched can be renamed, and would no longer match.
    await sql`
      insert into court_import_fingerprints select unnest(${courts.map(calculateFingerprint)}::text[])
      on conflict do nothing
    `.execute(database);
    return partition;
  });
}
