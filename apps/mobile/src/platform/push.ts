import type { PermissionStatus } from './capabilities';

export interface PushChannel {
  id: string;
  /** Shown in the system settings. */
  name: string;
  /** An urgent push appears over the current screen. */
  isUrgent: boolean;
}

/** `data` is the unvalidated payload of a push. Each subscription returns a function that ends it. */
export interface PushAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Android shows neither the permission prompt nor a push until the channel exists. */
  createChannels: (channels: PushChannel[]) => Promise<void>;
  /** Requires the permission and a connection. */
  getToken: () => Promise<string>;
  setBadgeCount: (count: number) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
  /** Decides whether a push that arrives in the foreground is shown. Without a subscription, none is. */
  subscribeToForegroundPushes: (shouldShow: (data: unknown) => boolean) => () => void;
  /** Removes delivered pushes, the icon badge and an unreported tap. */
  clearPushes: () => Promise<void>;
}
