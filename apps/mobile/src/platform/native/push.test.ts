import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePush } from './push';

// The native module exists only on a device.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const RESPONSE = { notification: { request: { identifier: '1', content: { data: { type: 'none', id: null } } } } };

function launchFromTap() {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('createNativePush', () => {
  it('reports the launch tap once when it also arrives as an event', () => {
    launchFromTap();
    const listener = jest.fn();
    createNativePush().subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

    expect(listener.mock.calls).toEqual([[{ type: 'none', id: null }]]);
  });

  it('does not report the launch tap to a later subscriber', () => {
    launchFromTap();
    const push = createNativePush();
    push.subscribeToTaps(jest.fn())();
    const listener = jest.fn();

    push.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('creates channels on Android only', async () => {
    await createNativePush().createChannels([{ id: 'messages', name: 'Messages', isUrgent: true }]);

    const expectedCalls = { android: [['messages', { name: 'Messages', importance: 6 }]], ios: [] };
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls[Platform.OS]);
  });
});
