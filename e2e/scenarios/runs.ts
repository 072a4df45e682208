import { expect } from '@playwright/test';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function openRunAtTheCage({ openApp, signInAs, getCourtId }: ScenarioContext, playerName) {
  const player = await signInAs(playerName);
  const { runs } = await player.call('getCourtPage', { courtId: await getCourtId('The Cage') });
  return openApp(player, { path: `/runs/${runs[0].id}` });
}

export const scenarios: Scenario[] = [
  { name: 'open', route: 'runs/[runId]', open: (context) => openRunAtTheCage(context, 'JayRock') },
  { name: 'skill-refused', route: 'runs/[runId]', open: (context) => openRunAtTheCage(context, 'Rook') },
  {
    name: 'offline',
    route: 'runs/[runId]',
    async open(context) {
      const page = await openRunAtTheCage(context, 'JayRock');
      await expect(page.getByRole('button', { name: 'Join run', exact: true })).toBeVisible();
      await page.context().setOffline(true);
      await page.getByRole('button', { name: 'Join run', exact: true }).click();
      await expect(page.getByText('No connection')).toBeVisible();
      return page;
    },
  },
  {
    name: 'create',
    route: 'runs/new',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/runs/new' }),
  },
];
