import { expect } from '@playwright/test';
import { performTestAction } from '@streetball/server/test/factories/moderation';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '@streetball/server/test/factories/players';
import type { Scenario, ScenarioContext } from '../support/scenario';

const PROFILE_ROUTE = 'players/[playerId]';

async function openProfile({ openApp, signInAs }: ScenarioContext, viewerName, playerName) {
  return openApp(await signInAs(viewerName), { path: `/players/${(await signInAs(playerName)).id}` });
}

async function openMenu(context: ScenarioContext) {
  const page = await openProfile(context, 'JayRock', 'MikaB');
  await page.getByRole('button', { name: 'Player options' }).click();
  return page;
}

async function searchPlayers({ openApp, signInAs }: ScenarioContext, query: string, expectedText: string) {
  const page = await openApp(await signInAs('JayRock'), { path: '/players/search' });
  await page.getByLabel('Player name').fill(query);
  await expect(page.getByText(expectedText)).toBeVisible();
  if (query !== '') await expect(page.getByText('From your recent runs')).toBeHidden();
  return page;
}

export const scenarios: Scenario[] = [
  {
    name: 'own-profile',
    route: 'profile',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/profile' }),
  },
  {
    name: 'own-profile-under-16',
    route: 'profile',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('Lil Theo'), { path: '/profile' }),
  },
  {
    name: 'own-profile-under-16-without-home-court',
    route: 'profile',
    open: async ({ server, openApp }) =>
      openApp(await createTestPlayer(server, { displayName: 'Junior', birthDate: UNDER_SIXTEEN_BIRTH_DATE }), {
        path: '/profile',
      }),
  },
  {
    name: 'own-profile-moderator',
    route: 'profile',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('Ref Rae'), { path: '/profile' }),
  },
  { name: 'profile', route: PROFILE_ROUTE, open: (context) => openProfile(context, 'JayRock', 'MikaB') },
  {
    name: 'profile-new-long-name',
    route: PROFILE_ROUTE,
    async open({ server, openApp, signInAs }) {
      const { id } = await createTestPlayer(server, {
        displayName: 'MaximumWindmillMamba',
      });
      return openApp(await signInAs('Lil Theo'), { path: `/players/${id}` });
    },
  },
  { name: 'menu', route: PROFILE_ROUTE, open: openMenu },
  {
    name: 'block-confirmation',
    route: PROFILE_ROUTE,
    async open(context) {
      const page = await openMenu(context);
      await page.getByRole('button', { name: /^Block/ }).click();
      return page;
    },
  },
  {
    name: 'profile-blocked',
    route: PROFILE_ROUTE,
    async open(context) {
      await (await context.signInAs('Rook')).call('blockPlayer', { playerId: (await context.signInAs('Buckets')).id });
      return openProfile(context, 'Rook', 'Buckets');
    },
  },
  {
    name: 'profile-suspended',
    route: PROFILE_ROUTE,
    async open({ server, openApp, signInAs }) {
      const { id } = await createTestPlayer(server, { displayName: 'Loudmouth' });
      await performTestAction(await signInAs('Ref Rae'), 'suspendPlayer', { playerId: id });
      return openApp(await signInAs('JayRock'), { path: `/players/${id}` });
    },
  },
  {
    name: 'profile-deleted',
    route: PROFILE_ROUTE,
    async open({ server, openApp, signInAs }) {
      const player = await createTestPlayer(server);
      await player.call('deleteAccount');
      return openApp(await signInAs('JayRock'), { path: `/players/${player.id}` });
    },
  },
  {
    name: 'search-suggestions',
    route: 'players/search',
    open: (context) => searchPlayers(context, '', 'From your recent runs'),
  },
  { name: 'search-results', route: 'players/search', open: (context) => searchPlayers(context, 'm', 'Old Man Winter') },
  {
    name: 'search-empty',
    route: 'players/search',
    open: (context) => searchPlayers(context, 'lil', 'No player by that name'),
  },
];
