import { createTestTournament } from '@streetball/server/test/factories/tournaments';
import type { Scenario, ScenarioContext } from '../support/scenario';
import { typeScore } from '../support/score-entry';

const ROUTE = 'tournaments/[tournamentId]';

async function openTournament({ server, openApp, signInAs }: ScenarioContext, playerName, name, pathSuffix = '') {
  const { id } = await server.database
    .selectFrom('tournaments')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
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
  { name: 'live-organiser', route: ROUTE, open: (context) => openTournament(context, 'JayRock', 'Winter Classic') },
  { name: 'live-entrant', route: ROUTE, open: (context) => openTournament(context, 'Moe', 'Winter Classic') },
  {
    name: 'eleven-entrants',
    route: ROUTE,
    open: (context) =>
      openNewTournament(context, { name: 'North Philly Midwinter Invitational' }, async (organiser, tournamentId) => {
        for (const name of ELEVEN_PLAYER_NAMES) {
          const player = await context.signInAs(name);
          await player.call('registerEntrant', { tournamentId, entrantId: player.id });
        }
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
  { name: 'champion', route: ROUTE, open: (context) => openTournament(context, 'JayRock', 'King of the Cage') },
  { name: 'registration', route: ROUTE, open: (context) => openTournament(context, 'JayRock', 'Lincoln Open') },
  {
    name: 'registration-organiser',
    route: ROUTE,
    open: (context) => openTournament(context, 'Coach Lou', 'Lincoln Open'),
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
  {
    name: 'create',
    route: 'tournaments/new',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/tournaments/new' }),
  },
  {
    name: 'edit',
    route: `${ROUTE}/edit`,
    open: (context) => openTournament(context, 'Coach Lou', 'Lincoln Open', '/edit'),
  },
];
