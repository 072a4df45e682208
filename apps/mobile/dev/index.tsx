import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { App } from '../src/root';
import { PhoneFrame } from './phone-frame';
import { simulateFontScale } from './preview-font-scale';
import { createPreviewPlatform } from './preview-platform';

simulateFontScale();
// Lets a test or the browser's console open a screen without reloading the app, as a link does on a phone.
Object.assign(window, { router });

const platform = createPreviewPlatform();

registerRootComponent(() => (
  <PhoneFrame>
    <App platform={platform} />
  </PhoneFrame>
));
