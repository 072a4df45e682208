import { createTestCourt } from '@streetball/server/test/factories/courts';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '@streetball/server/test/factories/players';
import { createTestTeam } from '@streetball/server/test/factories/teams';
import {
  createLiveTournament,
  createOpenTournament,
  registerTestPlayer,
} from '@streetball/server/test/factories/tournaments';
import { pressSheetButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { typeScore } from '../support/score-entry';

/** In registration order, which is the seed order because every rating is equal. */
const ENTRANT_NAMES = ['Ava', 'Ben', 'Cam', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy', 'Jay', 'Kit'];

async function enterNextScore(page, pairing: string, scores: [number, number]) {
  await page.getByRole('button', { name: `Enter score · ${pairing}` }).click();
  await typeScore(page, scores);
  await pressSheetButton(page, 'Save score');
}

test('an organiser runs 11 entrants to a champion, with a forfeit and a corrected score', async ({
  server,
  openApp,
}) => {
  test.slow();
  const organiser = await createTestPlayer(server);
  const court = await createTestCourt(organiser);
  const page = await openApp(organiser, { path: `/tournaments/new?courtId=${court.id}` });

  await test.step('open registration for 16', async () => {
    await page.getByLabel('Name', { exact: true }).fill('Winter Classic');
    await page.getByRole('radio', { name: '16 players' }).click();
    await page.getByRole('button', { name: 'Open registration' }).click();
    await expect(page.getByText('0 of 16 entered')).toBeVisible();
  });
  const path = new URL(page.url()).pathname;
  const spectatorPage = await openApp(await createTestPlayer(server), { path });

  await test.step('start early with 11', async () => {
    for (const displayName of ENTRANT_NAMES) {
      await registerTestPlayer(await createTestPlayer(server, { displayName }), path.split('/').at(-1));
    }
    await expect(page.getByText('11 of 16 entered')).toBeVisible();
    await page.getByRole('button', { name: 'Start now' }).click();
    await pressSheetButton(page, 'Draw the bracket');
  });

  await test.step('play the first round, where Kit does not show', async () => {
    await enterNextScore(page, 'Hal vs Ivy', [21, 17]);
    await enterNextScore(page, 'Gus vs Jay', [21, 9]);
    await page.getByRole('button', { name: 'Enter score · Fay vs Kit' }).click();
    await page.getByRole('tab', { name: 'No-show' }).click();
    await page.getByRole('radio', { name: 'Kit didn’t show' }).click();
    await pressSheetButton(page, 'Save forfeit');
  });

  await test.step('correct a score that was entered the wrong way round', async () => {
    await page.getByRole('radio', { name: 'First round' }).click();
    await page.getByRole('button', { name: 'First round: Hal vs Ivy' }).click();
    await typeScore(page, [17, 21]);
    await pressSheetButton(page, 'Correct score');
  });

  await test.step('play the remaining rounds', async () => {
    await enterNextScore(page, 'Ava vs Ivy', [19, 21]);
    await enterNextScore(page, 'Dee vs Eli', [21, 12]);
    await enterNextScore(page, 'Ben vs Gus', [21, 14]);
    await enterNextScore(page, 'Cam vs Fay', [21, 16]);
    await enterNextScore(page, 'Ivy vs Dee', [21, 18]);
    await enterNextScore(page, 'Ben vs Cam', [21, 20]);
    await enterNextScore(page, 'Ivy vs Ben', [21, 15]);
  });

  await expect(spectatorPage.getByRole('heading', { name: 'IVY' })).toBeVisible();
  await expect(spectatorPage.getByText('Beat Ben 21–15')).toBeVisible();
});

test('an organiser reseeds without an absent entrant', async ({ server, openApp }) => {
  const { organiser, tournamentId, players } = await createLiveTournament(server, 3);
  const page = await openApp(organiser, { path: `/tournaments/${tournamentId}` });

  await page.getByRole('button', { name: `Remove ${players[2].displayName}` }).click();
  await pressSheetButton(page, 'Remove and reseed');

  const pairing = `${players[0].displayName} vs ${players[1].displayName}`;
  await expect(page.getByRole('button', { name: `Final: ${pairing}. Ready to play` })).toBeVisible();
});

test('a waiting entrant sees that their game is ready, live', async ({ server, openApp }) => {
  const { tournamentId, players, recordScore } = await createLiveTournament(server, 3);
  const page = await openApp(players[0], { path: `/tournaments/${tournamentId}` });
  await expect(page.getByText('Opponent: Winner of 2 v 3')).toBeVisible();

  await recordScore(0, 1);

  await expect(page.getByText(`Final vs ${players[1].displayName}`)).toBeVisible();
});

test('a captain enters their team', async ({ server, openApp }) => {
  const { tournamentId } = await createOpenTournament(server, 0, { format: '3v3' });
  const { captain } = await createTestTeam(server);
  const page = await openApp(captain, { path: `/tournaments/${tournamentId}` });

  await page.getByRole('button', { name: 'Enter Glass Cleaners' }).click();

  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
});

test('a player under 16 reads why they cannot enter', async ({ server, openApp }) => {
  const { tournamentId } = await createOpenTournament(server);
  const player = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

  const page = await openApp(player, { path: `/tournaments/${tournamentId}` });

  await expect(page.getByText('Tournaments are 16+')).toBeVisible();
});
