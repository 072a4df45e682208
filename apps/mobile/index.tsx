// Must be first: Rollbar and partysocket read these globals.
import './src/platform/native/polyfills';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './src/root';
import { createNativePlatform } from './src/platform/native/native-platform';

void SplashScreen.preventAutoHideAsync();
const platform = createNativePlatform();

registerRootComponent(() => <App platform={platform} />);
