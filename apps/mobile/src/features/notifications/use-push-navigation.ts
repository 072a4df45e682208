import { notificationTargetSchema, type NotificationTarget } from '@streetball/core/contract/notifications';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useApiClient } from '../../api/client';
import { usePlatform } from '../../platform/platform';
import { getTargetPath } from './target-path';

/** A newer server can send a type that this version does not know. Its push opens the inbox. */
function parseTarget(data: unknown): NotificationTarget {
  const result = v.safeParse(notificationTargetSchema, data);
  return result.success ? result.output : { type: 'none', id: null };
}

/** Opens the screen of a tapped push, and hides a push about the chat that is already open. */
export function usePushNavigation(): void {
  const { push } = usePlatform();
  const api = useApiClient();
  const pathname = usePathname();

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    const path = getTargetPath(target) ?? '/notifications';
    if (path !== pathname) router.push(path);
    // After a failure the notification stays unread, which needs no message. The inbox marks its own.
    if (target.type !== 'none') api.call('markTargetRead', target).catch(() => undefined);
  });
  const isOpenChat = useEffectEvent(
    (target: NotificationTarget) => target.type === 'chat' && getTargetPath(target) === pathname,
  );

  useEffect(() => push.subscribeToTaps((data) => openTarget(parseTarget(data))), [push]);
  useEffect(() => push.subscribeToForegroundPushes((data) => !isOpenChat(parseTarget(data))), [push]);
}
