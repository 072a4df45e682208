import { calculateBoundingBoxes, EARTH_RADIUS_METERS, type Coordinates } from '@streetball/core/rules/geography';
import { sql, type RawBuilder } from 'kysely';

/** Column references, such as `courts.lat`. The table needs a GiST index on `point(lng, lat)`. */
export interface CoordinateColumns {
  lat: string;
  lng: string;
}

/** Haversine distance in meters. */
export function buildDistanceSql(columns: CoordinateColumns, center: Coordinates): RawBuilder<number> {
  const lat = sql.ref(columns.lat);
  const lng = sql.ref(columns.lng);
  return sql<number>`(${sql.lit(2 * EARTH_RADIUS_METERS)} * asin(least(1, sqrt(
    sin(radians(${lat} - ${center.lat}) / 2) ^ 2
    + cos(radians(${center.lat})) * cos(radians(${lat})) * sin(radians(${lng} - ${center.lng}) / 2) ^ 2
  ))))`;
}

/** The bounding boxes select candidates through the index, and the distance removes the corners. */
export function buildWithinRadiusSql(
  columns: CoordinateColumns,
  center: Coordinates,
  radiusMeters: number,
): RawBuilder<boolean> {
  const point = sql`point(${sql.ref(columns.lng)}, ${sql.ref(columns.lat)})`;
  const boxConditions = calculateBoundingBoxes(center, radiusMeters).map(
    ({ west, south, east, north }) => sql`${point} <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  const isInBox = sql.join(boxConditions, sql` or `);
  return sql<boolean>`((${isInBox}) and ${buildDistanceSql(columns, center)} <= ${radiusMeters})`;
}
