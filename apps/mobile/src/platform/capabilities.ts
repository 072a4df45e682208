import type { Coordinates } from '@streetball/core/rules/geography';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** `denied` means that the system will not prompt again, so only its Settings app can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface ConnectivityAdapter {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface LocationAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to null when location services are off or fail, or no fix arrives in time. */
  getPosition: (accuracy: 'approximate' | 'precise') => Promise<Coordinates | null>;
}

export interface HapticsAdapter {
  playFeedback: (kind: 'selection' | 'success' | 'celebration') => void;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface EnumerableStorage extends KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export interface SharingAdapter {
  shareLink: (link: { message: string; url: string }) => Promise<void>;
  shareJsonFile: (file: { fileName: string; content: string }) => Promise<void>;
  /** The view needs `collapsable={false}`, or Android removes it from the native hierarchy. */
  shareViewAsImage: (view: RefObject<View | null>) => Promise<void>;
}

/** Mounted while open. `value` is a wall-clock string without a zone: YYYY-MM-DD for a date, HH:mm for a time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  maximumDate?: Date;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
