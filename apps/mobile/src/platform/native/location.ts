import { MINUTE_MS } from '@streetball/core/rules/durations';
import type { Coordinates } from '@streetball/core/rules/geography';
import * as Location from 'expo-location';
import type { LocationAdapter } from '../capabilities';
import { mapPermission } from './permission';

// getCurrentPositionAsync has no timeout of its own.
const POSITION_TIMEOUT_MS = 8000;

const ACCURACY_OPTIONS = {
  approximate: {
    // Closing Android's accuracy dialog resumes the app, which reads the position and would reopen the dialog.
    request: { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false },
    cache: { maxAge: 5 * MINUTE_MS },
  },
  precise: { request: { accuracy: Location.Accuracy.High }, cache: { maxAge: MINUTE_MS / 2, requiredAccuracy: 100 } },
};

async function readPosition(accuracyName: keyof typeof ACCURACY_OPTIONS): Promise<Coordinates | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;
  const { request, cache } = ACCURACY_OPTIONS[accuracyName];
  const { coords } =
    (await Location.getLastKnownPositionAsync(cache)) ?? (await Location.getCurrentPositionAsync(request));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const nativeLocation: LocationAdapter = {
  getPermission: async () => mapPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => mapPermission(await Location.requestForegroundPermissionsAsync()),
  getPosition: (accuracyName) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      readPosition(accuracyName)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
