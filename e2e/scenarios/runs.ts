import { expect } from '@playwright/test';
import { pressButtons } from '../support/buttons';
import { findRowId } from '../support/demo-city';
import type { Scenario, ScenarioContext } from '../support/scenario';

/** Opens the soonest run that `hostName` hosts, as `playerName`. */
async function openRun({ openApp, signInAs }: ScenarioContext, hostName, playerName, subpath = '') {
  const { runs } = await (await signInAs(hostName)).call('listMyRuns');
  return openApp(await signInAs(playerName), { path: `/runs/${runs.find((run) => run.isHost).id}${subpath}` });
}

const DETAIL_ROUTE = 'runs/[runId]';

export const scenarios: Scenario[] = [
  { name: 'open', route: DETAIL_ROUTE, open: (context) => openRun(context, 'DreDay', 'JayRock') },
  { name: 'skill-refused', route: DETAIL_ROUTE, open: (context) => openRun(context, 'DreDay', 'Rook') },
  { name: 'full', route: DETAIL_ROUTE, open: (context) => openRun(context, 'Buckets', 'JayRock') },
  { name: 'waitlisted', route: DETAIL_ROUTE, open: (context) => openRun(context, 'Buckets', 'Lefty') },
  { name: 'invited', route: DETAIL_ROUTE, open: (context) => openRun(context, 'Coach Lou', 'JayRock') },
  { name: 'announcement', route: DETAIL_ROUTE, open: (context) => openRun(context, 'Old Man Winter', 'JayRock') },
  { name: 'weekly-host', route: DETAIL_ROUTE, open: (context) => openRun(context, 'JayRock', 'JayRock') },
  {
    name: 'teams',
    route: DETAIL_ROUTE,
    async open(context) {
      const page = await openRun(context, 'JayRock', 'JayRock');
      await page.getByText('Split by skill level and rating.').scrollIntoViewIfNeeded();
      return page;
    },
  },
  {
    name: 'host-menu',
    route: DETAIL_ROUTE,
    open: async (context) => pressButtons(await openRun(context, 'JayRock', 'JayRock'), 'Manage run'),
  },
  {
    name: 'remove-player',
    route: DETAIL_ROUTE,
    open: async (context) => pressButtons(await openRun(context, 'JayRock', 'JayRock'), /Lefty/, 'Remove from run'),
  },
  {
    name: 'end-series',
    route: DETAIL_ROUTE,
    open: async (context) => pressButtons(await openRun(context, 'JayRock', 'JayRock'), 'Manage run', 'End weekly run'),
  },
  {
    name: 'give-up-spot',
    route: DETAIL_ROUTE,
    open: async (context) => pressButtons(await openRun(context, 'Buckets', 'Priya'), 'Leave run'),
  },
  {
    name: 'done',
    route: DETAIL_ROUTE,
    async open({ server, openApp, signInAs }) {
      const runId = await findRowId(server, 'runs', 'startsAt', '2027-01-07T23:00:00Z');
      return openApp(await signInAs('JayRock'), { path: `/runs/${runId}` });
    },
  },
  { name: 'edit', route: 'runs/[runId]/edit', open: (context) => openRun(context, 'JayRock', 'JayRock', '/edit') },
  { name: 'edit-refused', route: 'runs/[runId]/edit', open: (context) => openRun(context, 'JayRock', 'Zee', '/edit') },
  {
    name: 'invite',
    route: DETAIL_ROUTE,
    async open(context) {
      const page = await pressButtons(await openRun(context, 'Zee', 'Zee'), 'Invite players', 'Invite DreDay');
      await expect(page.getByText('Invited', { exact: true })).toBeVisible();
      return page;
    },
  },
  {
    name: 'new-announcement',
    route: 'runs/[runId]/announcements/new',
    open: (context) => openRun(context, 'JayRock', 'JayRock', '/announcements/new'),
  },
  {
    name: 'offline',
    route: DETAIL_ROUTE,
    async open(context) {
      const page = await openRun(context, 'DreDay', 'JayRock');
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
    async open({ openApp, signInAs }) {
      const page = await openApp(await signInAs('JayRock'), { path: '/runs/new' });
      await page.getByRole('switch', { name: 'Repeat weekly' }).click();
      return page;
    },
  },
  {
    name: 'create-refused',
    route: 'runs/new',
    async open({ openApp, signInAs }) {
      // The form's default start is an hour after the device's time, and so in the server's past.
      const device = { now: '2027-01-10T21:00:00Z' };
      const page = await pressButtons(
        await openApp(await signInAs('JayRock'), { path: '/runs/new', device }),
        'Post run',
      );
      await expect(page.getByText('Pick a time at least 15 minutes from now')).toBeVisible();
      return page;
    },
  },
  {
    name: 'cancelled',
    route: DETAIL_ROUTE,
    async open({ openApp, signInAs }) {
      const host = await signInAs('Old Man Winter');
      const { id: runId } = (await host.call('listMyRuns')).runs.find((run) => run.isHost);
      await host.call('cancelRun', { runId });
      return openApp(await signInAs('JayRock'), { path: `/runs/${runId}` });
    },
  },
];
