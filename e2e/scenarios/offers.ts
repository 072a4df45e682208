import { expect } from '@playwright/test';
import type { Scenario, ScenarioContext } from '../support/scenario';

/** Opens the open offer that `posterName`, a player or a team, has posted. */
async function openOffer({ openApp, signInAs }: ScenarioContext, playerName, posterName) {
  const player = await signInAs(playerName);
  const { myOffers, nearbyOffers } = await player.call('getRankedOverview');
  const offer = [...myOffers, ...nearbyOffers].find(({ poster }) => poster.name === posterName);
  return openApp(player, { path: `/offers/${offer.id}` });
}

async function openCreateOffer({ openApp, signInAs }: ScenarioContext, playerName, query = '') {
  return openApp(await signInAs(playerName), { path: `/offers/new${query}` });
}

const route = 'offers/[offerId]';

export const scenarios: Scenario[] = [
  { name: 'poster', route, open: (context) => openOffer(context, 'JayRock', 'Riverside Kings') },
  { name: 'request-1v1', route, open: (context) => openOffer(context, 'JayRock', 'DreDay') },
  { name: 'request-3v3', route, open: (context) => openOffer(context, 'JayRock', 'Glass Cleaners') },
  { name: 'requested', route, open: (context) => openOffer(context, 'JayRock', 'Kobi O') },
  { name: 'challenged', route, open: (context) => openOffer(context, 'JayRock', 'NiaHoops') },
  { name: 'challenge-sent', route, open: (context) => openOffer(context, 'NiaHoops', 'NiaHoops') },
  { name: 'no-requests', route, open: (context) => openOffer(context, 'Big Sol', 'Glass Cleaners') },
  { name: 'teammate', route, open: (context) => openOffer(context, 'DreDay', 'Riverside Kings') },
  { name: 'create', route: 'offers/new', open: (context) => openCreateOffer(context, 'JayRock') },
  {
    name: 'create-3v3',
    route: 'offers/new',
    async open(context) {
      const page = await openCreateOffer(context, 'JayRock', '?format=3v3');
      await page.getByRole('button', { name: 'Add another time' }).click();
      return page;
    },
  },
  {
    name: 'create-short-roster',
    route: 'offers/new',
    open: (context) => openCreateOffer(context, 'Coach Lou', '?format=3v3'),
  },
  { name: 'create-under-16', route: 'offers/new', open: (context) => openCreateOffer(context, 'Lil Theo') },
  {
    name: 'create-challenge',
    route: 'offers/new',
    open: async (context) => openCreateOffer(context, 'JayRock', `?opponentId=${(await context.signInAs('MikaB')).id}`),
  },
  { name: 'not-captain', route, open: (context) => openOffer(context, 'Rook', 'Glass Cleaners') },
  {
    name: 'edit-lineup',
    route,
    async open(context) {
      const page = await openOffer(context, 'JayRock', 'Riverside Kings');
      await page.getByRole('button', { name: 'Edit lineup' }).click();
      await expect(page.getByText('Pick your three')).toBeVisible();
      return page;
    },
  },
  {
    name: 'withdrawn',
    route,
    async open(context) {
      const page = await openOffer(context, 'Rook', 'Rook');
      await page.getByRole('button', { name: 'Withdraw offer' }).click();
      await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
      await expect(page.getByText('This offer was withdrawn')).toBeVisible();
      return page;
    },
  },
];
