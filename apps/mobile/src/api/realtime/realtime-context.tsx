import { isTopic } from '@streetball/core/contract/topics';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { useRequiredContext } from '../../required-context';
import type { QueryTopic } from '../query-client';
import { connectQueryInvalidation } from './query-invalidation';
import { createRealtimeConnection, type RealtimeConnection } from './realtime-connection';
import type { Subscriptions } from './subscriptions';

const RealtimeContext = createContext<{ connection: RealtimeConnection; subscriptions: Subscriptions } | null>(null);

type RealtimeProviderProps = PropsWithChildren<{ token: string; onUnauthenticated: () => void }>;

/** Keeps one socket open while the app is online and in the foreground. */
export function RealtimeProvider({ token, onUnauthenticated, children }: RealtimeProviderProps): ReactNode {
  const { apiUrl, WebSocket } = usePlatform();
  const queryClient = useQueryClient();
  const realtime = useMemo(() => {
    const connection = createRealtimeConnection({ apiUrl, WebSocket, token, onUnauthenticated });
    return { connection, subscriptions: connectQueryInvalidation(connection, queryClient) };
  }, [apiUrl, WebSocket, token, onUnauthenticated, queryClient]);

  useEffect(() => {
    const { connection } = realtime;
    const updateConnection = (): void =>
      onlineManager.isOnline() && focusManager.isFocused() ? connection.open() : connection.close();
    updateConnection();
    const cleanups = [
      onlineManager.subscribe(updateConnection),
      focusManager.subscribe(updateConnection),
      connection.close,
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [realtime]);

  return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}

export function useRealtimeConnection(): RealtimeConnection {
  return useRequiredContext(RealtimeContext, 'RealtimeProvider').connection;
}

/**
 * Subscribes to `topics` while mounted. A fetch that awaits the returned function cannot miss a change between its
 * read and the subscription. Before sign-up there is no socket, and the hook does nothing.
 */
export function useTopicSubscription(topics: QueryTopic[]): () => Promise<void> {
  const subscriptions = use(RealtimeContext)?.subscriptions;
  const topicList = topics.join(' ');
  // A layout effect runs before the passive effect that starts the query.
  useLayoutEffect(() => subscriptions?.retainTopics(topicList.split(' ').filter(isTopic)), [subscriptions, topicList]);
  return async () => (topicList === '' ? undefined : subscriptions?.waitForAcknowledgement());
}
