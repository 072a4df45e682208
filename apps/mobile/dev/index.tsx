import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { App } from '../src/root';
import { PhoneFrame } from './phone-frame';
import { simulateFontScale } from './preview-font-scale';
import { createPreviewPlatform } from './preview-platform';

simulateFontScale();
const platform = createPreviewPlatform();

registerRootComponent(() => (
  <PhoneFrame>
    <App platform={platform} />
  </PhoneFrame>
));
