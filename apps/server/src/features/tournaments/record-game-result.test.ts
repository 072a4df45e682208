import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { createLiveTournament, finishTestTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { findPlayerTitles } from './titles';

const SIDE_B_WIN = { a: 15, b: 21 };

const getLatestBody = async (player) => (await listTestNotifications(player))[0].body;

async function expectRefusalWithoutChange(organiser, tournamentId, sendRequest, code) {
  const tournamentBefore = await organiser.call('getTournament', { tournamentId });
  await expect(sendRequest()).rejects.toMatchObject({ code });
  expect(await organiser.call('getTournament', { tournamentId })).toEqual(tournamentBefore);
}

describe('recordGameResult', () => {
  it('advances the winner', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 4);

    const { bracket } = await recordScore(0, 0, SIDE_B_WIN);

    expect(bracket[1][0].slotA).toEqual({ kind: 'entrant', entrantId: players[3].id, seed: 4 });
  });

  it('stores a forfeit without a score', async ({ server }) => {
    const { organiser, tournamentId } = await createLiveTournament(server, 4);
    const result = { kind: 'forfeit', absentSide: 'a' } as const;

    const { bracket } = await organiser.call('recordGameResult', { tournamentId, roundIndex: 0, gameIndex: 0, result });

    expect(bracket[0][0]).toMatchObject({ result, winnerSide: 'b' });
  });

  it('replaces the former winner in the next round after a correction', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 4);
    await recordScore(0, 0);

    const { bracket } = await recordScore(0, 0, SIDE_B_WIN);

    expect(bracket[1][0].slotA).toMatchObject({ entrantId: players[3].id });
  });

  it('refuses a tie and changes nothing', async ({ server }) => {
    const { organiser, tournamentId, recordScore } = await createLiveTournament(server, 4);

    await expectRefusalWithoutChange(organiser, tournamentId, () => recordScore(0, 0, { a: 15, b: 15 }), 'game_tied');
  });

  it('refuses a score from an entrant and changes nothing', async ({ server }) => {
    const { organiser, tournamentId, players } = await createLiveTournament(server, 4);
    const result = { kind: 'score', score: SIDE_B_WIN } as const;
    const sendScore = () => players[3].call('recordGameResult', { tournamentId, roundIndex: 0, gameIndex: 0, result });

    await expectRefusalWithoutChange(organiser, tournamentId, sendScore, 'forbidden');
  });

  it('refuses a correction after the next game has a result and changes nothing', async ({ server }) => {
    const { organiser, tournamentId, recordScore } = await createLiveTournament(server, 4);
    await finishTestTournament(organiser, tournamentId);

    await expectRefusalWithoutChange(organiser, tournamentId, () => recordScore(0, 0, SIDE_B_WIN), 'result_locked');
  });

  it('refuses a game whose entrants are undecided', async ({ server }) => {
    const { recordScore } = await createLiveTournament(server, 4);

    await expect(recordScore(1, 0)).rejects.toMatchObject({ code: 'game_not_ready' });
  });

  it('tells a waiting entrant once that their game is ready', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 3);
    await recordScore(0, 1, { a: 21, b: 15 });

    await recordScore(0, 1, { a: 21, b: 16 });

    expect(await listTestNotifications(players[0])).toMatchObject([
      { body: 'Your game is ready: Final at Riverside Park.', target: { type: 'tournament' } },
      { body: expect.stringContaining('You have a bye') },
    ]);
  });

  it('tells the former winner of a correction', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 4);
    await recordScore(0, 0);

    await recordScore(0, 0, SIDE_B_WIN);

    expect(await getLatestBody(players[0])).toBe('The organiser changed a result. Check where you stand.');
  });

  it('sends nothing for a correction that keeps the winner', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 4);
    await recordScore(0, 0, { a: 21, b: 15 });

    await recordScore(0, 0, { a: 21, b: 16 });

    expect(await getLatestBody(players[0])).toBe('Your game is ready: Semi-final at Riverside Park.');
  });

  it.for([
    ['the champion', 0, 'You won it all. The title is on your profile.'],
    ['another entrant', 1, 'That’s a wrap. See how the bracket ended.'],
  ] as const)('tells %s of the finish', async ([, playerIndex, expectedBody], { server }) => {
    const { players, recordScore } = await createLiveTournament(server, 2);

    await recordScore(0, 0);

    expect(await getLatestBody(players[playerIndex])).toBe(expectedBody);
  });

  it('reaches a spectator on a second server instance', async ({ server, secondServer }) => {
    const { tournamentId, recordScore } = await createLiveTournament(server, 4);
    const topic = `tournament:${tournamentId}`;
    const socket = await connectSocket(secondServer, await createTestPlayer(server), [topic]);

    await recordScore(0, 0);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic });
  });

  it('finishes the tournament with the winner of the final', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 2);

    expect(await recordScore(0, 0)).toMatchObject({ status: 'finished', championId: players[0].id });
  });

  it('moves the title when the final is corrected', async ({ server }) => {
    const { players, recordScore } = await createLiveTournament(server, 2);
    await recordScore(0, 0);

    await recordScore(0, 0, SIDE_B_WIN);

    const titles = await Promise.all(players.map((player) => findPlayerTitles(server.database, player.id)));
    expect(titles).toMatchObject([[], [{ name: 'Winter Classic', teamName: null }]]);
  });

  it('leaves the ratings unchanged', async ({ server }) => {
    const { recordScore } = await createLiveTournament(server, 2);

    const { entrants } = await recordScore(0, 0);

    expect(entrants.map((entrant) => entrant.rating)).toEqual([1000, 1000]);
  });
});

describe('clearGameResult', () => {
  it('reopens a finished tournament when it clears the final', async ({ server }) => {
    const { organiser, tournamentId, recordScore } = await createLiveTournament(server, 2);
    await recordScore(0, 0);

    const tournament = await organiser.call('clearGameResult', { tournamentId, roundIndex: 0, gameIndex: 0 });

    expect(tournament).toMatchObject({ status: 'live', championId: null, bracket: [[{ status: 'ready' }]] });
  });

  it('is refused after the next game has a result', async ({ server }) => {
    const { organiser, tournamentId } = await createLiveTournament(server, 4);
    await finishTestTournament(organiser, tournamentId);

    const clearing = organiser.call('clearGameResult', { tournamentId, roundIndex: 0, gameIndex: 0 });

    await expect(clearing).rejects.toMatchObject({ code: 'result_locked' });
  });
});
