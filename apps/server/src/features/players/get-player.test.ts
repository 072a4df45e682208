import { HOUR_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createModeratedResult, createTestModerator, performTestAction } from '../../../test/factories/moderation';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { createOpenTournament, finishTestTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

async function createPlayerWithHomeCourt(server, overrides = {}) {
  const viewer = await createTestPlayer(server);
  const court = await createTestCourt(viewer);
  return { viewer, player: await createTestPlayer(server, { homeCourtId: court.id, ...overrides }) };
}

describe('getPlayer', () => {
  it('shows the rating, streak, crown and match of a winner', async ({ server }) => {
    const { playerA, playerB, matchId } = await createModeratedResult(server);

    const page = await playerB.call('getPlayer', { playerId: playerA.id });

    expect(page).toMatchObject({
      rating: {
        rating: 1021,
        rank: 1,
        winCount: 1,
        ratingHistory: [1000, 1021],
        streak: { outcome: 'win', matchCount: 1 },
      },
      crowns: [{ name: 'Riverside Park' }],
      recentMatches: [{ id: matchId }],
      hasMoreMatches: false,
    });
  });

  it("shows a champion's title", async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 2);
    await finishTestTournament(organiser, tournamentId);

    const page = await organiser.call('getPlayer', { playerId: players[0].id });

    expect(page).toMatchObject({ titles: [{ name: 'Winter Classic' }] });
  });

  it.for([
    [5 * HOUR_MS - 1, 0],
    [5 * HOUR_MS, 1],
  ])('counts a run only once it is done: %i ms later gives %i', async ([durationMs, runCount], { server }) => {
    const { host } = await createHostedRun(server);
    server.clock.advanceTime(durationMs);

    expect(await host.call('getPlayer', { playerId: host.id })).toMatchObject({ runCount });
  });

  it('shows a player their own upcoming run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    expect(await host.call('getPlayer', { playerId: host.id })).toMatchObject({ schedule: { runs: [{ id: runId }] } });
  });

  it("omits another player's schedule", async ({ server }) => {
    const { host } = await createHostedRun(server);
    const viewer = await createTestPlayer(server);

    expect(await viewer.call('getPlayer', { playerId: host.id })).toMatchObject({ schedule: null });
  });

  it('shows the home court of an adult', async ({ server }) => {
    const { viewer, player } = await createPlayerWithHomeCourt(server);

    expect(await viewer.call('getPlayer', { playerId: player.id })).toMatchObject({
      homeCourt: { name: 'Riverside Park' },
    });
  });

  it('shows an under-16 exactly like an adult without a home court', async ({ server }) => {
    const { viewer, player } = await createPlayerWithHomeCourt(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const adult = await createTestPlayer(server);
    const readAnonymousPage = async ({ id, displayName }) =>
      JSON.stringify(await viewer.call('getPlayer', { playerId: id }))
        .replaceAll(id, '')
        .replaceAll(displayName, '');

    expect(await readAnonymousPage(player)).toBe(await readAnonymousPage(adult));
  });

  it('shows an under-16 their own home court', async ({ server }) => {
    const { player } = await createPlayerWithHomeCourt(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    expect(await player.call('getPlayer', { playerId: player.id })).toMatchObject({
      homeCourt: { name: 'Riverside Park' },
    });
  });

  it('omits the home court of a player who hides their presence', async ({ server }) => {
    const { viewer, player } = await createPlayerWithHomeCourt(server);
    await player.call('updateProfile', { isPresenceHidden: true });

    expect(await viewer.call('getPlayer', { playerId: player.id })).toMatchObject({ homeCourt: null });
  });

  it("shows the viewer's own block", async ({ server }) => {
    const [viewer, player] = await createTestPlayers(server, 2);
    await viewer.call('blockPlayer', { playerId: player.id });

    expect(await viewer.call('getPlayer', { playerId: player.id })).toMatchObject({ isBlocked: true });
  });

  it('does not change when the player blocks the viewer', async ({ server }) => {
    const [viewer, player] = await createTestPlayers(server, 2);
    const expectedPage = await viewer.call('getPlayer', { playerId: player.id });

    await player.call('blockPlayer', { playerId: viewer.id });

    expect(await viewer.call('getPlayer', { playerId: player.id })).toEqual(expectedPage);
  });

  it('shows only the name of a suspended player', async ({ server }) => {
    const [viewer, { id, displayName }] = await createTestPlayers(server, 2);
    await performTestAction(await createTestModerator(server), 'suspendPlayer', { playerId: id });

    expect(await viewer.call('getPlayer', { playerId: id })).toEqual({
      status: 'suspended',
      id,
      displayName,
      isBlocked: false,
    });
  });

  it('refuses an unknown id', async ({ server }) => {
    const viewer = await createTestPlayer(server);

    await expect(viewer.call('getPlayer', { playerId: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });
});
