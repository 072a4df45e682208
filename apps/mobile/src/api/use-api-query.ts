import type { RouteInput, RouteName, RouteOutput } from '@streetball/core/contract/routes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useApiClient } from './client';
import type { QueryTopic } from './query-client';
import { useTopicSubscription } from './realtime/realtime-context';

interface ApiQueryOptions {
  /** The query refetches when the server publishes a change on one of these. */
  topics?: QueryTopic[];
  isEnabled?: boolean;
  /** Shows the result of the previous input while the next one loads. */
  keepsPreviousData?: boolean;
}

/** The query key is the route name and its input. A query on a covered screen refetches when the screen returns. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { topics = [], isEnabled = true, keepsPreviousData = false }: ApiQueryOptions = {},
): UseQueryResult<RouteOutput<Name>> {
  const api = useApiClient();
  const waitForSubscription = useTopicSubscription(isEnabled ? topics : []);
  return useQuery<RouteOutput<Name>>({
    queryKey: [name, input],
    queryFn: () => waitForSubscription().then(() => api.call(name, input)),
    meta: { topics },
    enabled: isEnabled,
    subscribed: useIsFocused(),
    ...(keepsPreviousData ? { placeholderData: keepPreviousData } : {}),
  });
}

/** A route that returns a `nextCursor`, which its next request passes as `cursor`. */
type PagedRouteName = { [Name in RouteName]: 'nextCursor' extends keyof RouteOutput<Name> ? Name : never }[RouteName];

export function usePagedApiQuery<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name>,
  { topics = [], isEnabled = true }: Omit<ApiQueryOptions, 'keepsPreviousData'> = {},
): UseInfiniteQueryResult<InfiniteData<RouteOutput<Name>>> {
  const api = useApiClient();
  const waitForSubscription = useTopicSubscription(isEnabled ? topics : []);
  return useInfiniteQuery<RouteOutput<Name>, Error, InfiniteData<RouteOutput<Name>>, unknown[], object>({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) => waitForSubscription().then(() => api.call(name, Object.assign({}, input, pageParam))),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    meta: { topics },
    enabled: isEnabled,
    subscribed: useIsFocused(),
  });
}

type SetApiQueryData = <Name extends RouteName>(name: Name, input: RouteInput<Name>, data: RouteOutput<Name>) => void;

/** Stores the output of a write as the result of a read, so that its screen renders without waiting. */
export function useSetApiQueryData(): SetApiQueryData {
  const queryClient = useQueryClient();
  return useCallback((name, input, data) => void queryClient.setQueryData<unknown>([name, input], data), [queryClient]);
}
