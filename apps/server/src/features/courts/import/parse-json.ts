import { centroid } from '@turf/centroid';
import * as v from 'valibot';
import { OperatorError } from '../../../infrastructure/run-command';
import { buildRowValues, type SourceRow, type SourceTable } from './source-table';

const positionSchema = v.pipe(v.array(v.number()), v.minLength(2));
const lineSchema = v.pipe(v.array(positionSchema), v.nonEmpty());
const polygonSchema = v.pipe(v.array(v.pipe(lineSchema, v.minLength(3))), v.nonEmpty());

const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Point'), coordinates: positionSchema }),
  v.object({ type: v.literal('MultiPoint'), coordinates: lineSchema }),
  v.object({ type: v.literal('LineString'), coordinates: lineSchema }),
  v.object({ type: v.literal('Polygon'), coordinates: polygonSchema }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.pipe(v.array(polygonSchema), v.nonEmpty()) }),
]);

type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Some OpenStreetMap converters nest the tags under `tags`. */
function getEntries(record: unknown): [string, unknown][] {
  return isObject(record) ? Object.entries({ ...record, ...(isObject(record.tags) ? record.tags : {}) }) : [];
}

function readGeometry(feature: unknown): Pick<SourceRow, 'centroid' | 'defect'> {
  const geometry = isObject(feature) ? feature.geometry : undefined;
  if (geometry === undefined || geometry === null) return {};
  if (!v.is(geometrySchema, geometry))
    return { defect: 'geometry is not a point, line or polygon with numeric coordinates' };
  const [lng = NaN, lat = NaN] = centroid(geometry).geometry.coordinates;
  return { centroid: { lat, lng } };
}

function buildTable(format: 'records' | 'geojson', items: unknown[]): SourceTable {
  const records = items.map((item) => (format === 'geojson' && isObject(item) ? item.properties : item));
  const columnNames = new Set<string>();
  for (const record of records) {
    for (const [columnName] of getEntries(record)) columnNames.add(columnName);
  }

  function* iterateRows(): Iterable<SourceRow> {
    for (const [index, item] of items.entries()) {
      const values = buildRowValues(getEntries(records[index]));
      yield { rowNumber: index + 1, values, ...(format === 'geojson' && readGeometry(item)) };
    }
  }
  return { format, columnNames: [...columnNames], iterateRows };
}

export function parseJson(text: string): SourceTable {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!result.success) throw new OperatorError(`${result.issues[0].message}.`);
  const document = result.output;

  if (Array.isArray(document)) return buildTable('records', document);
  if (isObject(document) && Array.isArray(document.features)) return buildTable('geojson', document.features);
  if (isObject(document) && document.type === 'Feature') return buildTable('geojson', [document]);
  throw new OperatorError('the JSON document must be a GeoJSON FeatureCollection or an array of records.');
}
