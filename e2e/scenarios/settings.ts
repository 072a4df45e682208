import { expect } from '@playwright/test';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    route: 'settings',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/settings' }),
  },
  {
    name: 'under-16',
    route: 'settings',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('Lil Theo'), { path: '/settings' }),
  },
  {
    name: 'edit-profile',
    route: 'settings/edit',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/settings/edit' }),
  },
  {
    name: 'name-taken',
    route: 'settings/edit',
    async open({ openApp, signInAs }) {
      const page = await openApp(await signInAs('JayRock'), { path: '/settings/edit' });
      await page.getByLabel('Display name').fill('DreDay');
      await page.getByRole('button', { name: 'Save' }).click();
      await expect(page.getByText('That name is taken')).toBeVisible();
      return page;
    },
  },
  {
    name: 'sign-out',
    route: 'settings',
    async open({ openApp, signInAs }) {
      const page = await openApp(await signInAs('JayRock'), { path: '/settings' });
      await page.getByRole('button', { name: 'Sign out' }).click();
      return page;
    },
  },
];
