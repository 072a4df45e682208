import type { Platform } from '../../platform/platform';

type DistanceUnit = Platform['distanceUnit'];

const UNITS = {
  kilometers: { long: { meters: 1000, symbol: 'km' }, short: { meters: 1, symbol: 'm' } },
  miles: { long: { meters: 1609.344, symbol: 'mi' }, short: { meters: 0.3048, symbol: 'ft' } },
};
const SHORT_DISTANCE_LIMIT_METERS = 800;

/** "1.1 km", "12 km" or "<0.1 km". */
export function formatDistance(distanceMeters: number, unit: DistanceUnit): string {
  const { meters, symbol } = UNITS[unit].long;
  const distance = distanceMeters / meters;
  return `${distance < 0.1 ? '<0.1' : distance.toFixed(distance < 10 ? 1 : 0)} ${symbol}`;
}

/** Uses metres or feet for a short distance, to compare it with the check-in radius. */
export function formatPreciseDistance(distanceMeters: number, unit: DistanceUnit): string {
  if (distanceMeters >= SHORT_DISTANCE_LIMIT_METERS) return formatDistance(distanceMeters, unit);
  const { meters, symbol } = UNITS[unit].short;
  return `${Math.round(distanceMeters / meters)} ${symbol}`;
}
