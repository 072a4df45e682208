import { HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import {
  createTestNotification,
  listTestNotifications,
  registerTestDevice,
  TEST_TARGET,
} from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

describe('sendPushes', () => {
  it('sets the badge to the unread count', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestNotification(server, [player]);
    await registerTestDevice(player);

    await createTestNotification(server, [player]);
    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ badgeCount: 2 }]);
  });

  it('sends a message before a broadcast that was queued earlier', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    await createTestNotification(server, [player], { category: 'nearbyRuns' });
    await createTestNotification(server, [player], { category: 'messages' });

    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ channelId: 'messages' }, { channelId: 'nearbyRuns' }]);
  });

  it('skips a notification that was read before the job ran', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    await createTestNotification(server, [player]);
    await player.call('markTargetRead', TEST_TARGET);

    await server.runJobs();

    expect(server.pushSender.messages).toEqual([]);
  });

  it('leaves a notification that expired before the job ran in the inbox only', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    await createTestNotification(server, [player], { expiresAt: new Date('2027-01-10T19:00:00Z') });
    server.clock.advanceTime(HOUR_MS);

    await server.runJobs();

    expect(server.pushSender.messages).toEqual([]);
    expect(await listTestNotifications(player)).toHaveLength(1);
  });
});
