import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { useNotificationsBadgeCount } from './use-notifications-badge-count';

/** Use `floating` over the map. */
export function NotificationsButton({ variant }: { variant?: 'secondary' | 'floating' }): ReactNode {
  return (
    <IconButton
      label="Notifications"
      icon={BellIcon}
      variant={variant}
      badgeCount={useNotificationsBadgeCount()}
      onPress={() => router.push('/notifications')}
    />
  );
}
