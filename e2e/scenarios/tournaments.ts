import { expect } from '@playwright/test';
import { createTestModerator, performTestAction } from '@streetball/server/test/factories/moderation';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '@streetball/server/test/factories/players';
import { createTeamOf } from '@streetball/server/test/factories/teams';
import {
  createTestTournament,
  finishTestTournament,
  registerTestPlayer,
} from '@streetball/server/test/factories/tournaments';
import { pressButton, pressButtons } from '../support/buttons';
import { findRowId } from '../support/demo-city';
import type { Scenario, ScenarioContext } from '../support/scenario';
import { typeScore } from '../support/score-entry';

const ROUTE = 'tournaments/[tournamentId]';

async function openTournament({ server, openApp, signInAs }: ScenarioContext, playerName, name, pathSuffix = '') {
  const id = await findRowId(server, 'tournaments', 'name', name);
  return openApp(await signInAs(playerName), { path: `/tournaments/${id}${pathSuffix}` });
}

async function openResultSheet(context: ScenarioContext) {
  const page = await openTournament(context, 'JayRock', 'Winter Classic');
  await page.getByRole('button', { name: 'Enter score' }).click();
  return page;
}

async function openNewTournament({ openApp, signInAs, getCourtId }: ScenarioContext, overrides, prepare?) {
  const organiser = await signInAs('JayRock');
  const { id: tournamentId } = await createTestTournament(organiser, await getCourtId('The Cage'), {
    startsAt: '2027-01-16T19:00:00Z',
    ...overrides,
  });
  await prepare?.(organiser, tournamentId);
  return openApp(organiser, { path: `/tournaments/${tournamentId}` });
}

async function openOrganiserSheet(context: ScenarioContext, ...buttonNames: string[]) {
  return pressButtons(await openTournament(context, 'Coach Lou', 'Lincoln Open'), ...buttonNames);
}

async function openPath({ openApp, signInAs }: ScenarioContext, playerName, path) {
  return openApp(await signInAs(playerName), { path });
}

const ELEVEN_PLAYER_NAMES = [
  'Old Man Winter',
  'JayRock',
  'DreDay',
  'MikaB',
  'TJay',
  'Big Sol',
  'NiaHoops',
  'Lefty',
  'Marisol',
  'Buckets',
  'Glide',
] as const;

