import { describe, expect } from 'vitest';
import {
  createTestNotification,
  listTestNotifications,
  registerTestDevice,
} from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

describe('notification preferences', () => {
  it('are on by default, except homeCourt', async ({ server }) => {
    const player = await createTestPlayer(server);

    expect(await player.call('getNotificationPreferences')).toEqual({
      nearbyRuns: true,
      myRuns: true,
      messages: true,
      ranked: true,
      teams: true,
      tournaments: true,
      homeCourt: false,
    });
  });

  it('keep the latest value of a category', async ({ server }) => {
    const player = await createTestPlayer(server);
    await player.call('setNotificationPreference', { category: 'teams', isEnabled: false });

    await player.call('setNotificationPreference', { category: 'teams', isEnabled: true });

    expect(await player.call('getNotificationPreferences')).toMatchObject({ teams: true });
  });

  it('refuse to turn off the account category', async ({ server }) => {
    const player = await createTestPlayer(server);

    const result = player.call('setNotificationPreference', { category: 'account', isEnabled: false });

    await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it.for([
    { preferences: { myRuns: false }, category: 'myRuns', expected: { storedCount: 1, pushCount: 0 } },
    { preferences: { myRuns: false }, category: 'teams', expected: { storedCount: 1, pushCount: 1 } },
    { preferences: { nearbyRuns: false }, category: 'nearbyRuns', expected: { storedCount: 0, pushCount: 0 } },
    { preferences: {}, category: 'homeCourt', expected: { storedCount: 0, pushCount: 0 } },
    { preferences: { homeCourt: true }, category: 'homeCourt', expected: { storedCount: 1, pushCount: 1 } },
  ])('$preferences give $expected for $category', async ({ preferences, category, expected }, { server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    for (const [name, isEnabled] of Object.entries(preferences)) {
      await player.call('setNotificationPreference', { category: name, isEnabled });
    }

    await createTestNotification(server, [player], { category });
    await server.runJobs();

    const storedCount = (await listTestNotifications(player)).length;
    expect({ storedCount, pushCount: server.pushSender.messages.length }).toEqual(expected);
  });
});
