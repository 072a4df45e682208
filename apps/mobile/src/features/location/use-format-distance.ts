import { calculateDistanceMeters, type Coordinates } from '@streetball/core/rules/geography';
import { usePlatform } from '../../platform/platform';
import { useLocation } from './location-provider';

const UNITS = { kilometers: { meters: 1000, symbol: 'km' }, miles: { meters: 1609.344, symbol: 'mi' } };

/** Returns a function that formats the distance from the device, such as "1.1 km", or null without a position. */
export function useFormatDistance(): (destination: Coordinates) => string | null {
  const { position } = useLocation();
  const { meters, symbol } = UNITS[usePlatform().distanceUnit];
  return (destination) => {
    if (!position) return null;
    const distance = calculateDistanceMeters(position, destination) / meters;
    return `${distance.toFixed(distance < 10 ? 1 : 0)}\u00a0${symbol}`;
  };
}
