import { expect } from '@playwright/test';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function openMap({ openApp, signInAs }: ScenarioContext, device = {}) {
  const page = await openApp(await signInAs('JayRock'), { device });
  await expect(page.getByText('Playing near you')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  return page;
}

function openMapAndPress(name: string) {
  return async (context: ScenarioContext) => {
    const page = await openMap(context);
    await page.getByRole('button', { name }).click();
    return page;
  };
}

export const scenarios: Scenario[] = [
  { name: 'map', route: '', open: (context) => openMap(context) },
  { name: 'list', route: '', open: openMapAndPress('Show list') },
  { name: 'search', route: '', open: openMapAndPress('Search courts') },
  { name: 'empty-area', route: '', open: (context) => openMap(context, { position: { lat: 44.5, lng: -100.3 } }) },
  {
    name: 'filtered',
    route: '',
    async open(context) {
      const page = await openMap(context);
      for (const name of ['Tournaments', 'Matches', 'Runs']) await page.getByRole('checkbox', { name }).click();
      return page;
    },
  },
  { name: 'map-unreachable', route: '', open: (context) => openMap(context, { isMapReachable: false }) },
  {
    name: 'offline',
    route: '',
    async open(context) {
      const page = await openMap(context);
      await page.context().setOffline(true);
      return page;
    },
  },
  {
    name: 'no-location',
    route: '',
    open: async ({ openApp, server }) =>
      openApp(await createTestPlayer(server), { device: { locationPermission: 'undetermined' } }),
  },
  {
    name: 'location-denied',
    route: '',
    async open(context) {
      const page = await openMap(context, { locationPermission: 'denied' });
      await page.getByRole('button', { name: 'Show my location' }).click();
      return page;
    },
  },
];
