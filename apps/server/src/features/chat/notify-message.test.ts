import { describe, expect } from 'vitest';
import {
  createDirectChannel,
  createTeamChannel,
  createTestMessage,
  createTestMessages,
  runMessageNotificationJobs,
} from '../../../test/factories/chat';
import { listTestNotifications, registerTestDevice } from '../../../test/factories/notifications';
import { it } from '../../../test/fixtures';

async function createChannelWithDevice(server) {
  const channel = await createDirectChannel(server, { displayName: 'DreDay' });
  await registerTestDevice(channel.recipient);
  return channel;
}

async function listPushBodies(server) {
  await runMessageNotificationJobs(server);
  return server.pushSender.messages.map((message) => message.body);
}

describe('message notifications', () => {
  it('pushes the sender, the text and the channel', async ({ server }) => {
    const { sender, channelId } = await createChannelWithDevice(server);

    await createTestMessage(server, sender, channelId, 'To 21?');
    await runMessageNotificationJobs(server);

    expect(server.pushSender.messages).toMatchObject([
      { title: 'DreDay', body: 'To 21?', data: { type: 'chat', id: channelId } },
    ]);
  });

  it('sends one push for a burst', async ({ server }) => {
    const { sender, channelId } = await createChannelWithDevice(server);

    await createTestMessages(server, sender, channelId, 5);

    expect(await listPushBodies(server)).toEqual(['Message 1']);
  });

  it('sends no push when an open thread marks the message as read', async ({ server }) => {
    const { sender, recipient, channelId } = await createChannelWithDevice(server);
    const { sequenceNumber } = await createTestMessage(server, sender, channelId);

    await recipient.call('markChannelRead', { channelId, sequenceNumber });

    expect(await listPushBodies(server)).toEqual([]);
  });

  it('pushes again after the recipient has read the burst', async ({ server }) => {
    const { sender, recipient, channelId } = await createChannelWithDevice(server);
    await createTestMessage(server, sender, channelId, 'First');
    await runMessageNotificationJobs(server);
    await recipient.call('markChannelRead', { channelId, sequenceNumber: 1 });

    await createTestMessage(server, sender, channelId, 'Second');

    expect(await listPushBodies(server)).toEqual(['First', 'Second']);
  });

  it.for([
    [599_999, ['First']],
    [600_000, ['First', 'Second']],
  ])('treats an unread message %i ms later as %j', async ([delayMs, expectedBodies], { server }) => {
    const { sender, channelId } = await createChannelWithDevice(server);
    await createTestMessage(server, sender, channelId, 'First');
    await runMessageNotificationJobs(server);
    server.clock.advanceTime(delayMs);

    await createTestMessage(server, sender, channelId, 'Second');

    expect(await listPushBodies(server)).toEqual(expectedBodies);
  });

  it('marks the notification as read with the thread', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessage(server, sender, channelId);
    await runMessageNotificationJobs(server);

    await recipient.call('markChannelRead', { channelId, sequenceNumber: 1 });

    expect(await listTestNotifications(recipient)).toMatchObject([{ isRead: true }]);
  });

  it('skips the sender and a member who has blocked the sender', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    const [sender, blocker] = members;
    await blocker.call('blockPlayer', { playerId: sender.id });

    await createTestMessage(server, sender, channelId);
    await runMessageNotificationJobs(server);

    const inboxes = await Promise.all(members.map(listTestNotifications));
    expect(inboxes.map((inbox) => inbox.length)).toEqual([0, 0, 1]);
  });

  it('shortens a long message to 140 characters', async ({ server }) => {
    const { sender, channelId } = await createChannelWithDevice(server);

    await createTestMessage(server, sender, channelId, '🏀'.repeat(2000));

    expect(await listPushBodies(server)).toEqual([`${'🏀'.repeat(140)}…`]);
  });
});
