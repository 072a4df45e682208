import type { QueryContext } from '../../../infrastructure/context';
import { convertRow } from './convert-row';
import { partitionRows, type RowPartition } from './import-result';
import { mergeRows } from './merge-rows';
import { readCourtFile, type CourtFileOptions } from './read-court-file';
import { skipListedRows } from './skip-listed-rows';
import { skipMirroredRows } from './skip-mirrored-rows';
import { storeBatch } from './store-batch';

const OPENSTREETMAP_ATTRIBUTION = '© OpenStreetMap contributors, ODbL';

// A batch holds up to two advisory locks per row, and players who add a court at those latitudes wait for its commit.
const BATCH_SIZE = 250;

export interface ImportOptions extends CourtFileOptions {
  /** The empty string stores no attribution, even for an OpenStreetMap file. */
  attribution?: string;
  isDryRun: boolean;
  onProgress: (processedCount: number, totalCount: number) => void;
}

/** `courtRows` are the courts that were added, or that a dry run would add. Both lists are in file order. */
export interface ImportResult extends RowPartition {
  attribution: string | null;
}

function sortByRowNumber<Row extends { rowNumber: number }>(rows: Row[]): Row[] {
  return rows.toSorted((first, second) => first.rowNumber - second.rowNumber);
}

/** The parsed document is unreachable once this returns, which bounds the memory of the later stages. */
async function convertFile(path: string, options: ImportOptions): Promise<ImportResult> {
  const file = await readCourtFile(path, options);
  const attribution = (options.attribution ?? (file.isOpenStreetMap ? OPENSTREETMAP_ATTRIBUTION : '')) || null;
  return { ...partitionRows(Array.from(file.rows, (row) => convertRow(row, file))), attribution };
}

/** Reads the whole file before the first write. Each batch commits separately, so a rerun resumes an import. */
export async function importCourts(context: QueryContext, path: string, options: ImportOptions): Promise<ImportResult> {
  const { attribution, ...converted } = await convertFile(path, options);
  const located = skipMirroredRows(converted.courtRows);
  const merged = mergeRows(located.courtRows);

  // In latitude order, the rows of a batch share their locks.
  const rows = merged.courtRows.toSorted((first, second) => first.court.lat - second.court.lat);
  const batches: RowPartition[] = [];
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const batchRows = rows.slice(index, index + BATCH_SIZE);
    batches.push(
      await (options.isDryRun
        ? skipListedRows(context.database, batchRows)
        : storeBatch(context, batchRows, attribution)),
    );
    options.onProgress(index + batchRows.length, rows.length);
  }

  return {
    courtRows: sortByRowNumber(batches.flatMap((batch) => batch.courtRows)),
    skippedRows: sortByRowNumber([converted, located, merged, ...batches].flatMap((stage) => stage.skippedRows)),
    attribution,
  };
}
