import { createTestCourt } from '@streetball/server/test/factories/courts';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createFullRun, createHostedRun, createJoinedPlayer } from '@streetball/server/test/factories/runs';
import { expect, test } from '../support/fixtures';

test('a leave promotes the first waitlisted player', async ({ server, openApp }) => {
  const { runId, player } = await createFullRun(server);
  const waitlistedPage = await openApp(await createTestPlayer(server), { path: `/runs/${runId}` });
  await waitlistedPage.getByRole('button', { name: 'Join waitlist' }).click();
  await expect(waitlistedPage.getByText('You’re next on the waitlist')).toBeVisible();
  const leaverPage = await openApp(player, { path: `/runs/${runId}` });

  await leaverPage.getByRole('button', { name: 'Leave run' }).click();
  await leaverPage.getByRole('button', { name: 'Give up spot' }).click();

  await expect(waitlistedPage.getByText('You’re in', { exact: true })).toBeVisible();
});

test('a host posts a weekly run', async ({ server, openApp }) => {
  const host = await createTestPlayer(server);
  const court = await createTestCourt(host);
  const page = await openApp(host, { path: `/runs/new?courtId=${court.id}` });

  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByRole('button', { name: 'Post run' }).click();

  await expect(page.getByText('Weekly', { exact: true })).toBeVisible();
});

test("a host's edit reaches a joined player's open screen", async ({ server, openApp }) => {
  const { host, runId, player } = await createFullRun(server);
  const playerPage = await openApp(player, { path: `/runs/${runId}` });
  await expect(playerPage.getByText('2 of 2 in')).toBeVisible();
  const hostPage = await openApp(host, { path: `/runs/${runId}` });

  await hostPage.getByRole('button', { name: 'Manage run' }).click();
  await hostPage.getByRole('button', { name: 'Edit run' }).click();
  await hostPage.getByRole('button', { name: 'More players' }).click();
  await hostPage.getByRole('button', { name: 'Save changes' }).click();

  await expect(playerPage.getByText('2 of 3 in')).toBeVisible();
});

test('an announcement reaches a joined player', async ({ server, openApp }) => {
  const { host, runId, player } = await createFullRun(server);
  const playerPage = await openApp(player, { path: `/runs/${runId}` });
  const hostPage = await openApp(host, { path: `/runs/${runId}/announcements/new` });

  await hostPage.getByLabel('Message').fill('Far court today');
  await hostPage.getByRole('button', { name: 'Send to everyone' }).click();

  await expect(playerPage.getByText('Far court today')).toBeVisible();
});

test('a host invites a player found by name', async ({ server, openApp }) => {
  const { host, runId } = await createHostedRun(server);
  const inviteePage = await openApp(await createTestPlayer(server, { displayName: 'Skywalker' }), {
    path: `/runs/${runId}`,
  });
  const hostPage = await openApp(host, { path: `/runs/${runId}` });

  await hostPage.getByRole('button', { name: 'Invite players' }).click();
  await hostPage.getByRole('textbox').fill('sky');
  await hostPage.getByRole('button', { name: 'Invite Skywalker' }).click();

  await expect(inviteePage.getByText('You’re invited')).toBeVisible();
});

test('one tap splits the players into even teams', async ({ server, openApp }) => {
  const { host, runId } = await createHostedRun(server, { isHostPlaying: false });
  for (const skillLevel of [5, 4, 2, 1]) await createJoinedPlayer(server, runId, { skillLevel });
  const page = await openApp(host, { path: `/runs/${runId}` });

  await page.getByRole('button', { name: 'Make even teams' }).click();

  await expect(page.getByText('Avg. skill 3.0')).toHaveCount(2);
});
