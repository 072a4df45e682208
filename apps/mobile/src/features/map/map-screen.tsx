import type { Coordinates } from '@streetball/core/rules/geography';
import { useState, type ReactNode } from 'react';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useProfile } from '../auth/account-provider';
import { useLocation } from '../location/location-provider';
import { AreaView } from './area-view';
import { LocationPrompt } from './location-prompt';
import { MapSkeleton } from './map-skeleton';

/** Centres on the device's position, else on the home court, else on a court that the player searches for. */
export function MapScreen(): ReactNode {
  const { permission, position, isLocating } = useLocation();
  const { homeCourt } = useProfile();
  const [searchedCourt, setSearchedCourt] = useState<Coordinates | null>(null);
  const center = position ?? homeCourt ?? searchedCourt;
  // A cached fix arrives within the debounce delay, and the map then opens on it without first showing the home court.
  const hasDelayElapsed = useDebouncedValue(permission !== null);
  const canShowCenter = position !== null || (center !== null && hasDelayElapsed);

  if (permission === null || (isLocating && !canShowCenter)) return <MapSkeleton />;
  return center ? <AreaView initialCenter={center} /> : <LocationPrompt onSelectCourt={setSearchedCourt} />;
}
