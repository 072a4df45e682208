import { expect, type Page } from '@playwright/test';
import { getPositionNorth } from '@streetball/server/test/factories/courts';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createRecruitingTeam, createTeamOf, createTestTeam } from '@streetball/server/test/factories/teams';
import { pressButton, pressButtons } from '../support/buttons';
import { findRowId } from '../support/demo-city';
import type { Scenario, ScenarioContext } from '../support/scenario';

const ROUTE = 'teams/[teamId]';

async function openTeam({ server, openApp, signInAs }: ScenarioContext, playerName, teamName, suffix = '') {
  const teamId = await findRowId(server, 'teams', 'name', teamName);
  return openApp(await signInAs(playerName), { path: `/teams/${teamId}${suffix}` });
}

async function openPath({ openApp, signInAs }: ScenarioContext, playerName, path) {
  return openApp(await signInAs(playerName), { path });
}

async function openCaptainView(context: ScenarioContext, ...buttonNames: string[]) {
  return pressButtons(await openTeam(context, 'JayRock', 'Riverside Kings'), ...buttonNames);
}

async function searchPlayer(page: Page, name: string) {
  await page.getByRole('button', { name: 'Invite a player' }).click();
  await page.getByLabel('Player name').fill(name);
}

/** Rook's recruiting team, whose invitations fill its roster. Marisol asked to join before that. */
async function createFullTeam({ signInAs, getCourtId }: ScenarioContext) {
  const details = { name: 'Full Court Press', homeCourtId: await getCourtId('The Cage'), isRecruiting: true };
  const { captain, teamId } = await createTeamOf([await signInAs('Rook')], details);
  await (await signInAs('Marisol')).call('joinTeam', { teamId });
  for (const name of ['Ace', 'Zee', 'Moe', 'Lefty', 'Priya', 'Glide', 'TJay'] as const) {
    await captain.call('inviteTeamMember', { teamId, playerId: (await signInAs(name)).id });
  }
  return { captain, teamId };
}

export const scenarios: Scenario[] = [
  { name: 'tab', route: 'teams', open: (context) => openPath(context, 'JayRock', '/teams') },
  { name: 'tab-empty', route: 'teams', open: (context) => openPath(context, 'Rook', '/teams') },
  {
    name: 'recruiting',
    route: 'teams/recruiting',
    open: (context) => openPath(context, 'Marisol', '/teams/recruiting'),
  },
  {
    name: 'recruiting-empty',
    route: 'teams/recruiting',
    async open({ server, openApp }) {
      const { captain } = await createRecruitingTeam(server, getPositionNorth(100_000));
      return openApp(captain, { path: '/teams/recruiting', device: { position: getPositionNorth(100_000) } });
    },
  },
  {
    name: 'recruiting-without-location',
    route: 'teams/recruiting',
    open: async ({ server, openApp }) =>
      openApp(await createTestPlayer(server), { path: '/teams/recruiting', device: { locationPermission: 'denied' } }),
  },
  { name: 'create', route: 'teams/new', open: (context) => openPath(context, 'JayRock', '/teams/new') },
  {
    name: 'create-errors',
    route: 'teams/new',
    async open({ server, openApp }) {
      const page = await openApp(await createTestPlayer(server, { displayName: 'Skip' }), { path: '/teams/new' });
      await page.getByLabel('Team name').fill('Night Shift');
      await page.getByRole('switch').click();
      await pressButton(page, 'Create team');
      await expect(page.getByText('Pick a home court')).toBeVisible();
      return page;
    },
  },
  {
    name: 'create-refused-invitee',
    route: 'teams/new',
    async open(context) {
      const page = await openPath(context, 'JayRock', '/teams/new');
      await page.getByLabel('Team name').fill('Night Shift');
      await searchPlayer(page, 'Lil Theo');
      await page.getByRole('dialog').getByRole('button', { name: 'Lil Theo' }).click();
      await pressButton(page, 'Create team');
      await page.getByText('Lil Theo can’t be invited').scrollIntoViewIfNeeded();
      return page;
    },
  },
  { name: 'captain', route: ROUTE, open: (context) => openCaptainView(context) },
  {
    name: 'captain-end',
    route: ROUTE,
    async open(context) {
      const page = await openCaptainView(context);
      await page.getByRole('button', { name: 'Leave team' }).scrollIntoViewIfNeeded();
      return page;
    },
  },
  {
    name: 'invite',
    route: ROUTE,
    async open(context) {
      const page = await openCaptainView(context);
      await searchPlayer(page, 'Gl');
      await expect(page.getByRole('dialog').getByText('Invited')).toBeVisible();
      return page;
    },
  },
  { name: 'member-menu', route: ROUTE, open: (context) => openCaptainView(context, 'Manage DreDay') },
  {
    name: 'transfer-captaincy',
    route: ROUTE,
    open: (context) => openCaptainView(context, 'Manage DreDay', 'Make captain'),
  },
  {
    name: 'remove-member',
    route: ROUTE,
    open: (context) => openCaptainView(context, 'Manage DreDay', 'Remove from team'),
  },
  { name: 'visitor', route: ROUTE, open: (context) => openTeam(context, 'JayRock', 'Glass Cleaners') },
  { name: 'invited', route: ROUTE, open: (context) => openTeam(context, 'JayRock', 'Sunday Legends') },
  { name: 'requested', route: ROUTE, open: (context) => openTeam(context, 'Marisol', 'Riverside Kings') },
  { name: 'short-roster', route: ROUTE, open: (context) => openTeam(context, 'Coach Lou', 'Sunday Legends') },
  {
    name: 'full-roster-captain',
    route: ROUTE,
    async open(context) {
      const { captain, teamId } = await createFullTeam(context);
      return context.openApp(captain, { path: `/teams/${teamId}` });
    },
  },
  {
    name: 'full-roster-visitor',
    route: ROUTE,
    async open(context) {
      const { teamId } = await createFullTeam(context);
      return openPath(context, 'Buckets', `/teams/${teamId}`);
    },
  },
  {
    name: 'casual-only',
    route: ROUTE,
    async open({ signInAs, openApp }) {
      const members = [await signInAs('Lil Theo'), await signInAs('Rook'), await signInAs('Glide')];
      const { captain, teamId } = await createTeamOf(members, { name: 'After School' });
      return openApp(captain, { path: `/teams/${teamId}` });
    },
  },
  { name: 'edit', route: `${ROUTE}/edit`, open: (context) => openTeam(context, 'JayRock', 'Riverside Kings', '/edit') },
  {
    name: 'edit-refused',
    route: `${ROUTE}/edit`,
    open: (context) => openTeam(context, 'DreDay', 'Riverside Kings', '/edit'),
  },
  {
    name: 'leave',
    route: ROUTE,
    async open(context) {
      const page = await openTeam(context, 'Ace', 'No Fouls');
      await pressButton(page, 'Leave team');
      await expect(page.getByText('Leave No Fouls?')).toBeVisible();
      return page;
    },
  },
  {
    name: 'archived',
    route: ROUTE,
    async open({ server, openApp }) {
      const { captain, teamId } = await createTestTeam(server, 1, { name: 'Northeast Philly Ballers' });
      await captain.call('leaveTeam', { teamId });
      return openApp(await createTestPlayer(server), { path: `/teams/${teamId}` });
    },
  },
];
