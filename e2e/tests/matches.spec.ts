import { DAY_MS, HOUR_MS } from '@streetball/core/rules/durations';
import {
  createOpponents,
  createOpponentsWithMatch,
  getSideRatings,
  playTestMatch,
  TEST_MATCH_START,
  TEST_SCORE,
} from '@streetball/server/test/factories/matches';
import { listTestNotifications } from '@streetball/server/test/factories/notifications';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { launchFromPush } from '../support/launch-from-push';
import { submitScore } from '../support/score-entry';

/** Opens a started 1v1 on the phones of Ava and Ben, and submits Ava's 21–11 win. */
async function openMatchAfterFirstScore(server, openApp) {
  const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
  const pageA = await openApp(playerA, { path: `/matches/${matchId}` });
  const pageB = await openApp(playerB, { path: `/matches/${matchId}` });
  await pressButton(pageA, 'Enter score');
  await submitScore(pageA, 21, 11);
  await expect(pageA.getByRole('timer', { name: 'Counts in 48 h' })).toBeVisible();
  return { playerA, matchId, pageA, pageB };
}

test('acceptance check 5: a confirmed 21–11 moves two ratings of 1000 by 21', async ({ server, openApp }) => {
  const { pageA, pageB } = await openMatchAfterFirstScore(server, openApp);

  await pressButton(pageB, 'Confirm 11–21');

  await pressButton(pageA, 'See the result');
  await expect(pageA.getByRole('img', { name: 'Rating 1000 to 1021, +21' })).toBeVisible();
  await expect(pageB.getByRole('img', { name: 'Rating 1000 to 979, −21' })).toBeVisible();
});

test('acceptance check 6: different scores dispute the match and leave the ratings', async ({ server, openApp }) => {
  const { playerA, matchId, pageA, pageB } = await openMatchAfterFirstScore(server, openApp);

  await pressButton(pageB, 'Not right');
  await submitScore(pageB, 21, 18);

  for (const page of [pageA, pageB]) {
    await expect(page.getByText('Disputed', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Resubmit' })).toBeVisible();
  }
  expect(await getSideRatings(playerA, matchId)).toEqual([1000, 1000]);
});

test('acceptance check 7: a single submission is confirmed after 48 h', async ({ server, openApp, advanceTime }) => {
  const { playerA, matchId, pageB } = await openMatchAfterFirstScore(server, openApp);

  await advanceTime(48 * HOUR_MS);

  await expect(pageB.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(pageB.getByRole('img', { name: 'Rating 1000 to 979, −21' })).toBeVisible();
  expect(await getSideRatings(playerA, matchId)).toEqual([1021, 979]);
});

test('acceptance check 8: the latest 10 of 11 wins count, and none older than 90 days', async ({ server, openApp }) => {
  const { playerA, playerB, courtId } = await createOpponents(server);
  const formerWinner = await createTestPlayer(server, { displayName: 'Cam' });
  const getPastTime = (dayCount) => ({ scheduledAt: new Date(server.clock.getNow().getTime() - dayCount * DAY_MS) });
  await playTestMatch(server, formerWinner, playerB, courtId, getPastTime(91));
  for (let dayCount = 11; dayCount > 0; dayCount--)
    await playTestMatch(server, playerA, playerB, courtId, getPastTime(dayCount));

  const page = await openApp(playerA, { path: `/leaderboards?courtId=${courtId}` });

  await expect(page.getByRole('button', { name: 'Rank 1, Ava · you, 30, 10 W · 0 L' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Rank 2, Ben/ })).toBeVisible();
  await expect(page.getByText('Cam')).toHaveCount(0);
});

test('confirming a score from its push takes 2 taps from a cold start', async ({ server, openApp }) => {
  const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
  // An earlier launch leaves the match without a score in the persisted cache.
  const page = await openApp(playerB, { path: `/matches/${matchId}` });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('getMatch');
  await page.goto('about:blank');
  await playerA.call('confirmScore', { matchId, score: TEST_SCORE });
  const [{ target }] = await listTestNotifications(playerB);

  await launchFromPush(page, target);
  await pressButton(page, 'Confirm 11–21');

  await expect(page.getByRole('heading', { name: 'You lost' })).toBeVisible();
});

test('a proposed time moves the match once the other side accepts', async ({ server, openApp }) => {
  const { playerA, playerB, matchId } = await createOpponentsWithMatch(server, TEST_MATCH_START);
  const pageA = await openApp(playerA, { path: `/matches/${matchId}` });
  const pageB = await openApp(playerB, { path: `/matches/${matchId}` });
  await pressButton(pageA, 'New time');
  await pageA.getByLabel('Monday, January 11').click();
  await pressButton(pageA, 'Send proposal');

  await pressButton(pageB, 'Accept new time');

  await expect(pageA.getByRole('heading', { name: 'Tomorrow, 3:00 PM' })).toBeVisible();
});

test('with motion allowed, the rating counts up to its new value', async ({ server, openApp }) => {
  const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
  await playerB.call('confirmScore', { matchId, score: TEST_SCORE });
  const page = await openApp(playerA, { path: `/matches/${matchId}` });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await pressButton(page, 'Confirm 21–11');

  await pressButton(page, 'See the result');

  await expect(page.getByText('1021', { exact: true })).toBeVisible();
});

test('taking the crown is celebrated once', async ({ server, openApp }) => {
  const { playerA, playerB, courtId } = await createOpponents(server);
  const matchId = await playTestMatch(server, playerA, playerB, courtId);
  const firstPage = await openApp(playerA, { path: `/matches/${matchId}` });
  await expect(firstPage.getByRole('heading', { name: 'You took the crown' })).toBeVisible();
  await expect.poll(async () => (await playerA.call('getMatch', { matchId })).courtOutcome.isUnseen).toBe(false);

  const secondPage = await openApp(playerA, { path: `/matches/${matchId}` });

  await expect(secondPage.getByRole('heading', { name: 'You won' })).toBeVisible();
});
