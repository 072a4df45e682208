import Papa from 'papaparse';
import { OperatorError } from '../../../infrastructure/run-command';
import { getColumnKey, hasColumn, type ColumnKeys } from './columns';
import { buildRowValues, type SourceRow, type SourceTable } from './source-table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

interface Header {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
}

/**
 * Spreadsheets put titles above the header, so it is the first row that names both coordinates under some delimiter.
 * Without such a row, the widest one is returned, and the caller reports its columns.
 */
function findHeader(text: string, columnKeys: ColumnKeys): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map((columnNames, rowIndex) => ({
      delimiter,
      rowIndex,
      columnNames,
    })),
  );
  return (
    candidates.find(({ columnNames }) =>
      [columnKeys.lat, columnKeys.lng].every((keys) => hasColumn(columnNames, keys)),
    ) ??
    candidates.reduce((widest, header) => (header.columnNames.length > widest.columnNames.length ? header : widest))
  );
}

function assertColumnsUnique(columnNames: string[], columnKeys: ColumnKeys): void {
  const keys = columnNames.map(getColumnKey);
  const repeatedKey = Object.values(columnKeys)
    .flat()
    .find((key) => keys.indexOf(key) !== keys.lastIndexOf(key));
  if (repeatedKey) throw new OperatorError(`two columns are named ${repeatedKey}. Rename or remove one.`);
}

function buildRow(columnNames: string[], cells: string[], rowNumber: number): SourceRow {
  const values = buildRowValues(columnNames.map((columnName, index) => [columnName, cells[index]]));
  // An unquoted delimiter shifts every later cell into the wrong column.
  const hasExtraCells = cells.slice(columnNames.length).some((cell) => cell.trim() !== '');
  const defect = `the row has ${cells.length} cells and the header has ${columnNames.length}; quote values that contain the delimiter`;
  return { rowNumber, values, defect: hasExtraCells ? defect : undefined };
}

export function parseCsv(fileText: string, columnKeys: ColumnKeys): SourceTable {
  // The parser accepts one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex: headerIndex, columnNames } = findHeader(text, columnKeys);
  assertColumnsUnique(columnNames, columnKeys);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // After a quoting error, the boundaries of all later rows are unknown.
  if (errors[0]) throw new OperatorError(`row ${(errors[0].row ?? 0) + 1} is not valid CSV: ${errors[0].message}.`);

  function* iterateRows(): Iterable<SourceRow> {
    for (const [index, cells] of data.entries()) {
      const row = buildRow(columnNames, cells, index + 1);
      if (index > headerIndex && row.values.size > 0) yield row;
    }
  }
  return { format: 'csv', columnNames, iterateRows };
}
