import { describe, expect } from 'vitest';
import {
  createDirectChannel,
  createTeamChannel,
  createTestMessage,
  createTestMessages,
} from '../../../test/factories/chat';
import { it } from '../../../test/fixtures';

async function getFirstChannel(player) {
  return (await player.call('listChannels')).channels[0];
}

describe('listChannels', () => {
  it('names each channel and orders them by their last message', async ({ server }) => {
    const { members, teamId, channelId } = await createTeamChannel(server);
    const direct = await members[0].call('openDirectChannel', { playerId: members[1].id });
    await createTestMessage(server, members[1], direct.channelId, 'Older');
    server.clock.advanceTime(1000);
    await createTestMessage(server, members[2], channelId, 'Newer');

    const { channels } = await members[0].call('listChannels');

    expect(channels).toMatchObject([
      { counterpart: { id: teamId, kind: 'team', name: 'Glass Cleaners' }, lastMessage: { text: 'Newer' } },
      {
        counterpart: { id: members[1].id, kind: 'player', name: members[1].displayName },
        lastMessage: { text: 'Older' },
      },
    ]);
  });

  it('omits a direct channel without messages', async ({ server }) => {
    const { recipient } = await createDirectChannel(server);

    expect(await recipient.call('listChannels')).toEqual({ channels: [] });
  });

  it('counts only the messages of other players as unread', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 3);
    await createTestMessage(server, recipient, channelId);

    expect((await getFirstChannel(recipient)).unreadCount).toBe(3);
  });

  it('stops counting at 100 unread messages', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 105);

    expect((await getFirstChannel(recipient)).unreadCount).toBe(100);
  });

  it('flags the message of a blocked player and does not count it', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    await members[0].call('blockPlayer', { playerId: members[1].id });
    await createTestMessage(server, members[1], channelId);

    expect(await getFirstChannel(members[0])).toMatchObject({ unreadCount: 0, isLastSenderBlocked: true });
  });
});

describe('markChannelRead', () => {
  it('never moves the read position back', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 3);
    await recipient.call('markChannelRead', { channelId, sequenceNumber: 2 });

    await recipient.call('markChannelRead', { channelId, sequenceNumber: 1 });

    expect((await getFirstChannel(recipient)).unreadCount).toBe(1);
  });

  it('does not mark future messages', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);

    await recipient.call('markChannelRead', { channelId, sequenceNumber: 50 });
    await createTestMessage(server, sender, channelId);

    expect((await getFirstChannel(recipient)).unreadCount).toBe(1);
  });
});
