import type { ChannelSummary, Message, MessageDraft, Thread } from '@streetball/core/contract/chat';

export type ChatEvent =
  // A new or removed message in any channel of the player. Events can repeat and arrive out of order.
  | { type: 'message'; message: Message }
  // Sending is possible again. Events from the time in between are not replayed.
  | { type: 'connected' };

/** The app's only access to chat. A call rejects with an ApiError when refused, and a NetworkError when unanswered. */
export interface ChatService {
  listChannels: () => Promise<ChannelSummary[]>;
  /** Resolves to the id of the channel. */
  openDirectChannel: (playerId: string) => Promise<string>;
  getThread: (channelId: string) => Promise<Thread>;
  listMessages: (channelId: string, beforeSequenceNumber: number) => Promise<Message[]>;
  markChannelRead: (channelId: string, sequenceNumber: number) => Promise<void>;
  /** Idempotent per `draft.id`. After a NetworkError the message may or may not be stored. */
  sendMessage: (draft: MessageDraft) => Promise<Message>;
  /** Returns a function that removes the listener. */
  addListener: (listener: (event: ChatEvent) => void) => () => void;
}