export const scenarios: Scenario[] = [
  { name: 'list', route: 'tournaments', open: (context) => openPath(context, 'JayRock', '/tournaments') },
  { name: 'list-empty', route: 'tournaments', open: (context) => openPath(context, 'Lil Theo', '/tournaments') },
  { name: 'live-organiser', route: ROUTE, open: (context) => openTournament(context, 'JayRock', 'Winter Classic') },
  { name: 'live-entrant', route: ROUTE, open: (context) => openTournament(context, 'Moe', 'Winter Classic') },
  {
    name: 'eleven-entrants',
    route: ROUTE,
    open: (context) =>
      openNewTournament(context, { name: 'North Philly Midwinter Invitational' }, async (organiser, tournamentId) => {
        for (const name of ELEVEN_PLAYER_NAMES) await registerTestPlayer(await context.signInAs(name), tournamentId);
        await organiser.call('startTournament', { tournamentId });
        const result = { kind: 'forfeit', absentSide: 'b' };
        await organiser.call('recordGameResult', { tournamentId, roundIndex: 0, gameIndex: 1, result });
      }),
  },
  {
    name: 'score-entry',
    route: ROUTE,
    async open(context) {
      const page = await openResultSheet(context);
      await typeScore(page, [21, 17]);
      return page;
    },
  },
  {
    name: 'forfeit-entry',
    route: ROUTE,
    async open(context) {
      const page = await openResultSheet(context);
      await page.getByRole('tab', { name: 'No-show' }).click();
      await page.getByRole('radio', { name: 'didn’t show' }).last().click();
      return page;
    },
  },
  {
    name: 'correction',
    route: ROUTE,
    async open(context) {
      const page = await openTournament(context, 'Big Sol', 'King of the Cage');
      await page.getByRole('button', { name: /^Final: / }).click();
      return page;
    },
  },
  {
    name: 'no-champion',
    route: ROUTE,
    open: (context) =>
      openNewTournament(context, { name: 'Sunrise Shootout', size: 4 }, async (organiser, tournamentId) => {
        for (const name of ['Ace', 'Zee'] as const)
          await registerTestPlayer(await context.signInAs(name), tournamentId);
        await organiser.call('startTournament', { tournamentId });
        const result = { kind: 'forfeit', absentSide: 'both' };
        await organiser.call('recordGameResult', { tournamentId, roundIndex: 0, gameIndex: 0, result });
      }),
  },
  { name: 'champion', route: ROUTE, open: (context) => openTournament(context, 'JayRock', 'King of the Cage') },
  {
    name: 'anonymous-champion',
    route: ROUTE,
    async open(context) {
      const organiser = await context.signInAs('Coach Lou');
      const champion = await createTestPlayer(context.server);
      const { id } = await createTestTournament(organiser, await context.getCourtId('The Cage'), {
        name: 'Sunrise Shootout',
        size: 4,
        startsAt: '2027-01-16T19:00:00Z',
      });
      for (const player of [champion, await createTestPlayer(context.server, { displayName: 'Skywalker' })])
        await registerTestPlayer(player, id);
      await finishTestTournament(organiser, id);
      const correction = { playerId: champion.id, birthDate: UNDER_SIXTEEN_BIRTH_DATE };
      await performTestAction(await createTestModerator(context.server), 'correctBirthDate', correction);
      return openPath(context, 'JayRock', `/tournaments/${id}`);
    },
  },
  { name: 'registration', route: ROUTE, open: (context) => openTournament(context, 'JayRock', 'Lincoln Open') },
  {
    name: 'registration-organiser',
    route: ROUTE,
    open: (context) => openTournament(context, 'Coach Lou', 'Lincoln Open'),
  },
  { name: 'organiser-menu', route: ROUTE, open: (context) => openOrganiserSheet(context, 'Manage') },
  { name: 'start', route: ROUTE, open: (context) => openOrganiserSheet(context, 'Start now') },
  { name: 'cancel', route: ROUTE, open: (context) => openOrganiserSheet(context, 'Manage', 'Cancel tournament') },
  { name: 'remove-entrant', route: ROUTE, open: (context) => openOrganiserSheet(context, 'Remove Ace') },
  {
    name: 'withdraw',
    route: ROUTE,
    async open(context) {
      const page = await openTournament(context, 'Ace', 'Lincoln Open');
      await pressButton(page, 'Withdraw');
      return page;
    },
  },
  {
    name: 'team-picker',
    route: ROUTE,
    async open(context) {
      const page = await openNewTournament(context, { name: 'Cage Threes', format: '3v3' }, (organiser) =>
        createTeamOf([organiser], { name: 'Night Shift' }),
      );
      await pressButton(page, 'Enter a team');
      return page;
    },
  },
  { name: 'age-refused', route: ROUTE, open: (context) => openTournament(context, 'Lil Theo', 'Lincoln Open') },
  {
    name: 'empty',
    route: ROUTE,
    open: (context) => openNewTournament(context, { name: 'Trio Cup', format: '3v3', size: 4 }),
  },
  {
    name: 'cancelled',
    route: ROUTE,
    open: (context) =>
      openNewTournament(context, { name: 'Rainy Day Open' }, (organiser, tournamentId) =>
        organiser.call('cancelTournament', { tournamentId }),
      ),
  },
  { name: 'create', route: 'tournaments/new', open: (context) => openPath(context, 'JayRock', '/tournaments/new') },
  {
    name: 'create-errors',
    route: 'tournaments/new',
    async open(context) {
      const page = await openPath(context, 'JayRock', '/tournaments/new');
      await pressButton(page, 'Open registration');
      await expect(page.getByRole('alert').first()).toBeVisible();
      return page;
    },
  },
  {
    name: 'create-age-refused',
    route: 'tournaments/new',
    open: (context) => openPath(context, 'Lil Theo', '/tournaments/new'),
  },
  {
    name: 'edit-after-start',
    route: `${ROUTE}/edit`,
    open: (context) => openTournament(context, 'JayRock', 'Winter Classic', '/edit'),
  },
  {
    name: 'edit',
    route: `${ROUTE}/edit`,
    open: (context) => openTournament(context, 'Coach Lou', 'Lincoln Open', '/edit'),
  },
];
