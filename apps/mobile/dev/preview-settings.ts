import type { Coordinates } from '@streetball/core/rules/geography';
import type { PermissionStatus } from '../src/platform/capabilities';

/** The simulated device state. To change it, store a partial JSON object under `preview` in localStorage. */
export interface PreviewSettings {
  apiUrl: string;
  /** A fixed time, or null for the real one. */
  now: string | null;
  position: Coordinates | null;
  locationPermission: PermissionStatus;
  pushPermission: PermissionStatus;
  isMapReachable: boolean;
  /** The system's text size, where 2 is 200%. */
  fontScale: number;
  /** `pending` holds every API call, with no timeout, until the setting changes. `serverError` answers each with 500. */
  apiFault: 'pending' | 'serverError' | null;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  now: null,
  // The centre of the demo city.
  position: { lat: 39.9776, lng: -75.165 },
  locationPermission: 'granted',
  pushPermission: 'undetermined',
  isMapReachable: true,
  fontScale: 1,
  apiFault: null,
};

export function getPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(localStorage.getItem('preview') ?? '{}') as Partial<PreviewSettings>) };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem('preview', JSON.stringify({ ...getPreviewSettings(), ...changes }));
}

/** Calls `listener` on each `storage` event, which the browser sends for a change from another tab. */
export function subscribeToPreviewSettings(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
