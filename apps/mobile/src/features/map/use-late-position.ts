import { calculateDistanceMeters, type Coordinates } from '@streetball/core/rules/geography';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLocation } from '../location/location-provider';

// A map reports a centre that differs slightly from the one that it was given.
const PAN_TOLERANCE_METERS = 500;

/** Calls `onPosition` when the first fix arrives after the map has opened elsewhere, unless the map was panned. */
export function useLatePosition(mapCenter: Coordinates, onPosition: (position: Coordinates) => void): void {
  const { position } = useLocation();
  const hasPosition = position !== null;
  const [fallbackCenter] = useState(hasPosition ? null : mapCenter);
  const reportPosition = useEffectEvent(() => {
    if (!position || !fallbackCenter) return;
    if (calculateDistanceMeters(mapCenter, fallbackCenter) < PAN_TOLERANCE_METERS) onPosition(position);
  });
  useEffect(() => reportPosition(), [hasPosition]);
}
