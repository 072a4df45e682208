import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform/platform';

/** Feeds the device's network and foreground state to TanStack Query. Call it once, at the root. */
export function useDeviceStateSync(): void {
  const { connectivity } = usePlatform();
  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
