import type { Scenario } from '../support/scenario';

const PATH = '/settings/blocked';

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    route: 'settings/blocked',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('Priya'), { path: PATH }),
  },
  {
    name: 'list',
    route: 'settings/blocked',
    async open({ openApp, signInAs }) {
      const player = await signInAs('Rook');
      for (const name of ['Buckets', 'Old Man Winter'] as const) {
        await player.call('blockPlayer', { playerId: (await signInAs(name)).id });
      }
      return openApp(player, { path: PATH });
    },
  },
  {
    name: 'unblock-confirmation',
    route: 'settings/blocked',
    async open({ openApp, signInAs }) {
      const player = await signInAs('Rook');
      await player.call('blockPlayer', { playerId: (await signInAs('Buckets')).id });
      const page = await openApp(player, { path: PATH });
      await page.getByRole('button', { name: 'Unblock Buckets' }).click();
      return page;
    },
  },
];
