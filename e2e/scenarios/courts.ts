import { expect } from '@playwright/test';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { pressButtons } from '../support/buttons';
import { openCourt } from '../support/open-court';
import type { Scenario } from '../support/scenario';

const ROUTE = 'courts/[courtId]';

export const scenarios: Scenario[] = [
  { name: 'home-court', route: ROUTE, open: (context) => openCourt(context, 'Riverside Park') },
  {
    name: 'upcoming',
    route: ROUTE,
    async open(context) {
      const page = await openCourt(context, 'The Cage');
      await page.getByRole('tab', { name: 'Upcoming' }).click();
      return page;
    },
  },
  {
    name: 'about',
    route: ROUTE,
    async open(context) {
      const page = await openCourt(context, 'Riverside Park');
      await page.getByText('Report a problem').scrollIntoViewIfNeeded();
      return page;
    },
  },
  { name: 'quiet-court', route: ROUTE, open: (context) => openCourt(context, 'Museum Steps Half Court') },
  {
    name: 'host-options',
    route: ROUTE,
    async open(context) {
      const page = await openCourt(context, 'The Cage');
      await page.getByRole('button', { name: 'Host', exact: true }).click();
      return page;
    },
  },
  { name: 'edit', route: `${ROUTE}/edit`, open: (context) => openCourt(context, 'Riverside Park', '/edit') },
  {
    name: 'already-listed',
    route: 'courts/new',
    async open({ openApp, signInAs }) {
      const page = await openApp(await signInAs('JayRock'), { path: '/courts/new?lat=39.9808&lng=-75.1632' });
      await page.getByLabel('Name', { exact: true }).fill('Riverside courts');
      await page.getByRole('button', { name: 'Save court' }).click();
      await expect(page.getByText('Already listed')).toBeVisible();
      return page;
    },
  },
  {
    name: 'add-without-map',
    route: 'courts/new',
    async open({ openApp, signInAs }) {
      const page = await openApp(await signInAs('JayRock'), { path: '/courts/new', device: { isMapReachable: false } });
      await expect(page.getByText('Stand at the court')).toBeVisible();
      return pressButtons(page, 'Save court');
    },
  },
  {
    name: 'empty-picker',
    route: 'runs/new',
    async open({ openApp, server }) {
      const device = { position: { lat: 44.5, lng: -100.3 } };
      const page = await openApp(await createTestPlayer(server), { path: '/runs/new', device });
      return pressButtons(page, 'Court: Pick a court');
    },
  },
  {
    name: 'remove-home-court',
    route: ROUTE,
    open: async (context) => pressButtons(await openCourt(context, 'Riverside Park'), 'Your home court'),
  },
  {
    name: 'unnamed',
    route: ROUTE,
    async open({ openApp, server, signInAs, getCourtId }) {
      const courtId = await getCourtId('Girard Blacktop');
      await server.database.updateTable('courts').set({ name: null }).where('id', '=', courtId).execute();
      return openApp(await signInAs('JayRock'), { path: `/courts/${courtId}` });
    },
  },
];
