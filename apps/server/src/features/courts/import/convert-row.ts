import { coordinateEntries } from '@streetball/core/contract/fields';
import type { Coordinates } from '@streetball/core/rules/geography';
import * as v from 'valibot';
import { buildAccessNotes, isRestrictedAccess } from './access-notes';
import type { Field } from './columns';
import { quoteValue, type CourtRow, type SkipCategory, type SkippedRow } from './import-result';
import { parseCoordinate, parseHoopCount, parseIndoor, parseLights, parseName, parseSurface } from './parse-values';
import type { CourtFile } from './read-court-file';
import type { SourceRow } from './source-table';

type ValueGetter = (field: Field) => string | undefined;

const coordinatesSchema = v.object(coordinateEntries);

function readPosition(row: SourceRow, getValue: ValueGetter): Coordinates | { defect: string } {
  if (row.centroid) return row.centroid;
  const latText = getValue('lat');
  const lngText = getValue('lng');
  if (latText === undefined || lngText === undefined) return { defect: 'the latitude or the longitude is missing' };
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  if (lat !== null && lng !== null) return { lat, lng };
  return { defect: `coordinates must be decimal degrees, received ${quoteValue(latText)}, ${quoteValue(lngText)}` };
}

function buildCourtRow(rowNumber: number, position: Coordinates, getValue: ValueGetter): CourtRow {
  const warnings: string[] = [];

  function parseField<Value>(field: Field, parseText: (text: string) => Value | null, expected: string): Value | null {
    const text = getValue(field);
    const value = text === undefined ? null : parseText(text);
    if (text !== undefined && value === null) warnings.push(`ignored ${quoteValue(text)}, which is not ${expected}`);
    return value;
  }

  const accessNotes = buildAccessNotes(getValue);
  if (accessNotes === null) warnings.push('ignored the access notes, which are too long or unreadable');
  const isInBuilding = !['no', 'roof'].includes(getValue('building')?.toLowerCase() ?? 'no');
  const court = {
    name: parseField('name', parseName, 'a name of 2 to 80 characters without profanity'),
    // Seven decimal places are about 1 cm. Rounding removes the floating-point error of a centroid.
    lat: Number(position.lat.toFixed(7)),
    lng: Number(position.lng.toFixed(7)),
    hoopCount: parseField('hoopCount', parseHoopCount, 'a hoop count from 1 to 12'),
    isIndoor: parseField('isIndoor', parseIndoor, 'yes or no for indoor') ?? (isInBuilding ? true : null),
    hasLights: parseField('hasLights', parseLights, 'yes or no for lights'),
    surface: parseField('surface', parseSurface, 'a specific surface'),
    accessNotes: accessNotes ?? '',
  };
  return { rowNumber, court, warnings };
}

export function convertRow(row: SourceRow, { columnKeys, hasSportColumn }: CourtFile): CourtRow | SkippedRow {
  const { rowNumber, values } = row;
  const getValue: ValueGetter = (field) => columnKeys[field].map((key) => values.get(key)).find(Boolean);
  const skipRow = (category: SkipCategory, reason: string): SkippedRow => ({ rowNumber, category, reason });
  if (row.defect) return skipRow('invalid', row.defect);

  const sport = getValue('sport');
  if (hasSportColumn && !/basket ?ball|streetball/i.test(sport ?? '')) {
    return skipRow('otherSport', sport === undefined ? 'no sport is stated' : `the sport is ${quoteValue(sport)}`);
  }
  const access = getValue('access');
  if (access && isRestrictedAccess(access)) return skipRow('private', `access is ${quoteValue(access)}`);

  const position = readPosition(row, getValue);
  if ('defect' in position) return skipRow('invalid', position.defect);
  const { lat, lng } = position;
  if (lat === 0 && lng === 0) return skipRow('invalid', 'coordinates 0, 0 stand for a missing position');
  if (!v.is(coordinatesSchema, position)) {
    return skipRow('invalid', `latitude must be within ±90 and longitude within ±180, received ${lat}, ${lng}`);
  }
  return buildCourtRow(rowNumber, position, getValue);
}
