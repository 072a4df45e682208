import { describe, expect } from 'vitest';
import { createDirectChannel, createTestMessages } from '../../../test/factories/chat';
import { it } from '../../../test/fixtures';

function getSequenceRange({ messages }) {
  return [messages[0].sequenceNumber, messages.at(-1).sequenceNumber];
}

describe('getThread', () => {
  it('returns the 50 newest messages, oldest first', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 60);

    const thread = await recipient.call('getThread', { channelId });

    expect(getSequenceRange(thread)).toEqual([11, 60]);
  });
});

describe('listMessages', () => {
  it.for([
    [11, [1, 10]],
    [55, [5, 54]],
    [2_147_483_647, [11, 60]],
  ])('returns the page before sequence number %i', async ([beforeSequenceNumber, expectedRange], { server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 60);

    const page = await recipient.call('listMessages', { channelId, beforeSequenceNumber });

    expect(getSequenceRange(page)).toEqual(expectedRange);
  });
});
