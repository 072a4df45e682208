import { createTestModerator } from '@streetball/server/test/factories/moderation';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { expect, test } from '../support/fixtures';

test('a search result leads to the profile and on to a direct message', async ({ server, openApp }) => {
  await createTestPlayer(server, { displayName: 'Big Sol' });
  const page = await openApp(await createTestPlayer(server), { path: '/players/search' });

  await page.getByLabel('Player name').fill('sol');
  await page.getByRole('button', { name: 'Big Sol' }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();

  await expect(page).toHaveURL(/\/chats\/[0-9a-f-]{36}$/);
});

test('blocking from a profile replaces Message and Challenge with Unblock', async ({ server, openApp }) => {
  const { id } = await createTestPlayer(server, { displayName: 'Big Sol' });
  const page = await openApp(await createTestPlayer(server), { path: `/players/${id}` });

  await page.getByRole('button', { name: 'Player options' }).click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Challenge' })).toBeHidden();
});

test('unblocking the last blocked player empties the list', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  await player.call('blockPlayer', { playerId: (await createTestPlayer(server, { displayName: 'Big Sol' })).id });
  const page = await openApp(player, { path: '/settings/blocked' });

  await page.getByRole('button', { name: 'Unblock Big Sol' }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();

  await expect(page.getByText('Nobody blocked')).toBeVisible();
});

test("a report from a profile appears in a moderator's open queue", async ({ server, openApp }) => {
  const { id } = await createTestPlayer(server, { displayName: 'Big Sol' });
  const moderatorPage = await openApp(await createTestModerator(server), { path: '/moderation' });
  await expect(moderatorPage.getByText('All clear')).toBeVisible();
  const page = await openApp(await createTestPlayer(server), { path: `/players/${id}` });

  await page.getByRole('button', { name: 'Player options' }).click();
  await page.getByRole('button', { name: 'Tell the moderators' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(moderatorPage.getByRole('button', { name: /Spam or scam.*Big Sol/ })).toBeVisible();
});
