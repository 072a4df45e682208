import type { Channel, ChannelSummary, Message } from '@streetball/core/contract/chat';

export const REMOVED_MESSAGE_TEXT = 'Message removed';
export const BLOCKED_MESSAGE_TEXT = 'Message from a blocked player';

export const CHANNEL_KIND_LABELS: Record<Channel['kind'], string> = {
  dm: 'Direct message',
  team: 'Team chat',
  match: 'Match chat',
};

/** The server stores no name in a system message, so that a renamed or deleted player is shown as such. */
export function formatSystemMessage({ sender, text }: Message): string {
  return sender ? `${sender.displayName} ${text}` : text;
}

/** Whether more than one other player can write in the channel, so that messages need a name. */
export function isGroupChannel({ counterpart }: Channel): boolean {
  return counterpart.kind === 'team';
}

export function formatLastMessage(channel: ChannelSummary, viewerId: string): string {
  const message = channel.lastMessage;
  if (!message) return 'No messages yet';
  if (message.isRemoved) return REMOVED_MESSAGE_TEXT;
  if (message.kind === 'system') return formatSystemMessage(message);
  if (channel.isLastSenderBlocked) return BLOCKED_MESSAGE_TEXT;
  if (message.sender?.id === viewerId) return `You: ${message.text}`;
  return isGroupChannel(channel) && message.sender ? `${message.sender.displayName}: ${message.text}` : message.text;
}
