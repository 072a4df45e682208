import { expect } from '@playwright/test';
import { DAY_MS } from '@streetball/core/rules/durations';
import { createTestNotification } from '@streetball/server/test/factories/notifications';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createTestRun } from '@streetball/server/test/factories/runs';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function openInbox({ openApp, signInAs, server }: ScenarioContext, pushPermission: string) {
  const player = await signInAs('JayRock');
  await createTestNotification(server, [player], {
    category: 'account',
    target: { type: 'none', id: null },
    title: 'We reviewed your report',
    body: 'Thanks for telling us. A moderator removed the message.',
  });
  return openApp(player, { path: '/notifications', device: { pushPermission } });
}

async function openSettings({ openApp, signInAs }: ScenarioContext, pushPermission: string) {
  return openApp(await signInAs('JayRock'), { path: '/settings/notifications', device: { pushPermission } });
}

export const scenarios: Scenario[] = [
  { name: 'inbox', route: 'notifications', open: (context) => openInbox(context, 'granted') },
  { name: 'inbox-push-denied', route: 'notifications', open: (context) => openInbox(context, 'denied') },
  {
    name: 'inbox-empty',
    route: 'notifications',
    open: async ({ openApp, server }) =>
      openApp(await createTestPlayer(server), { path: '/notifications', device: { pushPermission: 'undetermined' } }),
  },
  { name: 'settings', route: 'settings/notifications', open: (context) => openSettings(context, 'granted') },
  { name: 'settings-push-denied', route: 'settings/notifications', open: (context) => openSettings(context, 'denied') },
  {
    name: 'push-prompt',
    route: 'runs/[runId]',
    async open({ openApp, server, signInAs, getCourtId }) {
      const startsAt = new Date(server.clock.getNow().getTime() + DAY_MS).toISOString();
      const run = await createTestRun(await signInAs('MikaB'), await getCourtId('The Cage'), { startsAt });
      const device = { pushPermission: 'undetermined' };
      const page = await openApp(await createTestPlayer(server), { path: `/runs/${run.id}`, device });
      await page.getByRole('button', { name: 'Join run', exact: true }).click();
      await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
      return page;
    },
  },
];
