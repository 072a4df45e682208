import { isBroadcastCategory, NOTIFICATION_CATEGORIES } from '@streetball/core/rules/notifications';
import { focusManager } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { PermissionStatus } from '../../platform/capabilities';
import { usePlatform } from '../../platform/platform';
import { useRequiredContext } from '../../required-context';
import { CATEGORY_LABELS } from './categories';
import { useIconBadge } from './use-notifications-badge-count';
import { usePushNavigation } from './use-push-navigation';
import { usePushRegistration } from './use-push-registration';

const CHANNELS = NOTIFICATION_CATEGORIES.map((category) => ({
  id: category,
  name: CATEGORY_LABELS[category].name,
  isUrgent: !isBroadcastCategory(category),
}));

interface PushPermission {
  /** Null until the first read has ended. */
  permission: PermissionStatus | null;
  /** Shows the system prompt at once, so explain it first. */
  requestPermission: () => void;
}

const PushPermissionContext = createContext<PushPermission | null>(null);

/** Connects the device's pushes to the signed-in account. It never prompts by itself. */
export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  const { push, errorReporter } = usePlatform();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    push.createChannels(CHANNELS).catch(errorReporter.reportError);
    const readPermission = (): void => void push.getPermission().then(setPermission, errorReporter.reportError);
    readPermission();
    // The permission can change in the system settings while the app is in the background.
    return focusManager.subscribe((isFocused) => isFocused && readPermission());
  }, [push, errorReporter]);

  usePushRegistration(permission === 'granted');
  usePushNavigation();
  useIconBadge();

  const value = useMemo<PushPermission>(
    () => ({
      permission,
      requestPermission: () => void push.requestPermission().then(setPermission, errorReporter.reportError),
    }),
    [permission, push, errorReporter],
  );
  return <PushPermissionContext value={value}>{children}</PushPermissionContext>;
}

export function usePushPermission(): PushPermission {
  return useRequiredContext(PushPermissionContext, 'NotificationsProvider');
}
