import { createTestPlayer } from '@streetball/server/test/factories/players';
import type { Scenario } from '../support/scenario';

const route = 'leaderboards';

function createCourtScenario(name: string, courtName: string): Scenario {
  return {
    name,
    route,
    open: async ({ openApp, signInAs, getCourtId }) =>
      openApp(await signInAs('JayRock'), { path: `/leaderboards?courtId=${await getCourtId(courtName)}` }),
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'players',
    route,
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/leaderboards' }),
  },
  {
    name: 'teams',
    route,
    open: async ({ openApp, signInAs }) => openApp(await signInAs('Rook'), { path: '/leaderboards?format=3v3' }),
  },
  createCourtScenario('court', 'Riverside Park'),
  createCourtScenario('court-empty', 'Pier Courts'),
  {
    name: 'court-unselected',
    route,
    async open({ openApp, server }) {
      const page = await openApp(await createTestPlayer(server), { path: '/leaderboards' });
      await page.getByRole('tab', { name: 'Courts' }).click();
      return page;
    },
  },
  {
    // Last, because it empties the lists.
    name: 'players-empty',
    route,
    async open({ openApp, server }) {
      await server.database.updateTable('ratings').set({ isRetired: true }).execute();
      return openApp(await createTestPlayer(server), { path: '/leaderboards' });
    },
  },
];
