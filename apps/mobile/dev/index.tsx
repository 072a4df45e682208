import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { App } from '../src/root';
import { PhoneFrame } from './phone-frame';
import { createPreviewPlatform } from './preview-platform';

const platform = createPreviewPlatform();

registerRootComponent(() => (
  <PhoneFrame>
    <App platform={platform} />
  </PhoneFrame>
));
