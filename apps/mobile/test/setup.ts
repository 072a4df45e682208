import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import 'react-native-gesture-handler/jestSetup';
import { toast } from 'sonner-native';

// Only native code is mocked. The app's own dependencies are injected through the fake platform.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The first render of a screen compiles its modules when Jest's cache is cold.
configure({ asyncUtilTimeout: 30_000 });

// This runs before the library's own cleanup, which first yields and so lets the app's timers update it outside act.
afterEach(async () => {
  await cleanupAsync();
  // The toast store is module state, which would outlive the test.
  toast.dismiss();
});

// Libraries leave timeouts pending after unmount: cache garbage collection for days, and the socket's backoff delay.
// Intervals stay referenced, so a leaked one still keeps Jest from exiting.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();
