import { calculateDistanceMeters, type Coordinates } from '@streetball/core/rules/geography';
import { usePlatform } from '../../platform/platform';
import { formatDistance } from './format-distance';
import { useLocation } from './location-provider';

/** Returns a function that formats the distance from the device, such as "1.1 km", or null without a position. */
export function useFormatDistance(): (destination: Coordinates) => string | null {
  const { position } = useLocation();
  const { distanceUnit } = usePlatform();
  return (destination) => {
    if (!position) return null;
    // The no-break space keeps the unit with its number when a row's details wrap.
    return formatDistance(calculateDistanceMeters(position, destination), distanceUnit).replace(' ', '\u00a0');
  };
}
