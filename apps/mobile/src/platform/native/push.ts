import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushAdapter, PushChannel } from '../push';
import { mapPermission } from './permission';

async function createChannels(channels: PushChannel[]): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const { id, name, isUrgent } of channels) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: isUrgent ? HIGH : DEFAULT });
  }
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  let lastIdentifier: string | undefined;

  function reportTap({ notification: { request } }: Notifications.NotificationResponse): void {
    // The native module keeps the last response, and would give it to the next subscriber again.
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    if (request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

function subscribeToForegroundPushes(shouldShow: (data: unknown) => boolean): () => void {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      const isShown = shouldShow(request.content.data);
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

export function createNativePush(): PushAdapter {
  return {
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => mapPermission(await Notifications.requestPermissionsAsync()),
    createChannels,
    // The project id comes from `extra.eas.projectId` in the app config.
    getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    subscribeToTaps,
    subscribeToForegroundPushes,
    async clearPushes() {
      Notifications.clearLastNotificationResponse();
      await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]);
    },
  };
}
