import { MAX_HOOP_COUNT } from '@streetball/core/contract/courts';
import { DUPLICATE_COURT_RADIUS_METERS, isGenericCourtName } from '@streetball/core/rules/court-names';
import type { Coordinates } from '@streetball/core/rules/geography';
import { createCourtIndex } from './court-index';
import type { CourtRow, ImportedCourt, RowPartition, SkippedRow } from './import-result';

interface Listing extends Coordinates {
  name: string | null;
  /** The row that gives the listing its name and position. */
  row: CourtRow;
  mergedCourts: ImportedCourt[];
}

/** A generic or missing name matches every name. Those rows come last, so that they absorb no distinctive name. */
function sortByNameQuality(rows: CourtRow[]): CourtRow[] {
  const getRank = ({ court: { name } }: CourtRow): number => {
    if (name === null) return 2;
    return isGenericCourtName(name) ? 1 : 0;
  };
  const rankedRows = rows.map((row) => ({ row, rank: getRank(row) }));
  return rankedRows.sort((first, second) => first.rank - second.rank).map(({ row }) => row);
}

/** Unnamed rows at different positions are adjacent courts, so their hoops add up. Other rows describe one court. */
function combineHoopCounts(courts: ImportedCourt[]): number | null {
  const countedCourts = courts.filter((court) => court.hoopCount !== null);
  if (countedCourts.length === 0) return null;
  const namedCourt = countedCourts.find((court) => court.name !== null);
  if (namedCourt) return namedCourt.hoopCount;
  const countsByPosition = new Map(countedCourts.map(({ lat, lng, hoopCount }) => [`${lat},${lng}`, hoopCount ?? 0]));
  const hoopCount = [...countsByPosition.values()].reduce((sum, count) => sum + count);
  return Math.min(hoopCount, MAX_HOOP_COUNT);
}

function combineListing({ row, mergedCourts }: Listing): CourtRow {
  if (mergedCourts.length === 0) return row;
  const courts = [row.court, ...mergedCourts];
  const court = {
    ...row.court,
    hoopCount: combineHoopCounts(courts),
    isIndoor: courts.find(({ isIndoor }) => isIndoor !== null)?.isIndoor ?? null,
    hasLights:
      courts.some(({ hasLights }) => hasLights) ||
      (courts.find(({ hasLights }) => hasLights !== null)?.hasLights ?? null),
    surface: courts.find(({ surface }) => surface !== null)?.surface ?? null,
    accessNotes: courts.find(({ accessNotes }) => accessNotes !== '')?.accessNotes ?? '',
  };
  return { ...row, court };
}

/** Applies the duplicate rule within the file. No two of the returned court rows are duplicates of each other. */
export function mergeRows(rows: CourtRow[]): RowPartition {
  const index = createCourtIndex<Listing>();
  const listings: Listing[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const row of sortByNameQuality(rows)) {
    const duplicate = index.findDuplicate(row.court);
    if (duplicate) {
      duplicate.mergedCourts.push(row.court);
      const reason = `merged into row ${duplicate.row.rowNumber}, which is within ${DUPLICATE_COURT_RADIUS_METERS} m`;
      skippedRows.push({ rowNumber: row.rowNumber, category: 'merged', reason });
    } else {
      const { name, lat, lng } = row.court;
      const listing = { name, lat, lng, row, mergedCourts: [] };
      index.addCourt(listing);
      listings.push(listing);
    }
  }
  return { courtRows: listings.map(combineListing), skippedRows };
}
