import { createTestPlayer } from '@streetball/server/test/factories/players';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function openRanked({ openApp, signInAs }: ScenarioContext, playerName, section = 'nearby') {
  return openApp(await signInAs(playerName), { path: `/ranked?section=${section}` });
}

const route = 'ranked';

export const scenarios: Scenario[] = [
  { name: 'nearby', route, open: (context) => openRanked(context, 'JayRock') },
  { name: 'my-offers', route, open: (context) => openRanked(context, 'JayRock', 'offers') },
  { name: 'my-matches', route, open: (context) => openRanked(context, 'JayRock', 'matches') },
  { name: 'up-next', route, open: (context) => openRanked(context, 'TJay') },
  { name: 'under-16', route, open: (context) => openRanked(context, 'Lil Theo') },
  {
    name: 'no-location',
    route,
    open: async ({ server, openApp }) =>
      openApp(await createTestPlayer(server), { path: '/ranked', device: { locationPermission: 'denied' } }),
  },
  {
    name: 'empty',
    route,
    open: async ({ server, openApp }) => openApp(await createTestPlayer(server), { path: '/ranked?section=matches' }),
  },
];
