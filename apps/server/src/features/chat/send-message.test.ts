import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createDirectChannel,
  createTeamChannel,
  createTestMessage,
  createTestMessages,
  listThreadTexts,
  sendMessageFrame,
} from '../../../test/factories/chat';
import { createTestPlayer, signInTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('sendMessage', () => {
  it('acknowledges with the stored message', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const socket = await connectSocket(server, sender);

    const message = await sendMessageFrame(socket, channelId, 'To 21?');

    expect(message).toMatchObject({ text: 'To 21?', sequenceNumber: 1, sender: { id: sender.id } });
    expect((await recipient.call('getThread', { channelId })).messages).toEqual([message]);
  });

  it('delivers the content to every member, on any instance', async ({ server, secondServer }) => {
    const { members, channelId } = await createTeamChannel(server);
    const senderSocket = await connectSocket(server, members[0]);
    const memberSockets = [await connectSocket(server, members[1]), await connectSocket(secondServer, members[2])];

    const message = await sendMessageFrame(senderSocket, channelId, 'Practice at 6');

    for (const socket of memberSockets) {
      expect(await socket.waitForFrame({ type: 'message' })).toEqual({ type: 'message', message });
    }
  });

  it('delivers to the other devices of the sender', async ({ server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    const otherDevice = await connectSocket(server, await signInTestPlayer(server, sender.id));

    await sendMessageFrame(await connectSocket(server, sender), channelId, 'From my phone');

    expect((await otherDevice.waitForFrame({ type: 'message' })).message.text).toBe('From my phone');
  });

  it('delivers 8,000 bytes of text to another instance', async ({ server, secondServer }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const recipientSocket = await connectSocket(secondServer, recipient);

    await sendMessageFrame(await connectSocket(server, sender), channelId, '🏀'.repeat(2000));

    expect((await recipientSocket.waitForFrame({ type: 'message' })).message.text).toBe('🏀'.repeat(2000));
  });

  it('gives two senders on different instances one order', async ({ server, secondServer }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const sockets = [await connectSocket(server, sender), await connectSocket(secondServer, recipient)];
    const getReceivedMessages = (socket) =>
      socket.frames
        .flatMap((frame) => (frame.type === 'message' ? frame.message : []))
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

    await Promise.all(
      sockets.map(async (socket) => {
        for (let index = 0; index < 20; index++) await sendMessageFrame(socket, channelId, `Message ${index}`);
      }),
    );

    const { messages } = await sender.call('getThread', { channelId });
    expect(messages.map((message) => message.sequenceNumber)).toEqual(
      Array.from({ length: 40 }, (_, index) => index + 1),
    );
    await expect.poll(() => sockets.map(getReceivedMessages)).toEqual([messages, messages]);
  });

  it('carries a display name that changed after the socket connected', async ({ server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    const socket = await connectSocket(server, sender);
    await sender.call('updateProfile', { displayName: 'New Name' });

    const message = await sendMessageFrame(socket, channelId, 'Hello');

    expect(message.sender.displayName).toBe('New Name');
  });
});

describe('resending a message', () => {
  it('leaves one copy after a lost acknowledgement', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const id = randomUUID();
    const droppedSocket = await connectSocket(server, sender);
    droppedSocket.socket.pause();
    droppedSocket.sendFrame({ type: 'sendMessage', id, channelId, text: 'Once' });
    await expect.poll(() => listThreadTexts(recipient, channelId)).toEqual(['Once']);
    droppedSocket.socket.terminate();

    const message = await sendMessageFrame(await connectSocket(server, sender), channelId, 'Once', id);

    expect(message.sequenceNumber).toBe(1);
    expect(await listThreadTexts(recipient, channelId)).toEqual(['Once']);
  });

  it('publishes the original again', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const original = await createTestMessage(server, sender, channelId, 'Original');
    const recipientSocket = await connectSocket(server, recipient);

    await sendMessageFrame(await connectSocket(server, sender), channelId, 'Edited', original.id);

    expect((await recipientSocket.waitForFrame({ type: 'message' })).message).toEqual(original);
  });

  it('consumes one sequence number for concurrent resends', async ({ server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    const sockets = await Promise.all(Array.from({ length: 8 }, () => connectSocket(server, sender)));
    const id = randomUUID();

    await Promise.all(sockets.map((socket) => sendMessageFrame(socket, channelId, 'Once', id)));

    expect((await createTestMessage(server, sender, channelId)).sequenceNumber).toBe(2);
  });

  it('refuses the id of a message from another sender', async ({ server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    const { id } = await createTestMessage(server, sender, channelId);
    const socket = await connectSocket(server, await createTestPlayer(server));

    await expect(sendMessageFrame(socket, channelId, 'Mine', id)).rejects.toMatchObject({ code: 'id_conflict' });
  });
});

describe('message text', () => {
  it.for([
    ['blank', ' \n '],
    ['2,001 characters long', 'a'.repeat(2001)],
    ['a NUL character', 'a\0b'],
    ['a lone surrogate', '\ud83c'],
  ])('is refused when it is %s', async ([, text], { server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    const socket = await connectSocket(server, sender);

    await expect(sendMessageFrame(socket, channelId, text)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it.for([
    ['surrounding whitespace', '  On my way \r\n', 'On my way'],
    ['markup and SQL', `<b>'); drop table messages; --</b> $1 \\`, `<b>'); drop table messages; --</b> $1 \\`],
    ['a slur', 'you faggot', 'you ******'],
  ])('is stored as expected with %s', async ([, text, expectedText], { server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);

    await sendMessageFrame(await connectSocket(server, sender), channelId, text);

    expect(await listThreadTexts(recipient, channelId)).toEqual([expectedText]);
  });
});

describe('the message rate limit', () => {
  it('refuses message 121 of a minute, on another instance too', async ({ server, secondServer }) => {
    const { sender, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 120);
    server.clock.advanceTime(45_000);
    const socket = await connectSocket(secondServer, sender);

    await expect(sendMessageFrame(socket, channelId, 'One more')).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 15 },
    });
  });

  it('accepts message 121 after a minute', async ({ server }) => {
    const { sender, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 120);
    server.clock.advanceTime(60_000);

    const message = await sendMessageFrame(await connectSocket(server, sender), channelId, 'One more');

    expect(message.sequenceNumber).toBe(121);
  });
});
