import type { PushAdapter } from '../src/platform/push';
import { getPreviewSettings, updatePreviewSettings } from './preview-settings';

const TOKEN_KEY = 'preview-push-token';

/** To simulate a cold start from a push, store its `data` as JSON under this key in localStorage and reload. */
const TAP_KEY = 'preview-push-tap';

/** The browser receives no push. The development server prints each one instead. */
export function createPreviewPush(): PushAdapter {
  const getPermission: PushAdapter['getPermission'] = () => Promise.resolve(getPreviewSettings().pushPermission);
  return {
    getPermission,
    requestPermission() {
      if (getPreviewSettings().pushPermission === 'undetermined') updatePreviewSettings({ pushPermission: 'granted' });
      return getPermission();
    },
    createChannels: () => Promise.resolve(),
    getToken() {
      const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
      localStorage.setItem(TOKEN_KEY, token);
      return Promise.resolve(token);
    },
    setBadgeCount: () => Promise.resolve(),
    subscribeToTaps(listener) {
      const data = localStorage.getItem(TAP_KEY);
      localStorage.removeItem(TAP_KEY);
      if (data !== null) listener(JSON.parse(data));
      return () => undefined;
    },
    subscribeToForegroundPushes: () => () => undefined,
    clearPushes: () => Promise.resolve(localStorage.removeItem(TAP_KEY)),
  };
}
