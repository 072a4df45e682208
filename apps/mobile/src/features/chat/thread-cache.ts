import type { Message, Thread } from '@streetball/core/contract/chat';
import { MESSAGE_PAGE_SIZE } from '@streetball/core/rules/chat';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ChatService } from './chat-service';
import { insertMessage, isAfterGap } from './message-lists';

// The cache holds the newest page of each thread. Older pages belong to the open screen.

export function getThreadQueryKey(channelId: string): QueryKey {
  return ['getThread', { channelId }];
}

/** Includes the messages that arrive while the request is in flight, which its response would otherwise overwrite. */
export async function fetchThread(service: ChatService, channelId: string): Promise<Thread> {
  const liveMessages: Message[] = [];
  const removeListener = service.addListener((event) => {
    if (event.type === 'message' && event.message.channelId === channelId) liveMessages.push(event.message);
  });
  const thread = await service.getThread(channelId).finally(removeListener);
  return { ...thread, messages: liveMessages.reduce(insertMessage, thread.messages) };
}

/** Adds a message to its cached thread, and fetches the thread when the sequence number shows a missed message. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getThreadQueryKey(message.channelId);
  const thread = queryClient.getQueryData<Thread>(queryKey);
  if (!thread) return;
  const messages = insertMessage(thread.messages, message).slice(-MESSAGE_PAGE_SIZE);
  queryClient.setQueryData<Thread>(queryKey, { ...thread, messages });
  if (isAfterGap(thread.messages, message)) void queryClient.invalidateQueries({ queryKey });
}
