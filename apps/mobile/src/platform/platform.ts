import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../required-context';
import type {
  ConnectivityAdapter,
  DateTimePickerProps,
  EnumerableStorage,
  HapticsAdapter,
  KeyValueStorage,
  LocationAdapter,
  SharingAdapter,
} from './capabilities';
import type { ErrorReporter } from './error-reporter';
import type { MapAdapter } from './map';
import type { PushAdapter } from './push';

/** Everything that depends on the device. Each entry point constructs one and passes it to App. */
export interface Platform {
  /** The origin of the API, which also serves the public pages. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  WebSocket: typeof WebSocket;
  getNow: () => Date;
  createId: () => string;
  timeZone: string;
  distanceUnit: 'kilometers' | 'miles';
  connectivity: ConnectivityAdapter;
  location: LocationAdapter;
  haptics: HapticsAdapter;
  /** Encrypted by the system. It holds the session only. */
  secureStorage: KeyValueStorage;
  storage: EnumerableStorage;
  sharing: SharingAdapter;
  push: PushAdapter;
  errorReporter: ErrorReporter;
  map: MapAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  hideSplashScreen: () => void;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
