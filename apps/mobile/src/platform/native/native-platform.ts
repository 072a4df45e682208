import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { Platform } from '../platform';
import { getApiUrl } from './api-url';
import { nativeConnectivity } from './connectivity';
import { NativeDateTimePicker } from './date-time-picker';
import { createNativeErrorReporter } from './error-reporter';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { createNativePush } from './push';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';

export function createNativePlatform(): Platform {
  const { measurementSystem } = getLocales()[0];
  return {
    apiUrl: getApiUrl(),
    fetch: (url, init) => fetch(url, init),
    WebSocket,
    getNow: () => new Date(),
    createId: randomUUID,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'miles' : 'kilometers',
    connectivity: nativeConnectivity,
    location: nativeLocation,
    haptics: nativeHaptics,
    secureStorage: nativeSecureStorage,
    storage: AsyncStorage,
    sharing: nativeSharing,
    push: createNativePush(),
    errorReporter: createNativeErrorReporter(),
    map: nativeMap,
    DateTimePicker: NativeDateTimePicker,
    openUrl: async (url) => void (await Linking.openURL(url)),
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
  };
}
