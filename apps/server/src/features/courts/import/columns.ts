import { OperatorError } from '../../../infrastructure/run-command';

export interface ColumnOptions {
  /** False when the operator states that the file has no names. */
  nameColumn?: string | false;
  latColumn?: string;
  lngColumn?: string;
}

/** The accepted names of each column, as column keys, in order of preference. */
const DEFAULT_COLUMN_KEYS = {
  name: ['name', 'courtname'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  hoopCount: ['hoops', 'hoopcount'],
  isIndoor: ['indoor', 'isindoor'],
  hasLights: ['lit', 'lights', 'haslights'],
  surface: ['surface'],
  accessNotes: ['accessnotes'],
  sport: ['sport'],
  access: ['access'],
  fee: ['fee'],
  openingHours: ['openinghours'],
  covered: ['covered'],
  building: ['building'],
};

export type Field = keyof typeof DEFAULT_COLUMN_KEYS;
export type ColumnKeys = Record<Field, string[]>;

/** Removes case, spaces and punctuation, so that `Opening Hours`, `opening_hours` and `@opening-hours` are equal. */
export function getColumnKey(columnName: string): string {
  return columnName
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function resolveColumnKeys({ nameColumn, latColumn, lngColumn }: ColumnOptions): ColumnKeys {
  const columnKeys: ColumnKeys = { ...DEFAULT_COLUMN_KEYS };
  if (nameColumn !== undefined) columnKeys.name = nameColumn === false ? [] : [getColumnKey(nameColumn)];
  if (latColumn !== undefined) columnKeys.lat = [getColumnKey(latColumn)];
  if (lngColumn !== undefined) columnKeys.lng = [getColumnKey(lngColumn)];
  return columnKeys;
}

export function hasColumn(columnNames: string[], keys: string[]): boolean {
  return columnNames.some((columnName) => keys.includes(getColumnKey(columnName)));
}

export function assertColumnExists(columnNames: string[], columnKeys: ColumnKeys, field: 'name' | 'lat' | 'lng'): void {
  if (hasColumn(columnNames, columnKeys[field])) return;
  const expected = columnKeys[field].join(' or ');
  const received = columnNames.map((columnName) => JSON.stringify(columnName.slice(0, 40))).slice(0, 30);
  const alternative = field === 'name' ? ', or pass --no-name-column to import unnamed courts' : '';
  throw new OperatorError(
    `no column is named ${expected}. The columns are ${received.join(', ')}. ` +
      `Select one with --${field}-column${alternative}.`,
  );
}
