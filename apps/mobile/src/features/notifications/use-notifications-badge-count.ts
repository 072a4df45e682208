import { useEffect } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';

function useUnreadCount(): number | undefined {
  return useApiQuery('countUnreadNotifications', {}, { topics: ['account:notifications'] }).data?.unreadCount;
}

export function useNotificationsBadgeCount(): number {
  return useUnreadCount() ?? 0;
}

/** Keeps the badge on the app's icon equal to the unread count. */
export function useIconBadge(): void {
  const { push, errorReporter } = usePlatform();
  const unreadCount = useUnreadCount();
  useEffect(() => {
    if (unreadCount !== undefined) push.setBadgeCount(unreadCount).catch(errorReporter.reportError);
  }, [unreadCount, push, errorReporter]);
}
