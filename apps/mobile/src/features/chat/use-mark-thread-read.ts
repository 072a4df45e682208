import type { Thread } from '@streetball/core/contract/chat';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useProfile } from '../auth/account-provider';
import { useChat } from './chat-provider';

const RETRY_COUNT = 3;

/** Marks each message from someone else as read while the thread is on screen, which also cancels its notification. */
export function useMarkThreadRead({ id: channelId, messages, lastReadSequenceNumber }: Thread): void {
  const { service } = useChat();
  const viewerId = useProfile().id;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: (sequenceNumber: number) => service.markChannelRead(channelId, sequenceNumber),
    retry: RETRY_COUNT,
  });

  const lastReceived = messages.filter((message) => message.sender?.id !== viewerId).at(-1)?.sequenceNumber ?? 0;
  const unreadSequenceNumber = lastReceived > lastReadSequenceNumber ? lastReceived : null;
  useEffect(() => {
    if (isFocused && isOnline && unreadSequenceNumber !== null) mutate(unreadSequenceNumber);
  }, [isFocused, isOnline, unreadSequenceNumber, mutate]);
}
