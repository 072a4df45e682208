import { expect } from '@playwright/test';
import type { Scenario } from '../support/scenario';
import { signInWithCode } from '../support/sign-in';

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
    async open({ openApp, server }) {
      const page = await openApp(null);
      await signInWithCode(page, server, 'new@example.com');
      await page.getByLabel('Display name').fill('Skywalker');
      return page;
    },
  },
  {
    name: 'unknown-link',
    route: '+not-found',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/no/such/screen' }),
  },
];
