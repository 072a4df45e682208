export const NEARBY_RADIUS_METERS = 10_000;
export const EARTH_RADIUS_METERS = 6_371_008.8;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Haversine distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the boxes that contain the circle: two when it crosses the antimeridian, otherwise one. */
export function calculateBoundingBoxes(center: Coordinates, radiusMeters: number): BoundingBox[] {
  const angularRadius = radiusMeters / EARTH_RADIUS_METERS;
  const south = Math.max(-90, center.lat - convertToDegrees(angularRadius));
  const north = Math.min(90, center.lat + convertToDegrees(angularRadius));
  if (south === -90 || north === 90) return [{ south, west: -180, north, east: 180 }];

  const lngDelta = convertToDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(convertToRadians(center.lat))));
  const west = center.lng - lngDelta;
  const east = center.lng + lngDelta;
  if (west >= -180 && east <= 180) return [{ south, west, north, east }];
  return [
    { south, west: wrapLongitude(west), north, east: 180 },
    { south, west: -180, north, east: wrapLongitude(east) },
  ];
}

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Rounds to three decimal places, which is about 100 m. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 1000) / 1000, lng: Math.round(lng * 1000) / 1000 };
}
