import * as Notifications from 'expo-notifications';
import type { PushAdapter } from '../push';
import { mapPermission } from './permission';

export function createNativePush(): PushAdapter {
  return { getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()) };
}
