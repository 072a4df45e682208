import { ApiError } from '@streetball/core/contract/api-error';
import { messageTextSchema, type Message, type MessageDraft } from '@streetball/core/contract/chat';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { MESSAGE_PAGE_SIZE } from '@streetball/core/rules/chat';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { NetworkError } from '../src/api/client';
import type { ChatEvent, ChatService } from '../src/features/chat/chat-service';
import { TEST_NOW } from './fixtures';

interface FakeChannel {
  id: string;
  team?: { id: string; name: string };
  members: PlayerSummary[];
  messages: Message[];
  readPositions: Record<string, number>;
}

/** The state that the fake services of several players share. */
export class FakeChatBackend {
  readonly channels: FakeChannel[] = [];
  readonly services: FakeChatService[] = [];
  readonly blocks: { blockerId: string; blockedId: string }[] = [];

  createService(player: PlayerSummary) {
    const service = new FakeChatService(this, { id: player.id, displayName: player.displayName });
    this.services.push(service);
    return service;
  }

  createChannel(members: PlayerSummary[], teamName?: string) {
    const team = teamName ? { id: randomUUID(), name: teamName } : undefined;
    const channel = { id: randomUUID(), team, members, messages: [], readPositions: {} };
    this.channels.push(channel);
    return channel.id;
  }

  blockPlayer(blockerId: string, blockedId: string) {
    this.blocks.push({ blockerId, blockedId });
  }

  listBlockedIds(blockerId: string) {
    return this.blocks.filter((block) => block.blockerId === blockerId).map((block) => block.blockedId);
  }
}

/** An in-memory ChatService. The contract suite holds it to the behaviour of the real one. */
export class FakeChatService implements ChatService {
  readonly player: PlayerSummary;
  readonly #backend: FakeChatBackend;
  readonly #listeners = new Set<(event: ChatEvent) => void>();
  #isConnected = true;

  constructor(backend: FakeChatBackend, player: PlayerSummary) {
    this.#backend = backend;
    this.player = player;
  }

  setConnected(isConnected: boolean) {
    this.#isConnected = isConnected;
    this.emitEvent({ type: 'connected' });
  }

  emitEvent(event: ChatEvent) {
    if (this.#isConnected) this.#listeners.forEach((listener) => listener(event));
  }

  addListener(listener: (event: ChatEvent) => void) {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  async listChannels() {
    const blockedIds = this.#backend.listBlockedIds(this.player.id);
    return this.#listOwnChannels()
      .filter((channel) => channel.team || channel.messages.length > 0)
      .map((channel) => {
        const lastMessage = channel.messages.at(-1) ?? null;
        const unreadMessages = channel.messages
          .slice(channel.readPositions[this.player.id] ?? 0)
          .filter(({ sender }) => sender.id !== this.player.id && !blockedIds.includes(sender.id));
        return {
          ...this.#describeChannel(channel),
          lastMessage,
          lastActivityAt: TEST_NOW.toISOString(),
          isLastSenderBlocked: blockedIds.includes(lastMessage?.sender.id),
          unreadCount: unreadMessages.length,
        };
      });
  }

  async openDirectChannel(playerId: string) {
    const channel = this.#listOwnChannels().find(
      ({ team, members }) => !team && members.some(({ id }) => id === playerId),
    );
    if (!channel?.messages.length) this.#assertNotBlocked(playerId);
    const otherPlayer = this.#backend.services.find((service) => service.player.id === playerId).player;
    return channel?.id ?? this.#backend.createChannel([this.player, otherPlayer]);
  }

  async getThread(channelId: string) {
    const channel = this.#getChannel(channelId);
    const description = this.#describeChannel(channel);
    const blockedPlayerIds = this.#backend.listBlockedIds(this.player.id);
    return {
      ...description,
      members: channel.members,
      match: null,
      blockedPlayerIds,
      sendRefusalReason: blockedPlayerIds.includes(description.counterpart.id) ? 'blocked_by_viewer' : null,
      messages: channel.messages.slice(-MESSAGE_PAGE_SIZE),
    };
  }

  async listMessages(channelId: string, beforeSequenceNumber: number) {
    const { messages } = this.#getChannel(channelId);
    return messages.slice(0, beforeSequenceNumber - 1).slice(-MESSAGE_PAGE_SIZE);
  }

  async markChannelRead(channelId: string, sequenceNumber: number) {
    const { readPositions, messages } = this.#getChannel(channelId);
    const position = Math.min(sequenceNumber, messages.length);
    readPositions[this.player.id] = Math.max(readPositions[this.player.id] ?? 0, position);
  }

  async sendMessage(draft: MessageDraft) {
    if (!this.#isConnected) throw new NetworkError('no_connection', 'sendMessage');
    const channel = this.#getChannel(draft.channelId);
    const message = channel.messages.find(({ id }) => id === draft.id) ?? this.#storeMessage(channel, draft);
    for (const service of this.#backend.services) {
      if (channel.members.some(({ id }) => id === service.player.id)) service.emitEvent({ type: 'message', message });
    }
    return message;
  }

  #storeMessage(channel: FakeChannel, { id, channelId, text }: MessageDraft) {
    const parsedText = v.safeParse(messageTextSchema, text);
    if (!parsedText.success) throw new ApiError('invalid_input', 'text must have 1 to 2,000 characters');
    if (!channel.team) this.#assertNotBlocked(this.#describeChannel(channel).counterpart.id);
    const message: Message = {
      id,
      channelId,
      sequenceNumber: channel.messages.length + 1,
      kind: 'text',
      sender: this.player,
      text: parsedText.output,
      isRemoved: false,
      createdAt: TEST_NOW.toISOString(),
    };
    channel.messages.push(message);
    return message;
  }

  #listOwnChannels() {
    return this.#backend.channels.filter(({ members }) => members.some(({ id }) => id === this.player.id));
  }

  #getChannel(channelId: string) {
    const channel = this.#listOwnChannels().find(({ id }) => id === channelId);
    if (!channel) throw new ApiError('forbidden', `Player ${this.player.id} is not a member of channel ${channelId}`);
    return channel;
  }

  #describeChannel({ id, team, members, readPositions }: FakeChannel) {
    const otherPlayer = members.find((member) => member.id !== this.player.id);
    return {
      id,
      kind: team ? 'team' : 'dm',
      refId: team?.id ?? null,
      counterpart: team
        ? { ...team, kind: 'team' }
        : { id: otherPlayer.id, kind: 'player', name: otherPlayer.displayName },
      lastReadSequenceNumber: readPositions[this.player.id] ?? 0,
    };
  }

  #assertNotBlocked(playerId: string) {
    const playerIds = [playerId, this.player.id];
    if (
      this.#backend.blocks.some((block) => playerIds.includes(block.blockerId) && playerIds.includes(block.blockedId))
    ) {
      throw new ApiError('direct_message_refused', `A block exists between players ${playerIds.join(' and ')}`);
    }
  }
}
