import { expect } from '@playwright/test';
import { createTestModerator, performTestAction } from '@streetball/server/test/factories/moderation';
import { createTestOffer, createTestRequest } from '@streetball/server/test/factories/offers';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '@streetball/server/test/factories/players';
import { createTestTeam } from '@streetball/server/test/factories/teams';
import { pressButton, pressButtons } from '../support/buttons';
import type { Scenario, ScenarioContext } from '../support/scenario';

/** The open offer that `posterName`, a player or a team, has posted. */
async function findOfferId(player, posterName) {
  const { myOffers, nearbyOffers } = await player.call('getRankedOverview');
  return [...myOffers, ...nearbyOffers].find(({ poster }) => poster.name === posterName).id;
}

async function openOffer({ openApp, signInAs }: ScenarioContext, playerName, posterName) {
  const player = await signInAs(playerName);
  return openApp(player, { path: `/offers/${await findOfferId(player, posterName)}` });
}

async function openCreateOffer({ openApp, signInAs }: ScenarioContext, playerName, query = '') {
  return openApp(await signInAs(playerName), { path: `/offers/new${query}` });
}

const EVENING_SLOT = { from: '2027-01-11T00:00:00.000Z', to: '2027-01-11T01:00:00.000Z' };

const route = 'offers/[offerId]';

/** `buttonNames` are pressed in order, until `expectedText` shows. */
function createButtonScenario(name, [playerName, posterName], buttonNames, expectedText): Scenario {
  return {
    name,
    route,
    async open(context) {
      const page = await openOffer(context, playerName, posterName);
      await pressButtons(page, ...buttonNames);
      await expect(page.getByText(expectedText)).toBeVisible();
      return page;
    },
  };
}

/** The requester's view after the poster has answered the request with `routeName`. */
function createAnsweredScenario(name, requesterName, [posterPlayerName, posterName], routeName): Scenario {
  return {
    name,
    route,
    async open({ openApp, signInAs }) {
      const [requester, poster] = [await signInAs(requesterName), await signInAs(posterPlayerName)];
      const offerId = await findOfferId(poster, posterName);
      const { requests } = await requester.call('getOffer', { offerId });
      await poster.call(routeName, { offerId, requestId: requests[0].id });
      return openApp(requester, { path: `/offers/${offerId}` });
    },
  };
}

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
      await pressButton(page, 'Add another time');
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
  createButtonScenario('edit-lineup', ['JayRock', 'Riverside Kings'], ['Edit lineup'], 'Pick your three'),
  createButtonScenario(
    'drop-out-confirmation',
    ['DreDay', 'Riverside Kings'],
    ['I can’t make it'],
    'Drop out of the lineup?',
  ),
  createButtonScenario('decline-confirmation', ['Kobi O', 'Kobi O'], ['Decline JayRock'], 'Decline this request?'),
  createButtonScenario('withdraw-confirmation', ['Rook', 'Rook'], ['Withdraw offer'], 'Withdraw this offer?'),
  createButtonScenario('withdrawn', ['Rook', 'Rook'], ['Withdraw offer', 'Withdraw'], 'This offer was withdrawn'),
  createAnsweredScenario('request-declined', 'Big Sol', ['JayRock', 'Riverside Kings'], 'declineOfferRequest'),
  createAnsweredScenario('request-accepted', 'JayRock', ['Kobi O', 'Kobi O'], 'acceptOfferRequest'),
  {
    name: 'match-hidden',
    route,
    async open({ server, openApp, getCourtId }) {
      const team = await createTestTeam(server, 4, { name: 'Night Shift' });
      const rivalTeam = await createTestTeam(server, 3, { name: 'Baseline Crew' });
      const details = { lineup: team.lineup, slots: [EVENING_SLOT] };
      const { id: offerId } = await createTestOffer(team.captain, await getCourtId('Riverside Park'), details);
      const requestId = await createTestRequest(rivalTeam.captain, offerId, {
        lineup: rivalTeam.lineup,
        startsAt: EVENING_SLOT.from,
      });
      const { matchId } = await team.captain.call('acceptOfferRequest', { offerId, requestId });
      await team.captain.call('cancelMatch', { matchId });
      const correction = { playerId: team.members[1].id, birthDate: UNDER_SIXTEEN_BIRTH_DATE };
      await performTestAction(await createTestModerator(server), 'correctBirthDate', correction);
      return openApp(team.members[3], { path: `/offers/${offerId}` });
    },
  },
  {
    name: 'create-overlap',
    route: 'offers/new',
    async open(context) {
      const page = await openCreateOffer(context, 'JayRock');
      await pressButton(page, 'Add another time');
      await page.getByLabel('Sunday, January 10').click();
      await expect(page.getByText('Two of these times overlap')).toBeVisible();
      return page;
    },
  },
  { name: 'create-no-team', route: 'offers/new', open: (context) => openCreateOffer(context, 'Rook', '?format=3v3') },
  {
    name: 'create-limit-reached',
    route: 'offers/new',
    async open({ server, openApp, getCourtId }) {
      const poster = await createTestPlayer(server);
      const courtId = await getCourtId('Riverside Park');
      for (let count = 0; count < 5; count++) await createTestOffer(poster, courtId, { slots: [EVENING_SLOT] });
      return openApp(poster, { path: '/offers/new' });
    },
  },
  {
    // Last, because it advances the clock.
    name: 'expired',
    route,
    async open({ server, openApp, signInAs, getCourtId }) {
      const poster = await signInAs('MikaB');
      const offer = await createTestOffer(poster, await getCourtId('Riverside Park'), { slots: [EVENING_SLOT] });
      server.clock.setTime(EVENING_SLOT.to);
      return openApp(poster, { path: `/offers/${offer.id}` });
    },
  },
];
