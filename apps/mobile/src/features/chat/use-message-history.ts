import type { Message, Thread } from '@streetball/core/contract/chat';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useChat } from './chat-provider';
import { insertMessage, prependHistory } from './message-lists';

export interface MessageHistory {
  messages: Message[];
  hasOlderMessages: boolean;
  hasLoadFailed: boolean;
  loadOlderMessages: () => void;
}

/** Every message that the open thread has shown: its newest page, and the older pages that scrolling has loaded. */
export function useMessageHistory({ id: channelId, messages: newestPage }: Thread): MessageHistory {
  const { service } = useChat();
  const [messages, setMessages] = useState(newestPage);
  const [mergedPage, setMergedPage] = useState(newestPage);
  if (mergedPage !== newestPage) {
    setMergedPage(newestPage);
    setMessages(prependHistory(messages, newestPage));
  }

  // The cache applies a removal to the newest page only.
  useEffect(
    () =>
      service.addListener((event) => {
        if (event.type !== 'message' || event.message.channelId !== channelId || !event.message.isRemoved) return;
        setMessages((current) => insertMessage(current, event.message));
      }),
    [service, channelId],
  );

  const firstSequenceNumber = messages[0]?.sequenceNumber ?? 1;
  const hasOlderMessages = firstSequenceNumber > 1;
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => service.listMessages(channelId, firstSequenceNumber),
    onSuccess: (page) => setMessages((current) => prependHistory(page, current)),
  });

  return {
    messages,
    hasOlderMessages,
    hasLoadFailed: isError,
    loadOlderMessages() {
      if (hasOlderMessages && !isPending) mutate();
    },
  };
}
