import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createTestNotification, registerTestDevice } from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers, signInTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

describe('registerPushToken', () => {
  it('gives each signed-in device its own push', async ({ server }) => {
    const player = await createTestPlayer(server);
    const secondSession = await signInTestPlayer(server, player.id);
    const pushTokens = [await registerTestDevice(player), await registerTestDevice(secondSession)];

    await createTestNotification(server, [player]);
    await server.runJobs();

    expect(server.pushSender.messages.map(({ to }) => to).sort()).toEqual(pushTokens.sort());
  });

  it('replaces the previous token of the session', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    const pushToken = await registerTestDevice(player);

    await createTestNotification(server, [player]);
    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ to: pushToken }]);
  });

  it('keeps a queued push when the same token is registered again', async ({ server }) => {
    const player = await createTestPlayer(server);
    const pushToken = await registerTestDevice(player);
    await createTestNotification(server, [player]);

    await registerTestDevice(player, pushToken);
    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ to: pushToken }]);
  });

  it.for(['', 'abc', 'ExponentPushToken[]', 'ExponentPushToken[a\0]'])('refuses %j', async (pushToken, { server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('registerPushToken', { pushToken })).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('the push token of a session', () => {
  it('receives nothing after sign-out', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    await player.call('signOut');

    await createTestNotification(server, [player]);
    await server.runJobs();

    expect(server.pushSender.messages).toEqual([]);
  });

  it('receives nothing after the session expired', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    server.clock.advanceTime(30 * DAY_MS);

    await createTestNotification(server, [player]);
    await server.runJobs();

    expect(server.pushSender.messages).toEqual([]);
  });

  it.for([
    { signOutResult: 'reached the server', isSignOutReceived: true },
    { signOutResult: 'was offline', isSignOutReceived: false },
  ])(
    'receives only the pushes of the next account when the sign-out $signOutResult',
    async ({ isSignOutReceived }, { server }) => {
      const [firstPlayer, secondPlayer] = await createTestPlayers(server, 2);
      const pushToken = await registerTestDevice(firstPlayer);
      await createTestNotification(server, [firstPlayer], { title: 'Queued for the first account' });
      if (isSignOutReceived) await firstPlayer.call('signOut');

      await registerTestDevice(secondPlayer, pushToken);
      await createTestNotification(server, [firstPlayer], { title: 'For the first account' });
      await createTestNotification(server, [secondPlayer], { title: 'For the second account' });
      await server.runJobs();

      expect(server.pushSender.messages).toMatchObject([{ to: pushToken, title: 'For the second account' }]);
    },
  );
});
