import type { Coordinates } from '@streetball/core/rules/geography';
import { stripVTControlCharacters } from 'node:util';
import { getColumnKey } from './columns';

export interface SourceRow {
  /** One-based: the spreadsheet row of a CSV file, or the position of a record or feature in its array. */
  rowNumber: number;
  /** Trimmed text by column key. A missing value has no entry. */
  values: Map<string, string>;
  /** The centroid of a GeoJSON geometry. */
  centroid?: Coordinates;
  /** Why the row cannot be read. */
  defect?: string;
}

/** The content of a file, independent of its format. */
export interface SourceTable {
  format: 'csv' | 'records' | 'geojson';
  columnNames: string[];
  /** Builds one row at a time, because all rows together take several times the memory of the file. */
  iterateRows: () => Iterable<SourceRow>;
}

const MISSING_VALUE_PATTERN = /^(|null|nan|none|unknown|#?n\/?a|\\N|[-–—?.]+)$/i;

/** Arrays are joined with the semicolon that OpenStreetMap uses for multiple values. */
function convertToText(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  if (!['string', 'number', 'boolean'].includes(typeof value)) return '';
  // Fixed-width exports pad values with NUL.
  return stripVTControlCharacters(String(value)).replaceAll('\0', '').trim();
}

export function buildRowValues(entries: [string, unknown][]): Map<string, string> {
  const values = new Map<string, string>();
  for (const [columnName, value] of entries) {
    const text = convertToText(value);
    if (!MISSING_VALUE_PATTERN.test(text)) values.set(getColumnKey(columnName), text);
  }
  return values;
}
