import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient } from '../../mobile/src/api/client';
import { createRealtimeConnection } from '../../mobile/src/api/realtime/realtime-connection';
import { createServerChatService } from '../../mobile/src/features/chat/server-chat-service';
import { FakeChatBackend } from '../../mobile/test/fake-chat-service';
import { buildPlayer } from '../../mobile/test/fixtures';
import { createTestPlayer } from './factories/players';
import { it } from './fixtures';

// One suite for both implementations of the app's ChatService. It runs here because the real one needs the server.

function createFakeClientFactory() {
  const backend = new FakeChatBackend();
  return async (displayName) => {
    const service = backend.createService(buildPlayer(displayName));
    return {
      id: service.player.id,
      service,
      setConnected: async (isConnected) => service.setConnected(isConnected),
      blockPlayer: async (playerId) => backend.blockPlayer(service.player.id, playerId),
    };
  };
}

function createServerClientFactory(server) {
  return async (displayName) => {
    const { id, token, call } = await createTestPlayer(server, { displayName });
    const onUnauthenticated = () => expect.unreachable('The session is valid');
    const connection = createRealtimeConnection({ apiUrl: server.url, WebSocket, token, onUnauthenticated });
    const api = createApiClient({ apiUrl: server.url, fetch }, token, onUnauthenticated);
    onTestFinished(connection.close);

    async function setConnected(isConnected) {
      if (isConnected) connection.open();
      else connection.close();
      await expect.poll(connection.isAuthenticated).toBe(isConnected);
    }
    await setConnected(true);
    const blockPlayer = (playerId) => call('blockPlayer', { playerId });
    return { id, service: createServerChatService(api, connection), setConnected, blockPlayer };
  };
}

function sendText({ service }, channelId, text, id = randomUUID()) {
  return service.sendMessage({ id, channelId, text });
}

function recordEvents({ service }) {
  const events = [];
  service.addListener((event) => events.push(event));
  return events;
}

async function listTexts({ service }, channelId) {
  return (await service.getThread(channelId)).messages.map((message) => message.text);
}

describe.for([
  ['FakeChatService', createFakeClientFactory],
  ['the server ChatService', createServerClientFactory],
])('%s', ([, createClientFactory]) => {
  async function createConversation(server) {
    const createClient = createClientFactory(server);
    const [sender, recipient] = [await createClient('JayRock'), await createClient('DreDay')];
    return { sender, recipient, createClient, channelId: await sender.service.openDirectChannel(recipient.id) };
  }

  it('opens the same direct channel from both sides', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);

    expect(await recipient.service.openDirectChannel(sender.id)).toBe(channelId);
  });

  it('resolves to the stored message', async ({ server }) => {
    const { sender, channelId } = await createConversation(server);
    const id = randomUUID();

    expect(await sendText(sender, channelId, ' To 21? ', id)).toEqual({
      id,
      channelId,
      sequenceNumber: 1,
      kind: 'text',
      sender: { id: sender.id, displayName: 'JayRock' },
      text: 'To 21?',
      isRemoved: false,
      createdAt: '2027-01-10T18:00:00.000Z',
    });
  });

  it('emits a message to the recipient', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    const events = recordEvents(recipient);

    const message = await sendText(sender, channelId, 'To 21?');

    await expect.poll(() => events).toEqual([{ type: 'message', message }]);
  });

  it('stores a resent message once', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    const { id } = await sendText(sender, channelId, 'Once');

    await sendText(sender, channelId, 'Once', id);

    expect(await listTexts(recipient, channelId)).toEqual(['Once']);
  });

  it('rejects a message while disconnected', async ({ server }) => {
    const { sender, channelId } = await createConversation(server);
    await sender.setConnected(false);

    await expect(sendText(sender, channelId, 'Hello')).rejects.toMatchObject({ code: 'no_connection' });
  });

  it('emits only the connection after a disconnection', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    const events = recordEvents(recipient);
    await recipient.setConnected(false);
    await sendText(sender, channelId, 'Missed');

    await recipient.setConnected(true);

    expect(events).toEqual([{ type: 'connected' }]);
  });

  it('refuses a message of 2,001 characters', async ({ server }) => {
    const { sender, channelId } = await createConversation(server);

    await expect(sendText(sender, channelId, 'a'.repeat(2001))).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('refuses a message to a player who has blocked the sender', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    await recipient.blockPlayer(sender.id);

    await expect(sendText(sender, channelId, 'Hello')).rejects.toMatchObject({ code: 'direct_message_refused' });
  });

  it('reports a block in the thread of the blocker', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    await recipient.blockPlayer(sender.id);

    expect(await recipient.service.getThread(channelId)).toMatchObject({
      sendRefusalReason: 'blocked_by_viewer',
      blockedPlayerIds: [sender.id],
    });
  });

  it.for([
    ['read', (client, channelId) => listTexts(client, channelId)],
    ['send', (client, channelId) => sendText(client, channelId, 'Hello')],
  ])('does not let a non-member %s', async ([, callService], { server }) => {
    const { createClient, channelId } = await createConversation(server);

    await expect(callService(await createClient('Lefty'), channelId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('pages the history, 50 messages at a time', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    for (let number = 1; number <= 52; number++) await sendText(sender, channelId, `Message ${number}`);

    const { messages } = await recipient.service.getThread(channelId);
    const olderMessages = await recipient.service.listMessages(channelId, messages[0].sequenceNumber);

    expect(olderMessages.map((message) => message.text)).toEqual(['Message 1', 'Message 2']);
  });

  it('lists a channel with the messages after the read position as unread', async ({ server }) => {
    const { sender, recipient, channelId } = await createConversation(server);
    for (const text of ['First', 'Second', 'Third']) await sendText(sender, channelId, text);

    await recipient.service.markChannelRead(channelId, 1);

    expect(await recipient.service.listChannels()).toMatchObject([
      { id: channelId, kind: 'dm', counterpart: { name: 'JayRock' }, lastMessage: { text: 'Third' }, unreadCount: 2 },
    ]);
  });
});
