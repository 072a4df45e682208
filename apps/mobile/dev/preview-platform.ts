import type { ConnectivityAdapter, EnumerableStorage, LocationAdapter } from '../src/platform/capabilities';
import type { Platform } from '../src/platform/platform';
import { PreviewDateTimePicker } from './preview-date-time-picker';
import { fetchWithSimulatedFault } from './preview-fetch';
import { previewMap } from './preview-map';
import { createPreviewPush } from './preview-push';
import { getPreviewSettings, updatePreviewSettings } from './preview-settings';
import { previewSharing } from './preview-sharing';

const browserStorage: EnumerableStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

const browserConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline'])
      window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

const simulatedLocation: LocationAdapter = {
  getPermission: () => Promise.resolve(getPreviewSettings().locationPermission),
  getPosition: () => Promise.resolve(getPreviewSettings().position),
  requestPermission() {
    if (getPreviewSettings().locationPermission === 'undetermined') {
      updatePreviewSettings({ locationPermission: 'granted' });
    }
    return simulatedLocation.getPermission();
  },
};

export function createPreviewPlatform(): Platform {
  return {
    apiUrl: getPreviewSettings().apiUrl,
    fetch: fetchWithSimulatedFault,
    WebSocket,
    getNow: () => new Date(getPreviewSettings().now ?? Date.now()),
    createId: () => crypto.randomUUID(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    distanceUnit: 'kilometers',
    connectivity: browserConnectivity,
    location: simulatedLocation,
    haptics: { playFeedback: () => undefined },
    secureStorage: browserStorage,
    storage: browserStorage,
    sharing: previewSharing,
    push: createPreviewPush(),
    errorReporter: { setUserId: () => undefined, reportError: console.error, reportFailedCall: console.warn },
    map: previewMap,
    DateTimePicker: PreviewDateTimePicker,
    openUrl: (url) => Promise.resolve(void window.open(url)),
    openSystemSettings: () => Promise.resolve(updatePreviewSettings({ locationPermission: 'granted' })),
    hideSplashScreen: () => undefined,
  };
}
