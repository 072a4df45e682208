import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    route: 'settings',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/settings' }),
  },
  {
    name: 'edit-profile',
    route: 'settings/edit',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/settings/edit' }),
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
