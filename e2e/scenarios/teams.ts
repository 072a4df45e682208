import { expect } from '@playwright/test';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createTestTeam } from '@streetball/server/test/factories/teams';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function openTeam({ server, openApp, signInAs }: ScenarioContext, playerName, teamName, suffix = '') {
  const team = await server.database
    .selectFrom('teams')
    .select('id')
    .where('name', '=', teamName)
    .executeTakeFirstOrThrow();
  return openApp(await signInAs(playerName), { path: `/teams/${team.id}${suffix}` });
}

async function openPath({ openApp, signInAs }: ScenarioContext, playerName, path) {
  return openApp(await signInAs(playerName), { path });
}

export const scenarios: Scenario[] = [
  { name: 'tab', route: 'teams', open: (context) => openPath(context, 'JayRock', '/teams') },
  { name: 'tab-empty', route: 'teams', open: (context) => openPath(context, 'Rook', '/teams') },
  {
    name: 'recruiting',
    route: 'teams/recruiting',
    open: (context) => openPath(context, 'Marisol', '/teams/recruiting'),
  },
  { name: 'create', route: 'teams/new', open: (context) => openPath(context, 'JayRock', '/teams/new') },
  { name: 'captain', route: 'teams/[teamId]', open: (context) => openTeam(context, 'JayRock', 'Riverside Kings') },
  {
    name: 'captain-end',
    route: 'teams/[teamId]',
    async open(context) {
      const page = await openTeam(context, 'JayRock', 'Riverside Kings');
      await page.getByRole('button', { name: 'Leave team' }).scrollIntoViewIfNeeded();
      return page;
    },
  },
  { name: 'visitor', route: 'teams/[teamId]', open: (context) => openTeam(context, 'JayRock', 'Glass Cleaners') },
  { name: 'invited', route: 'teams/[teamId]', open: (context) => openTeam(context, 'JayRock', 'Sunday Legends') },
  {
    name: 'short-roster',
    route: 'teams/[teamId]',
    open: (context) => openTeam(context, 'Coach Lou', 'Sunday Legends'),
  },
  {
    name: 'edit',
    route: 'teams/[teamId]/edit',
    open: (context) => openTeam(context, 'JayRock', 'Riverside Kings', '/edit'),
  },
  {
    name: 'leave',
    route: 'teams/[teamId]',
    async open(context) {
      const page = await openTeam(context, 'Ace', 'No Fouls');
      await page.getByRole('button', { name: 'Leave team' }).click();
      await expect(page.getByText('Leave No Fouls?')).toBeVisible();
      return page;
    },
  },
  {
    name: 'archived',
    route: 'teams/[teamId]',
    async open({ server, openApp }) {
      const { captain, teamId } = await createTestTeam(server, 1, { name: 'Northeast Philly Ballers' });
      await captain.call('leaveTeam', { teamId });
      return openApp(await createTestPlayer(server), { path: `/teams/${teamId}` });
    },
  },
];
