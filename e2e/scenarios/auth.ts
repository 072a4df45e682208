import { expect } from '@playwright/test';
import { pressButtons } from '../support/buttons';
import type { Scenario, ScenarioContext } from '../support/scenario';
import { completeProfileSetup, signInWithCode } from '../support/sign-in';

async function openProfileSetup({ openApp, server }: ScenarioContext) {
  const page = await openApp(null, { device: { locationPermission: 'undetermined' } });
  await signInWithCode(page, server, 'new@example.com');
  return page;
}

export const scenarios: Scenario[] = [
  { name: 'email', route: 'sign-in', open: ({ openApp }) => openApp(null) },
  {
    name: 'wrong-code',
    route: 'sign-in',
    async open({ openApp, server }) {
      const page = await openApp(null);
      await page.getByLabel('Email', { exact: true }).fill('jayrock@example.com');
      await page.getByRole('button', { name: 'Email me a code' }).click();
      await expect(page.getByLabel('6-digit code')).toBeVisible();
      await page
        .getByLabel('6-digit code')
        .fill(server.mailer.getLatestCode('jayrock@example.com') === '482913' ? '482914' : '482913');
      await expect(page.getByText('4 tries left')).toBeVisible();
      return page;
    },
  },
  {
    name: 'setup',
    route: 'sign-in',
    async open(context) {
      const page = await openProfileSetup(context);
      await page.getByLabel('Display name').fill('Skywalker');
      return page;
    },
  },
  {
    name: 'setup-errors',
    route: 'sign-in',
    open: async (context) => pressButtons(await openProfileSetup(context), 'Start playing'),
  },
  {
    name: 'setup-home-court',
    route: 'sign-in',
    open: async (context) => pressButtons(await openProfileSetup(context), /^Home court/),
  },
  {
    name: 'below-minimum-age',
    route: 'sign-in',
    async open(context) {
      const page = await openProfileSetup(context);
      await completeProfileSetup(page, 'Skywalker', '2016-05-17');
      await expect(page.getByText('Streetball is 13+')).toBeVisible();
      return page;
    },
  },
  {
    name: 'unknown-link',
    route: '+not-found',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/no/such/screen' }),
  },
];
