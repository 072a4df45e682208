import { calculateBoundingBoxes, EARTH_RADIUS_METERS, type Coordinates } from '@streetball/core/rules/geography';
import { sql, type RawBuilder } from 'kysely';
import type { SqlValue } from './statement';

/** Column references, such as `courts.lat`. The table needs a GiST index on `point(lng, lat)`. */
export interface CoordinateColumns {
  lat: string;
  lng: string;
}

interface SqlCoordinates {
  lat: SqlValue<number>;
  lng: SqlValue<number>;
}

interface SqlCircle extends SqlCoordinates {
  radiusMeters: SqlValue<number>;
}

/** Haversine distance in meters. */
export function buildDistanceSql(columns: CoordinateColumns, center: SqlCoordinates): RawBuilder<number> {
  const lat = sql.ref(columns.lat);
  const lng = sql.ref(columns.lng);
  return sql<number>`(${sql.lit(2 * EARTH_RADIUS_METERS)} * asin(least(1, sqrt(
    sin(radians(${lat} - ${center.lat}) / 2) ^ 2
    + cos(radians(${center.lat})) * cos(radians(${lat})) * sin(radians(${lng} - ${center.lng}) / 2) ^ 2
  ))))`;
}

/** Returns the bounding boxes of a circle in PostgreSQL's syntax: two across the antimeridian, otherwise one. */
export function formatBoundingBoxes(center: Coordinates, radiusMeters: number): string[] {
  return calculateBoundingBoxes(center, radiusMeters).map(
    ({ west, south, east, north }) => `(${west},${south}),(${east},${north})`,
  );
}

/** `boxes` come from formatBoundingBoxes. They select candidates through the index, and the distance removes the corners. */
export function buildWithinCircleSql(
  columns: CoordinateColumns,
  { lat, lng, radiusMeters }: SqlCircle,
  boxes: SqlValue<string>[],
): RawBuilder<boolean> {
  const point = sql`point(${sql.ref(columns.lng)}, ${sql.ref(columns.lat)})`;
  const isInBox = sql.join(
    boxes.map((box) => sql`${point} <@ ${box}::box`),
    sql` or `,
  );
  return sql<boolean>`((${isInBox}) and ${buildDistanceSql(columns, { lat, lng })} <= ${radiusMeters})`;
}

export function buildWithinRadiusSql(
  columns: CoordinateColumns,
  center: Coordinates,
  radiusMeters: number,
): RawBuilder<boolean> {
  return buildWithinCircleSql(columns, { radiusMeters, ...center }, formatBoundingBoxes(center, radiusMeters));
}
