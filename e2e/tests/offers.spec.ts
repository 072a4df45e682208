import { createTestCourt } from '@streetball/server/test/factories/courts';
import {
  confirmPosterWin,
  createPostedOffer,
  createRequestedOffer,
  createTeamOffer,
  createTestOffer,
  createTestRequest,
} from '@streetball/server/test/factories/offers';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '@streetball/server/test/factories/players';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { completeProfileSetup, signInWithCode } from '../support/sign-in';

const AGE_HEADING = { name: 'Ranked is 16+' };

test('acceptance check 1: a new player aged 15 sees the map, and Create Offer shows "Ranked is 16+"', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await signInWithCode(page, server, 'theo@example.com');
  await completeProfileSetup(page, 'Lil Theo', UNDER_SIXTEEN_BIRTH_DATE);
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add court' }).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Ranked' }).click();
  await pressButton(page, 'Create offer');

  await expect(page.getByRole('heading', AGE_HEADING)).toBeVisible();
});

test('acceptance check 1: Create Offer shows "Ranked is 16+" when opened from a court', async ({ server, openApp }) => {
  const minor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
  const court = await createTestCourt(minor);
  const page = await openApp(minor, { path: `/courts/${court.id}` });

  await pressButton(page, 'Host');
  await page.getByRole('button', { name: 'Ranked offer' }).click();

  await expect(page.getByRole('heading', AGE_HEADING)).toBeVisible();
});

test('acceptance check 9: accepting one of three requests declines two and opens a match chat', async ({
  server,
  openApp,
}) => {
  const { poster, offerId } = await createPostedOffer(server);
  const requesters = await Promise.all(
    ['DreDay', 'MikaB', 'Lefty'].map((displayName) => createTestPlayer(server, { displayName })),
  );
  for (const requester of requesters) await createTestRequest(requester, offerId);
  const path = `/offers/${offerId}`;
  const declinedPages = [await openApp(requesters[0], { path }), await openApp(requesters[2], { path })];
  const posterPage = await openApp(poster, { path });
  await expect(posterPage.getByRole('heading', { name: '3 requests' })).toBeVisible();

  await pressButton(posterPage, 'Accept MikaB');

  for (const page of declinedPages) await expect(page.getByText('Request declined')).toBeVisible();
  await pressButton(posterPage, 'Match chat');
  await expect(posterPage.getByText(/accepted the request/)).toBeVisible();
});

test("a posted offer appears on a nearby player's open Ranked tab", async ({ server, openApp }) => {
  const poster = await createTestPlayer(server, { displayName: 'JayRock' });
  const court = await createTestCourt(poster);
  const viewerPage = await openApp(await createTestPlayer(server), { path: '/ranked' });
  await expect(viewerPage.getByText('No open offers nearby')).toBeVisible();
  const posterPage = await openApp(poster, { path: `/offers/new?courtId=${court.id}` });
  await pressButton(posterPage, 'Add another time');

  await pressButton(posterPage, 'Post offer');

  await expect(viewerPage.getByRole('button', { name: /JayRock.*Today 2–4 PM.*Mon 2–4 PM/ })).toBeVisible();
});

test('a rematch takes one tap, and the opponent accepts it from the Ranked tab', async ({ server, openApp }) => {
  const { poster, requester, offerId, requestId } = await createRequestedOffer(server);
  const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });
  await confirmPosterWin(server, matchId, [poster, requester]);
  const loserPage = await openApp(requester, { path: `/matches/${matchId}` });
  const winnerPage = await openApp(poster, { path: '/ranked' });

  await pressButton(loserPage, 'Run it back');
  await winnerPage.getByRole('button', { name: 'DreDay challenged you' }).click();
  await pressButton(winnerPage, 'Accept · Today, 4:45 PM');

  await loserPage.getByRole('button', { name: 'Open match' }).click();
  await expect(loserPage.getByRole('heading', { name: 'Today, 4:45 PM' })).toBeVisible();
});

test('the limit of five leads to the list of open offers', async ({ server, openApp }) => {
  const { poster, court } = await createPostedOffer(server);
  for (let index = 0; index < 4; index++) await createTestOffer(poster, court.id);
  const page = await openApp(poster, { path: '/ranked' });
  await pressButton(page, 'Create offer');

  await pressButton(page, 'See my offers');

  await expect(page.getByRole('tab', { name: 'My offers', selected: true })).toBeVisible();
});

test('the captain replaces a player who has dropped out of the lineup', async ({ server, openApp }) => {
  const { team, offerId } = await createTeamOffer(server, 4);
  const [captain, secondPlayer, thirdPlayer, benchPlayer] = team.members;
  const captainPage = await openApp(captain, { path: `/offers/${offerId}` });
  const playerPage = await openApp(secondPlayer, { path: `/offers/${offerId}` });
  await pressButton(playerPage, 'I can’t make it');
  await pressButton(playerPage, 'Drop out');
  await expect(captainPage.getByText('Your lineup is a player short')).toBeVisible();

  await pressButton(captainPage, 'Edit lineup');
  await captainPage.getByRole('checkbox', { name: benchPlayer.displayName }).click();
  await pressButton(captainPage, 'Save lineup');

  const expectedNames = [captain, thirdPlayer, benchPlayer].map((player) => player.displayName).join(', ');
  await expect(playerPage.getByText(expectedNames)).toBeVisible();
});
