import type { QueryClient } from '@tanstack/react-query';
import { hasAnyTopic, type QueryTopic } from '../query-client';
import type { RealtimeConnection } from './realtime-connection';
import { createSubscriptions, type Subscriptions } from './subscriptions';

const COALESCING_DELAY_MS = 100;
// The jitter spreads the refetches of all viewers of one topic.
const MAX_JITTER_MS = 200;

/** Refetches the queries that declared a changed topic. Changes that arrive during a refetch share the next one. */
export function connectQueryInvalidation(connection: RealtimeConnection, queryClient: QueryClient): Subscriptions {
  let changedTopics = new Set<QueryTopic>();
  let isRefetchScheduled = false;

  async function refetchChangedQueries(): Promise<void> {
    const topics = changedTopics;
    changedTopics = new Set();
    await queryClient.invalidateQueries({ predicate: (query) => hasAnyTopic(query, topics) });
    isRefetchScheduled = false;
    if (changedTopics.size > 0) scheduleRefetch();
  }

  function scheduleRefetch(): void {
    if (isRefetchScheduled) return;
    isRefetchScheduled = true;
    setTimeout(() => void refetchChangedQueries(), COALESCING_DELAY_MS + Math.random() * MAX_JITTER_MS);
  }

  connection.addListener((event) => {
    if (event.type !== 'changed' && event.type !== 'message') return;
    // A message also changes the order, the preview and the unread count in the chat list.
    changedTopics.add(event.type === 'message' ? 'account:chats' : event.topic);
    scheduleRefetch();
  });

  return createSubscriptions(connection, {
    // A query that is waiting for the subscription has not sent its request yet, so it is not restarted.
    onResync: () => void queryClient.invalidateQueries({}, { cancelRefetch: false }),
    onRelease: (topic) =>
      void queryClient.invalidateQueries({
        predicate: (query) => hasAnyTopic(query, new Set([topic])),
        refetchType: 'none',
      }),
  });
}
