import { describe, expect } from 'vitest';
import {
  createDirectChannel,
  createTeamChannel,
  createTestMessage,
  sendMessageFrame,
} from '../../../test/factories/chat';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

const REFUSAL = { code: 'direct_message_refused' };
const UNDER_SIXTEEN = { birthDate: UNDER_SIXTEEN_BIRTH_DATE };

describe('openDirectChannel', () => {
  it('gives both players the same channel when they open it at once', async ({ server }) => {
    const [first, second] = await createTestPlayers(server, 2);

    const results = await Promise.all([
      first.call('openDirectChannel', { playerId: second.id }),
      second.call('openDirectChannel', { playerId: first.id }),
    ]);

    expect(results[0]).toEqual(results[1]);
  });

  it('refuses the id of the caller', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('openDirectChannel', { playerId: player.id })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('a block', () => {
  it('refuses a new direct channel', async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);
    await blocker.call('blockPlayer', { playerId: blocked.id });

    await expect(blocked.call('openDirectChannel', { playerId: blocker.id })).rejects.toMatchObject(REFUSAL);
  });

  it.for(['blocker', 'blocked'])('refuses a direct message from the %s player', async (role, { server }) => {
    const { sender: blocked, recipient: blocker, channelId } = await createDirectChannel(server);
    const socket = await connectSocket(server, { blocker, blocked }[role]);
    await blocker.call('blockPlayer', { playerId: blocked.id });

    await expect(sendMessageFrame(socket, channelId, 'Hello')).rejects.toMatchObject(REFUSAL);
  });

  it('still acknowledges the resend of a message that was stored before it', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const message = await createTestMessage(server, sender, channelId);
    await recipient.call('blockPlayer', { playerId: sender.id });
    const socket = await connectSocket(server, sender);

    expect(await sendMessageFrame(socket, channelId, message.text, message.id)).toEqual(message);
  });

  it('is not disclosed in the thread of the blocked player', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await recipient.call('blockPlayer', { playerId: sender.id });

    const thread = await sender.call('getThread', { channelId });

    expect(thread).toMatchObject({ sendRefusalReason: null, blockedPlayerIds: [] });
  });

  it('is reported in the thread of the blocker', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await recipient.call('blockPlayer', { playerId: sender.id });

    const thread = await recipient.call('getThread', { channelId });

    expect(thread).toMatchObject({ sendRefusalReason: 'blocked_by_viewer', blockedPlayerIds: [sender.id] });
  });

  it('does not refuse a message in a team channel', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    await members[0].call('blockPlayer', { playerId: members[1].id });

    const message = await sendMessageFrame(await connectSocket(server, members[1]), channelId, 'Hello');

    expect(message.sequenceNumber).toBe(1);
  });
});

describe('the age rule', () => {
  it('refuses an adult who opens a channel with a player under 16', async ({ server }) => {
    await expect(createDirectChannel(server, {}, UNDER_SIXTEEN)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses the first message from an adult in a channel that the player under 16 opened', async ({ server }) => {
    const { recipient: adult, channelId } = await createDirectChannel(server, UNDER_SIXTEEN);
    const socket = await connectSocket(server, adult);

    await expect(sendMessageFrame(socket, channelId, 'Hello')).rejects.toMatchObject(REFUSAL);
  });

  it('accepts the reply of an adult', async ({ server }) => {
    const { sender: minor, recipient: adult, channelId } = await createDirectChannel(server, UNDER_SIXTEEN);
    await createTestMessage(server, minor, channelId);

    const message = await sendMessageFrame(await connectSocket(server, adult), channelId, 'Hello');

    expect(message.sequenceNumber).toBe(2);
  });

  it.for([
    ['17', '15', '2009-01-11', '2011-01-11'],
    ['18', '16', '2009-01-10', '2011-01-10'],
  ])('accepts a first message from age %s to age %s', async ([, , senderDate, recipientDate], { server }) => {
    const { sender, channelId } = await createDirectChannel(
      server,
      { birthDate: senderDate },
      { birthDate: recipientDate },
    );

    const message = await sendMessageFrame(await connectSocket(server, sender), channelId, 'Hello');

    expect(message.sequenceNumber).toBe(1);
  });
});
