import { roundCoordinates, type Coordinates } from '@streetball/core/rules/geography';
import { useOptionalProfile } from '../auth/account-provider';
import { useLocation } from './location-provider';

/** The centre of "nearby" lists: the rounded position, else the home court, else null. */
export function useNearbyCenter(): Coordinates | null {
  const { position } = useLocation();
  const homeCourt = useOptionalProfile()?.homeCourt;
  const center = position ?? homeCourt;
  return center ? roundCoordinates(center) : null;
}
