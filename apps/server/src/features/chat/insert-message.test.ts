import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { connectToDatabase } from '../../../test/database-client';
import { createDirectChannel, createTestMessage, runMessageNotificationJobs } from '../../../test/factories/chat';
import { listTestNotifications } from '../../../test/factories/notifications';
import { it } from '../../../test/fixtures';
import { sendMessage } from './send-message';

// The first of several concurrent messages is written at once, and the others share the next batch.

function createChannels(server) {
  return Promise.all([createDirectChannel(server), createDirectChannel(server), createDirectChannel(server)]);
}

function sendToChannels(server, channels) {
  return channels.map(({ sender, channelId }) => createTestMessage(server, sender, channelId));
}

async function listOutcomes(sends) {
  const results = await Promise.allSettled(sends);
  return results.map((result) => (result.status === 'fulfilled' ? 'accepted' : result.reason.code));
}

/** Holds the row lock until the returned function is called. */
async function lockChannel(server, channelId) {
  const client = await connectToDatabase(server.config.databaseUrl);
  await client.query('begin');
  await client.query('select from channels where id = $1 for update', [channelId]);
  return () => client.query('commit');
}

describe('concurrent messages', () => {
  it('are numbered within their own channels', async ({ server }) => {
    const channels = await createChannels(server);
    await createTestMessage(server, channels[1].sender, channels[1].channelId);

    const messages = await Promise.all(sendToChannels(server, channels));

    expect(messages.map((message) => message.sequenceNumber)).toEqual([1, 2, 1]);
  });

  it('are numbered in the order of arrival in one channel', async ({ server }) => {
    const channel = await createDirectChannel(server);

    const messages = await Promise.all(sendToChannels(server, [channel, channel, channel]));

    expect(messages.map((message) => message.sequenceNumber)).toEqual([1, 2, 3]);
  });

  it('each notify their recipient once', async ({ server }) => {
    const channels = await createChannels(server);

    await Promise.all(sendToChannels(server, channels));
    await runMessageNotificationJobs(server);

    const inboxes = await Promise.all(channels.map(({ recipient }) => listTestNotifications(recipient)));
    expect(inboxes.map((inbox) => inbox.length)).toEqual([1, 1, 1]);
  });

  it('are accepted beside one from a player who is not a member', async ({ server }) => {
    const [first, second, third] = await createChannels(server);

    const sends = sendToChannels(server, [first, { ...second, sender: first.sender }, third]);

    expect(await listOutcomes(sends)).toEqual(['accepted', 'forbidden', 'accepted']);
  });

  it('are accepted except for one of two that have the same id', async ({ server }) => {
    const channels = await createChannels(server);
    const repeatedId = randomUUID();
    const ids = [randomUUID(), repeatedId, repeatedId];

    const sends = channels.map(({ sender, channelId }, index) =>
      sendMessage(server.context, sender.viewer, { id: ids[index], channelId, text: 'Hello' }),
    );

    expect((await listOutcomes(sends)).sort()).toEqual(['accepted', 'accepted', 'id_conflict']);
  });

  it('do not wait for the lock on another channel', async ({ server }) => {
    const channels = await createChannels(server);
    const releaseLock = await lockChannel(server, channels[1].channelId);

    const [firstSend, blockedSend, lastSend] = sendToChannels(server, channels);

    expect(await listOutcomes([firstSend, lastSend])).toEqual(['accepted', 'accepted']);
    await releaseLock();
    expect(await listOutcomes([blockedSend])).toEqual(['accepted']);
  });
});
