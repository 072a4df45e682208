import type { AccountTopic, Topic } from '@streetball/core/contract/topics';
import { DAY_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { QueryClient, type Query } from '@tanstack/react-query';
import { NetworkError } from './client';

export type QueryTopic = Topic | AccountTopic;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: QueryTopic[] };
  }
}

export const CACHE_LIFETIME_MS = 7 * DAY_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        staleTime: MINUTE_MS,
        // Events keep data fresh. Polling covers an event that was lost between a commit and its NOTIFY.
        refetchInterval: MINUTE_MS,
        // Offline, a query without cached data fails at once instead of pausing behind a skeleton.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: (failureCount, error) => failureCount < 1 && error instanceof NetworkError && error.code !== 'timeout',
        retryDelay: 300,
      },
      // The default mode queues a write while offline, which the product refuses.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function hasAnyTopic(query: Query, topics: ReadonlySet<QueryTopic>): boolean {
  return query.meta?.topics.some((topic) => topics.has(topic)) ?? false;
}
