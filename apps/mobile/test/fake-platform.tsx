import { randomUUID } from 'node:crypto';
import { Pressable, TextInput, View } from 'react-native';
import { createFakePush } from './fake-push';
import { TEST_NOW, TEST_POSITION } from './fixtures';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createFakeLocation(permission = 'granted') {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = permission === 'denied' ? 'denied' : 'granted')),
    getPosition: async () => TEST_POSITION,
  };
}

export const fakeMap = {
  isSupported: true,
  MapView: ({ children, ref: _ref, ...props }) => (
    <View testID="map" {...props}>
      {children}
    </View>
  ),
  MapMarker: ({ accessibilityLabel, onPress }) => (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} />
  ),
  getDirectionsUrl: ({ lat, lng }) => `geo:${lat},${lng}`,
};

export function createFakePlatform() {
  return {
    apiUrl: 'https://streetball.example',
    getNow: () => TEST_NOW,
    createId: randomUUID,
    timeZone: 'America/New_York',
    distanceUnit: 'kilometers',
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    haptics: { playFeedback: jest.fn() },
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    sharing: {
      shareLink: jest.fn(async () => undefined),
      shareJsonFile: jest.fn(async () => undefined),
      shareViewAsImage: jest.fn(async () => undefined),
    },
    push: createFakePush(),
    errorReporter: { setUserId: jest.fn(), reportError: jest.fn(), reportFailedCall: jest.fn() },
    map: fakeMap,
    DateTimePicker: ({ mode, onConfirm }) => <TextInput aria-label={`Picked ${mode}`} onChangeText={onConfirm} />,
    openUrl: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    hideSplashScreen: jest.fn(),
  };
}
