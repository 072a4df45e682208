import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { OperatorError } from '../../../infrastructure/run-command';
import { assertColumnExists, hasColumn, resolveColumnKeys, type ColumnKeys, type ColumnOptions } from './columns';
import { parseCsv } from './parse-csv';
import { parseJson } from './parse-json';
import type { SourceRow, SourceTable } from './source-table';

const MAX_FILE_MEGABYTES = 200;
const OPENSTREETMAP_COLUMN_NAMES = ['@id', 'osm_id', 'leisure'];

export interface CourtFileOptions extends ColumnOptions {
  encoding: string;
}

export interface CourtFile {
  rows: Iterable<SourceRow>;
  columnKeys: ColumnKeys;
  hasSportColumn: boolean;
  isOpenStreetMap: boolean;
}

async function readText(path: string, encoding: string): Promise<string> {
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new OperatorError(`the file is larger than ${MAX_FILE_MEGABYTES} MB. Split it by region.`);
  }
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = await readFile(path);
  try {
    return decoder.decode(bytes);
  } catch {
    throw new OperatorError(
      `the file is not ${encoding} text. Save it as UTF-8, or pass --encoding with windows-1252, utf-16le or another name.`,
    );
  }
}

function parseTable(text: string, extension: string, columnKeys: ColumnKeys): SourceTable {
  if (text.trim() === '') throw new OperatorError('the file is empty.');
  if (['.json', '.geojson'].includes(extension)) return parseJson(text);
  if (['.csv', '.tsv', '.txt'].includes(extension)) return parseCsv(text, columnKeys);
  throw new OperatorError(`the extension must be .geojson, .json, .csv, .tsv or .txt, received "${extension}".`);
}

function assertTableHasRecords(table: SourceTable): void {
  for (const row of table.iterateRows()) {
    if (row.values.size > 0 || row.centroid) return;
  }
  throw new OperatorError('the file has no records.');
}

function hasOpenStreetMapTags({ format, columnNames }: SourceTable): boolean {
  if (format === 'geojson' && columnNames.includes('sport')) return true;
  return OPENSTREETMAP_COLUMN_NAMES.some((columnName) => columnNames.includes(columnName));
}

/** Importing unnamed courts cannot be undone by a second run, so a column that may hold the names stops the import. */
function isNameColumnRequired(table: SourceTable, columnKeys: ColumnKeys, { nameColumn }: ColumnOptions): boolean {
  if (nameColumn !== undefined) return nameColumn !== false;
  const knownKeys = Object.values(columnKeys).flat();
  return !hasOpenStreetMapTags(table) && table.columnNames.some((columnName) => !hasColumn([columnName], knownKeys));
}

/** Throws an OperatorError that names the cause when the file as a whole cannot be read. */
export async function readCourtFile(path: string, options: CourtFileOptions): Promise<CourtFile> {
  const columnKeys = resolveColumnKeys(options);
  try {
    const table = parseTable(await readText(path, options.encoding), extname(path).toLowerCase(), columnKeys);
    const { format, columnNames } = table;
    if (format !== 'geojson' && columnNames.length > 0) {
      assertColumnExists(columnNames, columnKeys, 'lat');
      assertColumnExists(columnNames, columnKeys, 'lng');
    }
    assertTableHasRecords(table);
    if (isNameColumnRequired(table, columnKeys, options)) assertColumnExists(columnNames, columnKeys, 'name');
    const hasSportColumn = hasColumn(columnNames, columnKeys.sport);
    return { rows: table.iterateRows(), columnKeys, hasSportColumn, isOpenStreetMap: hasOpenStreetMapTags(table) };
  } catch (error) {
    // Errors of the file system and of an unknown encoding have a `code`, and their message names the cause.
    if (!(error instanceof OperatorError || (error instanceof Error && 'code' in error))) throw error;
    throw new OperatorError(`Cannot import ${path}: ${error.message}\nNothing was imported.`, { cause: error });
  }
}
