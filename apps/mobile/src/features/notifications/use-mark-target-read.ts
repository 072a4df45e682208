import type { NotificationTarget } from '@streetball/core/contract/notifications';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApiClient } from '../../api/client';

/**
 * For a screen that shows everything its notifications say. It marks them as read when the screen gains the focus, and
 * again when it loses the focus, for those that arrived meanwhile.
 */
export function useMarkTargetRead({ type, id }: NotificationTarget): void {
  const api = useApiClient();
  useFocusEffect(
    useCallback(() => {
      // After a failure the notifications stay unread, which needs no message.
      const markRead = (): void => void api.call('markTargetRead', { type, id }).catch(() => undefined);
      markRead();
      return markRead;
    }, [api, type, id]),
  );
}
