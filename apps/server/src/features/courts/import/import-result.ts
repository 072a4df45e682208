import type { CourtSurface } from '@streetball/core/contract/courts';
import type { Coordinates } from '@streetball/core/rules/geography';

export interface ImportedCourt extends Coordinates {
  name: string | null;
  hoopCount: number | null;
  isIndoor: boolean | null;
  hasLights: boolean | null;
  surface: CourtSurface | null;
  accessNotes: string;
}

/** A row that describes a public basketball court. */
export interface CourtRow {
  rowNumber: number;
  court: ImportedCourt;
  /** One entry for each value that could not be interpreted and was left unknown. */
  warnings: string[];
}

export type SkipCategory = 'merged' | 'alreadyListed' | 'otherSport' | 'private' | 'invalid';

export interface SkippedRow {
  rowNumber: number;
  category: SkipCategory;
  reason: string;
}

/** Each row is in exactly one of the lists. */
export interface RowPartition {
  courtRows: CourtRow[];
  skippedRows: SkippedRow[];
}

export function partitionRows(rows: (CourtRow | SkippedRow)[]): RowPartition {
  return { courtRows: rows.filter((row) => 'court' in row), skippedRows: rows.filter((row) => 'reason' in row) };
}

/** Quotes a value of the file for a message. Escaping keeps control characters away from the terminal. */
export function quoteValue(value: string): string {
  return JSON.stringify(value.length > 90 ? `${value.slice(0, 90)}…` : value);
}
