import type { Page } from '@playwright/test';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { createTestCourt } from '@streetball/server/test/factories/courts';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createRecruitingTeam, createTestTeam } from '@streetball/server/test/factories/teams';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { submitScore } from '../support/score-entry';

/** JayRock, DreDay and MikaB, who share a home court. */
async function createThreeFriends(server) {
  const court = await createTestCourt(await createTestPlayer(server));
  const names = ['JayRock', 'DreDay', 'MikaB'];
  return Promise.all(names.map((displayName) => createTestPlayer(server, { displayName, homeCourtId: court.id })));
}

/** Starts on an empty Teams tab and ends on the page of Riverside Kings. */
async function createTeamInApp(page: Page, inviteeNames: string[]) {
  await expect(page.getByText('You need two more')).toBeVisible();
  await pressButton(page, 'Create team');
  await page.getByLabel('Team name').fill('Riverside Kings');
  for (const name of inviteeNames) {
    await page.getByRole('button', { name: 'Invite a player' }).click();
    await page.getByLabel('Player name').fill(name);
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
  await pressButton(page, 'Create team');
  await expect(page.getByRole('heading', { name: 'Invites sent' })).toBeVisible();
}

async function acceptInvitation(openApp, player) {
  const page = await openApp(player, { path: '/teams' });
  await pressButton(page, 'Join team Riverside Kings');
  await expect(page.getByRole('heading', { name: 'My teams' })).toBeVisible();
  await page.context().close();
}

test('acceptance check 11: a 3v3 offer is blocked until the roster has 3 active members', async ({
  server,
  openApp,
}) => {
  const [captain, secondPlayer, thirdPlayer] = await createThreeFriends(server);
  const page = await openApp(captain, { path: '/teams' });
  await createTeamInApp(page, ['DreDay', 'MikaB']);
  await acceptInvitation(openApp, secondPlayer);
  await page.goto('/offers/new');
  await page.getByRole('tab', { name: '3v3 team' }).click();
  await expect(page.getByText('A team needs 3 active players for 3v3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post offer' })).toBeDisabled();

  await acceptInvitation(openApp, thirdPlayer);
  await pressButton(page, 'Post offer');

  await expect(page.getByRole('heading', { name: '3v3 at Riverside Park' })).toBeVisible();
});

test('a full 3v3, from team creation to the leaderboard', async ({ server, openApp, advanceTime }) => {
  test.slow();
  const [captain, ...teammates] = await createThreeFriends(server);
  const rivalTeam = await createTestTeam(server, 3, { name: 'Uptown Trio' });
  const page = await openApp(captain, { path: '/teams' });
  const rivalPage = await openApp(rivalTeam.captain, { path: '/ranked' });

  await test.step('create the team', async () => {
    await createTeamInApp(page, ['DreDay', 'MikaB']);
    for (const teammate of teammates) await acceptInvitation(openApp, teammate);
  });
  await test.step('post an offer', async () => {
    await pressButton(page, 'Post offer');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
    await pressButton(page, 'Post offer');
    await expect(page.getByText('No requests yet')).toBeVisible();
  });
  await test.step('request and accept it', async () => {
    await rivalPage.getByRole('button', { name: 'Riverside Kings' }).click();
    await rivalPage.getByRole('radio', { name: '2:30 PM' }).click();
    await pressButton(rivalPage, 'Request · Today, 2:30 PM');
    await pressButton(page, 'Accept Uptown Trio');
    await pressButton(rivalPage, 'Open match');
  });
  await test.step('confirm the score', async () => {
    await advanceTime(2 * HOUR_MS);
    await pressButton(page, 'Enter score');
    await submitScore(page, 21, 11);
    await pressButton(rivalPage, 'Confirm 11–21');
    await expect(rivalPage.getByRole('img', { name: 'Rating 1000 to 979, −21' })).toBeVisible();
  });

  await page.goto('/ranked');
  await pressButton(page, 'Leaderboards');
  await page.getByRole('tab', { name: 'Teams' }).last().click();

  await expect(page.getByRole('button', { name: /^Rank 1, Riverside Kings.*1021/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Rank 2, Uptown Trio.*979/ })).toBeVisible();
});

test('a player finds a recruiting team, and the captain lets them in', async ({ server, openApp }) => {
  const { captain, teamId } = await createRecruitingTeam(server);
  const captainPage = await openApp(captain, { path: `/teams/${teamId}` });
  const page = await openApp(await createTestPlayer(server, { displayName: 'Marisol' }), { path: '/teams' });
  await pressButton(page, 'Find a team that’s recruiting');
  await pressButton(page, 'Ask to join Glass Cleaners');

  await pressButton(captainPage, 'Accept Marisol');

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'My teams' })).toBeVisible();
});

test("a removed member's open team chat closes", async ({ server, openApp }) => {
  const { captain, members, teamId } = await createTestTeam(server);
  const memberPage = await openApp(members[1], { path: `/teams/${teamId}` });
  await pressButton(memberPage, 'Team chat');
  await expect(memberPage.getByRole('textbox')).toBeVisible();
  const captainPage = await openApp(captain, { path: `/teams/${teamId}` });

  await pressButton(captainPage, `Manage ${members[1].displayName}`);
  await pressButton(captainPage, 'Remove from team');
  await pressButton(captainPage, 'Remove');

  await expect(memberPage.getByRole('textbox')).toHaveCount(0);
});

test('a member who leaves returns to the Teams tab', async ({ server, openApp }) => {
  const { members } = await createTestTeam(server);
  const page = await openApp(members[1], { path: '/teams' });
  await page.getByRole('button', { name: 'Glass Cleaners' }).click();

  await pressButton(page, 'Leave team');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'You need two more' })).toBeVisible();
});
