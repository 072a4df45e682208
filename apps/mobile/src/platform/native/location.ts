import { MINUTE_MS } from '@streetball/core/rules/durations';
import * as Location from 'expo-location';
import type { LocationAdapter } from '../capabilities';
import { mapPermission } from './permission';

// getCurrentPositionAsync has no timeout of its own.
const POSITION_TIMEOUT_MS = 8000;

const ACCURACY_OPTIONS = {
  approximate: { accuracy: Location.Accuracy.Balanced, cache: { maxAge: 5 * MINUTE_MS } },
  precise: { accuracy: Location.Accuracy.High, cache: { maxAge: MINUTE_MS / 2, requiredAccuracy: 100 } },
};

function getFreshPosition(accuracy: Location.Accuracy): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationAdapter = {
  getPermission: async () => mapPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => mapPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition(accuracyName) {
    if (!(await Location.hasServicesEnabledAsync())) return null;
    const { accuracy, cache } = ACCURACY_OPTIONS[accuracyName];
    const position = (await Location.getLastKnownPositionAsync(cache)) ?? (await getFreshPosition(accuracy));
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
