import type { InboxNotification } from '@streetball/core/contract/notifications';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiClient } from '../../api/client';

/**
 * Marks the displayed notifications as read. Returns the ids of those that were unread during this visit, which stay
 * highlighted until the screen closes. `notifications` is newest first.
 */
export function useMarkInboxRead(notifications: InboxNotification[]): string[] {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);

  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
  const addedIds = unreadNotifications.map(({ id }) => id).filter((id) => !highlightedIds.includes(id));
  if (addedIds.length > 0) setHighlightedIds([...highlightedIds, ...addedIds]);

  const throughSequenceNumber = unreadNotifications[0]?.sequenceNumber;
  useEffect(() => {
    if (throughSequenceNumber === undefined) return undefined;
    const markRead = (): void => {
      // In the background nobody sees the list, and a read notification would lose its push.
      if (!focusManager.isFocused()) return;
      api.call('markInboxRead', { throughSequenceNumber }).then(
        () => queryClient.invalidateQueries({ queryKey: ['countUnreadNotifications'] }),
        // The notifications stay unread until the next visit, which needs no message.
        () => undefined,
      );
    };
    markRead();
    return focusManager.subscribe(markRead);
  }, [throughSequenceNumber, api, queryClient]);

  return highlightedIds;
}
