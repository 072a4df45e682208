import { DAY_MS, HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import { createOpponents, playTestMatch } from '../../../test/factories/matches';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { createQueryContext } from '../../infrastructure/context';
import { findHeldCrowns } from './crowns';

async function playInSequence(server, courtId, pairs) {
  const matchIds = [];
  for (const [winner, loser] of pairs) {
    server.clock.advanceTime(HOUR_MS);
    matchIds.push(await playTestMatch(server, winner, loser, courtId));
  }
  return matchIds;
}

async function getOwnStanding(player, courtId) {
  return (await player.call('getCourtLeaderboard', { courtId })).viewerStanding;
}

describe('court points', () => {
  it('are 3 for a win, 4 against a higher rating and 0 for a loss', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playInSequence(server, courtId, [
      [playerA, playerB],
      [playerB, playerA],
    ]);

    const { standings } = await playerA.call('getCourtLeaderboard', { courtId });

    expect(standings).toEqual([
      { rank: 1, player: { id: playerB.id, displayName: 'Ben' }, points: 4, winCount: 1, lossCount: 1 },
      { rank: 2, player: { id: playerA.id, displayName: 'Ava' }, points: 3, winCount: 1, lossCount: 1 },
    ]);
  });

  it('count the latest 10 of 11 wins', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);

    await playInSequence(server, courtId, Array(11).fill([playerA, playerB]));

    expect(await getOwnStanding(playerA, courtId)).toMatchObject({ points: 30, winCount: 10 });
  });

  it('count a loss among the latest 10', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);

    await playInSequence(server, courtId, [...Array(10).fill([playerA, playerB]), [playerB, playerA]]);

    expect(await getOwnStanding(playerA, courtId)).toMatchObject({ points: 27, winCount: 9, lossCount: 1 });
  });

  it.for([
    [90 * DAY_MS, 1],
    [90 * DAY_MS + 1, undefined],
  ])('from a start %i ms ago give the rank %s', async ([ageMs, expectedRank], { server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    const scheduledAt = new Date(server.clock.getNow().getTime() - ageMs);

    await playTestMatch(server, playerA, playerB, courtId, { scheduledAt });

    expect((await getOwnStanding(playerA, courtId))?.rank).toBe(expectedRank);
  });
});

describe('the crown', () => {
  /** Ava and then Cam win once each, for 3 points. */
  async function createTie(server) {
    const { playerA, playerB, courtId } = await createOpponents(server);
    const playerC = await createTestPlayer(server, { displayName: 'Cam' });
    const [, matchId] = await playInSequence(server, courtId, [
      [playerA, playerB],
      [playerC, playerB],
    ]);
    return { playerA, playerB, playerC, courtId, matchId };
  }

  it('goes to the most recent win in a tie', async ({ server }) => {
    const { playerA, playerC, courtId } = await createTie(server);

    const leaderboard = await playerA.call('getCourtLeaderboard', { courtId });

    expect(leaderboard).toMatchObject({ crownHolder: { player: { id: playerC.id } }, crownGap: 1 });
  });

  it('is part of the result of the match that took it', async ({ server }) => {
    const { playerC, matchId } = await createTie(server);

    const { courtOutcome } = await playerC.call('getMatch', { matchId });

    expect(courtOutcome).toMatchObject({ points: 3, hasTakenCrown: true, crownGap: null });
  });

  it('is reported to the player who loses it', async ({ server }) => {
    const { playerA } = await createTie(server);

    expect((await listTestNotifications(playerA))[0]).toMatchObject({
      title: 'You lost the crown',
      body: 'Cam holds it at Riverside Park now. Win there to take it back.',
    });
  });

  it('is reported once to a player who takes it and keeps winning', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);

    await playInSequence(server, courtId, Array(2).fill([playerA, playerB]));

    const notifications = await listTestNotifications(playerA);
    expect(notifications.filter(({ title }) => title === 'You took the crown')).toHaveLength(1);
  });

  it('needs at least one point', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);

    await server.database.deleteFrom('courtResults').where('userId', '=', playerA.id).execute();

    const leaderboard = await playerB.call('getCourtLeaderboard', { courtId });
    expect(leaderboard).toMatchObject({ crownHolder: null, standings: [{ rank: 1, points: 0 }] });
  });

  it('is listed for its holder only at the courts that they lead', async ({ server }) => {
    const { playerA, playerB } = await createTie(server);
    const otherCourt = await createTestCourt(playerA, { name: 'The Cage', ...getPositionNorth(1000) });
    await playTestMatch(server, playerA, playerB, otherCourt.id);

    const crowns = await findHeldCrowns(createQueryContext(server.context), playerA.id);

    expect(crowns.map((court) => court.name)).toEqual(['The Cage']);
  });
});

describe('a court leaderboard of 23 players', () => {
  /** Ben loses to each of 22 players. */
  async function createCrowdedCourt(server) {
    const { playerB, courtId } = await createOpponents(server);
    const winners = await createTestPlayers(server, 22);
    await playInSequence(
      server,
      courtId,
      winners.map((winner) => [winner, playerB]),
    );
    return { playerB, courtId };
  }

  it("has the top 20 and the viewer's row outside it on the court page", async ({ server }) => {
    const { playerB, courtId } = await createCrowdedCourt(server);

    const { leaderboard } = await playerB.call('getCourtPage', { courtId });

    expect(leaderboard).toMatchObject({ standings: { length: 20 }, viewerStanding: { rank: 23 }, nextCursor: 20 });
  });

  it('continues after a cursor', async ({ server }) => {
    const { playerB, courtId } = await createCrowdedCourt(server);

    const page = await playerB.call('getCourtLeaderboard', { courtId, cursor: 20 });

    expect(page).toMatchObject({ standings: [{ rank: 21 }, { rank: 22 }, { rank: 23 }], nextCursor: null });
  });
});
