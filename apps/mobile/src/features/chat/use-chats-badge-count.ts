import { useOutboxEntries } from './chat-provider';
import { useChannels } from './chat-queries';

/** Unread messages, and own messages that were refused. */
export function useChatsBadgeCount(): number {
  const { data: channels = [] } = useChannels();
  const refusedCount = useOutboxEntries().filter((entry) => entry.refusalCode !== null).length;
  return channels.reduce((count, channel) => count + channel.unreadCount, refusedCount);
}
