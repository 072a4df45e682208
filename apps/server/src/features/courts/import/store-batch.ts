import findTimeZone from '@photostructure/tz-lookup';
import { randomUUID } from 'node:crypto';
import type { QueryContext } from '../../../infrastructure/context';
import { lockCourtPositions } from '../duplicate-check';
import { buildSearchTerms } from '../search-terms';
import type { CourtRow, RowPartition } from './import-result';
import { calculateFingerprint, skipListedRows } from './skip-listed-rows';

/** Inserts the rows that are not listed yet, under the locks that addCourt takes. `rows` must not be empty. */
export function storeBatch(context: QueryContext, rows: CourtRow[], attribution: string | null): Promise<RowPartition> {
  const courts = rows.map((row) => row.court);
  return context.database.transaction().execute(async (database) => {
    await lockCourtPositions(database, courts);
    const partition = await skipListedRows(database, rows);

    const newCourts = partition.courtRows.map(({ court }) => ({
      ...court,
      id: randomUUID(),
      searchTerms: buildSearchTerms(court.name),
      timeZone: findTimeZone(court.lat, court.lng),
      attribution,
      createdAt: context.now,
    }));
    if (newCourts.length > 0) await database.insertInto('courts').values(newCourts).execute();

    // Duplicates are recorded too: the court that one matched can be renamed, and would no longer match.
    await database
      .insertInto('courtImportFingerprints')
      .values(courts.map((court) => ({ fingerprint: calculateFingerprint(court) })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return partition;
  });
}
