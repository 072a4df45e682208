import { createHostedRun } from '@streetball/server/test/factories/runs';
import { createTestNotification } from '@streetball/server/test/factories/notifications';
import { createTestPlayer, createTestPlayers } from '@streetball/server/test/factories/players';
import { expect, test } from '../support/fixtures';
import { launchFromPush } from '../support/launch-from-push';
import { signInWithCode } from '../support/sign-in';

const JOIN_BUTTON = { name: 'Join run', exact: true };

async function waitForPushToken(server, player) {
  const query = server.database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('userId', '=', player.id);
  await expect.poll(() => query.execute()).toHaveLength(1);
  return (await query.executeTakeFirstOrThrow()).token;
}

test('with push denied, a notification appears live on the tab bar', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const page = await openApp(player, { device: { pushPermission: 'denied' } });
  await expect(page.getByRole('tab', { name: 'Profile', exact: true })).toBeVisible();

  await createTestNotification(server, [player]);

  await expect(page.getByRole('tab', { name: 'Profile, 1 new' })).toBeVisible();
});

test('reading the inbox clears the badge', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  await createTestNotification(server, [player]);
  const page = await openApp(player, { path: '/notifications' });
  await expect(page.getByText('Run cancelled')).toBeVisible();
  await expect.poll(() => player.call('countUnreadNotifications')).toEqual({ unreadCount: 0 });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Profile', exact: true })).toBeVisible();
});

test('a tap on a push opens its run from a cold start, above the tabs', async ({ server, openApp }) => {
  const { runId } = await createHostedRun(server);
  const page = await openApp(await createTestPlayer(server));
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await launchFromPush(page, { type: 'run', id: runId });

  await expect(page.getByRole('button', JOIN_BUTTON)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a player who turns push on after a join is told of the cancellation', async ({ server, openApp }) => {
  const { host, runId } = await createHostedRun(server);
  const player = await createTestPlayer(server);
  const page = await openApp(player, { path: `/runs/${runId}`, device: { pushPermission: 'undetermined' } });
  await page.getByRole('button', JOIN_BUTTON).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  const pushToken = await waitForPushToken(server, player);

  await host.call('cancelRun', { runId });

  await expect
    .poll(() => server.pushSender.messages)
    .toMatchObject([{ to: pushToken, data: { type: 'run', id: runId } }]);
});

test('after a switch of accounts, the phone receives only the pushes of the second', async ({ server, openApp }) => {
  const [firstPlayer, secondPlayer] = await createTestPlayers(server, 2);
  const page = await openApp(firstPlayer, { path: '/settings' });
  const pushToken = await waitForPushToken(server, firstPlayer);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await signInWithCode(page, server, secondPlayer.email);
  await waitForPushToken(server, secondPlayer);

  await createTestNotification(server, [firstPlayer], { title: 'For the first account' });
  await createTestNotification(server, [secondPlayer], { title: 'For the second account' });

  await expect
    .poll(() => server.pushSender.messages)
    .toMatchObject([{ to: pushToken, title: 'For the second account' }]);
});
