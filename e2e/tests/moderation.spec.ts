import { createTestCourt, getPositionNorth } from '@streetball/server/test/factories/courts';
import {
  createModeratedDispute,
  createReportedMessage,
  createTestModerator,
  createTestReport,
} from '@streetball/server/test/factories/moderation';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { pressButtons } from '../support/buttons';
import { expect, test } from '../support/fixtures';

function getCasePath(targetType: string, targetId: string) {
  return `/moderation/case?targetType=${targetType}&targetId=${targetId}`;
}

test('a removed message disappears from the open thread of its recipient', async ({ server, openApp }) => {
  const { moderator, recipient, channelId } = await createReportedMessage(server);
  const recipientPage = await openApp(recipient, { path: `/chats/${channelId}` });
  await expect(recipientPage.getByText('Quit the game, loser')).toBeVisible();
  const page = await openApp(moderator, { path: '/moderation' });

  await page.getByRole('button', { name: 'Harassment or threats' }).click();
  await pressButtons(page, 'Remove message', 'Remove');

  await expect(recipientPage.getByText('Quit the game, loser')).toBeHidden();
});

test('a dismissal reaches the inbox of the reporter', async ({ server, openApp }) => {
  const { moderator, recipient, reportId } = await createReportedMessage(server);
  const reporterPage = await openApp(recipient, { path: '/notifications' });
  const page = await openApp(moderator, { path: `/moderation/reports/${reportId}` });

  await pressButtons(page, 'Dismiss report', 'Dismiss');

  await expect(reporterPage.getByText('We reviewed your report')).toBeVisible();
});

test('a suspension signs the player out of an open app', async ({ server, openApp }) => {
  const playerPage = await openApp(await createTestPlayer(server, { displayName: 'Loudmouth' }), {
    path: '/settings/blocked',
  });
  await expect(playerPage.getByText('Nobody blocked')).toBeVisible();
  const page = await openApp(await createTestModerator(server), { path: '/moderation/search' });

  await page.getByLabel('Name or email').fill('loud');
  await page.getByRole('button', { name: 'Loudmouth' }).click();
  await pressButtons(page, 'Suspend player', 'Suspend');

  await expect(playerPage.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('a birth date under 13 deletes the account after a second confirmation', async ({ server, openApp }) => {
  const { id } = await createTestPlayer(server);
  const moderator = await createTestModerator(server);
  const page = await openApp(moderator, { path: getCasePath('user', id) });

  await pressButtons(page, 'Correct date of birth', 'Date of birth: Pick a date');
  await page.getByLabel('Picked date').fill('2016-05-01');
  await pressButtons(page, 'Done', 'Save date of birth', 'Delete the account');

  await expect.poll(() => moderator.call('getPlayer', { playerId: id })).toMatchObject({ status: 'deleted' });
});

test('deciding a dispute confirms the chosen score', async ({ server, openApp }) => {
  const { moderator, playerA, matchId } = await createModeratedDispute(server);
  const page = await openApp(moderator, { path: getCasePath('match', matchId) });

  await pressButtons(page, 'Decide dispute');
  await page.getByRole('radio', { name: 'DreDay won 21–18' }).click();
  await pressButtons(page, 'Confirm decision');

  await expect.poll(() => playerA.call('getMatch', { matchId })).toMatchObject({ score: { a: 18, b: 21 } });
});

test('merging a court redirects its page', async ({ server, openApp }) => {
  const moderator = await createTestModerator(server);
  const { id: courtId } = await createTestCourt(moderator);
  await createTestCourt(moderator, { name: 'The Cage', ...getPositionNorth(120) });
  const page = await openApp(moderator, { path: getCasePath('court', courtId) });

  await pressButtons(page, 'Merge into another court');
  await page.getByRole('radio', { name: 'The Cage' }).click();
  await pressButtons(page, 'Merge');

  await expect.poll(() => moderator.call('getCourtPage', { courtId })).toMatchObject({ court: { name: 'The Cage' } });
});

test('editing a reported court closes the report', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const reportId = await createTestReport(player, 'court', (await createTestCourt(player)).id);
  const page = await openApp(await createTestModerator(server), { path: `/moderation/reports/${reportId}` });

  await pressButtons(page, 'Edit court');
  await page.getByLabel('Name', { exact: true }).fill('The Cage');
  await pressButtons(page, 'Save changes');

  await expect(page.getByText('Action taken')).toBeVisible();
  await expect(page.getByText('Edited The Cage')).toBeVisible();
});
