import { Expo } from 'expo-server-sdk';
import type { PushSender } from './push-sender';

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendMessages(messages) {
      for (const chunk of expo.chunkPushNotifications(messages)) await expo.sendPushNotificationsAsync(chunk);
    },
  };
}
