export const TEST_PUSH_TOKEN = 'ExponentPushToken[test-device]';

/** A device whose user accepts the system prompt. `launchData` is the push whose tap launched the app. */
export function createFakePush(permission = 'granted', launchData: unknown = null) {
  let tapListener = null;
  let foregroundFilter = null;
  const push = {
    channels: [],
    badgeCount: 0,
    /** The data of the pushes that the device shows. */
    shownPushes: [],

    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = permission === 'denied' ? 'denied' : 'granted')),
    createChannels: async (channels) => void (push.channels = channels),
    getToken: jest.fn(async () => TEST_PUSH_TOKEN),
    setBadgeCount: async (count: number) => void (push.badgeCount = count),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchData) listener(launchData);
      launchData = null;
      return () => (tapListener = null);
    },
    subscribeToForegroundPushes(shouldShow) {
      foregroundFilter = shouldShow;
      return () => (foregroundFilter = null);
    },
    async clearPushes() {
      push.shownPushes = [];
      push.badgeCount = 0;
      launchData = null;
    },

    receivePush(data) {
      if (foregroundFilter?.(data)) push.shownPushes.push(data);
    },
    tapPush: (data) => tapListener(data),
  };
  return push;
}
