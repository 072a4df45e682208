import type { ChannelSummary, Thread } from '@streetball/core/contract/chat';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { QueryTopic } from '../../api/query-client';
import { useTopicSubscription } from '../../api/realtime/realtime-context';
import { useChat } from './chat-provider';
import { fetchThread, getThreadQueryKey } from './thread-cache';

export const CHANNELS_QUERY_KEY = ['listChannels'];

/** The counterpart of useApiQuery for data that comes from the ChatService. */
function useChatQuery<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
  topics: QueryTopic[],
): UseQueryResult<Data> {
  const waitForSubscription = useTopicSubscription(topics);
  return useQuery({
    queryKey,
    queryFn: () => waitForSubscription().then(fetchData),
    meta: { topics },
    subscribed: useIsFocused(),
    // Caching a live message marks a query as fresh, although earlier messages may have been missed.
    staleTime: 0,
  });
}

export function useChannels(): UseQueryResult<ChannelSummary[]> {
  const { service } = useChat();
  return useChatQuery(CHANNELS_QUERY_KEY, service.listChannels, ['account:chats', 'account:blocks']);
}

export function useThread(channelId: string): UseQueryResult<Thread> {
  const { service } = useChat();
  const topics: QueryTopic[] = [`channel:${channelId}`, 'account:blocks', 'account:ranked'];
  return useChatQuery(getThreadQueryKey(channelId), () => fetchThread(service, channelId), topics);
}
