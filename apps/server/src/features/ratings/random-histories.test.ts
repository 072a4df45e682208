import { DAY_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import { playTestMatch } from '../../../test/factories/matches';
import { createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { TEST_START_TIME } from '../../../test/test-server';
import { runTransaction } from '../../infrastructure/database/transaction';
import { reverseMatch } from '../matches/moderate-match';

const PLAYER_COUNT = 4;
const MATCH_COUNT = 45;
const SEEDS = [1, 2, 3];

const matchArbitrary = fc.record({
  playerIndexes: fc.shuffledSubarray([...Array(PLAYER_COUNT).keys()], { minLength: 2, maxLength: 2 }),
  loserScore: fc.integer({ min: 0, max: 20 }),
  ageDayCount: fc.integer({ min: 0, max: 110 }),
  courtIndex: fc.constantFrom(0, 0, 0, 0, 1),
  isReversed: fc.constantFrom(true, ...Array(9).fill(false)),
});

/** Plays the history through the API, and tracks it with the formulas of the rules, written out independently. */
async function playRandomHistory(server, seed) {
  const players = await createTestPlayers(server, PLAYER_COUNT);
  const courts = [await createTestCourt(players[0]), await createTestCourt(players[0], getPositionNorth(1000))];
  const ratings = new Map(players.map((player) => [player.id, 1000]));
  const results = [];

  for (const [index, match] of fc.sample(fc.noBias(matchArbitrary), { seed, numRuns: MATCH_COUNT }).entries()) {
    const [winner, loser] = match.playerIndexes.map((playerIndex) => players[playerIndex]);
    const courtId = courts[match.courtIndex].id;
    const scheduledAt = new Date(TEST_START_TIME.getTime() - match.ageDayCount * DAY_MS - index * MINUTE_MS);
    const score = { a: 21, b: match.loserScore };
    const matchId = await playTestMatch(server, winner, loser, courtId, { score, scheduledAt });
    if (match.isReversed) {
      await runTransaction(server.context, (transaction) => reverseMatch(transaction, matchId));
      continue;
    }

    const [winnerRating, loserRating] = [ratings.get(winner.id), ratings.get(loser.id)];
    const expectedResult = 1 / (1 + 10 ** ((loserRating - winnerRating) / 400));
    const delta = Math.round(32 * (1 + Math.min(score.a - score.b, 15) / 30) * (1 - expectedResult));
    ratings.set(winner.id, winnerRating + delta).set(loser.id, loserRating - delta);
    results.push({ playerId: winner.id, courtId, scheduledAt, points: loserRating > winnerRating ? 4 : 3 });
    results.push({ playerId: loser.id, courtId, scheduledAt, points: 0 });
  }
  return { players, courtId: courts[0].id, ratings, results };
}

function calculateNaiveStandings({ players, courtId, results }) {
  return players
    .map(({ id }) => {
      const counted = results
        .filter((result) => result.playerId === id && result.courtId === courtId)
        .filter((result) => TEST_START_TIME - result.scheduledAt <= 90 * DAY_MS)
        .sort((left, right) => right.scheduledAt - left.scheduledAt)
        .slice(0, 10);
      const lastWinAt = counted.find((result) => result.points > 0)?.scheduledAt ?? 0;
      return { id, points: sumValues(counted.map((result) => result.points)), lastWinAt };
    })
    .sort((left, right) => right.points - left.points || right.lastWinAt - left.lastWinAt)
    .map(({ id, points }, index) => ({ rank: index + 1, player: { id }, points }));
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

describe.each(SEEDS)('a random history with seed %i', (seed) => {
  it('has rating changes that sum to zero and explain every rating', async ({ server }) => {
    const { players } = await playRandomHistory(server, seed);

    const changes = await server.database.selectFrom('ratingChanges').select(['competitorId', 'delta']).execute();
    const { entries } = await players[0].call('getLeaderboard', { format: '1v1' });

    const sumDeltas = (id) => sumValues(changes.filter((row) => row.competitorId === id).map((row) => row.delta));
    expect(sumValues(changes.map((row) => row.delta))).toBe(0);
    expect(entries.map((entry) => entry.rating - sumDeltas(entry.id))).toEqual(Array(PLAYER_COUNT).fill(1000));
  });

  it('has the global leaderboard of a naive calculation', async ({ server }) => {
    const { players, ratings } = await playRandomHistory(server, seed);

    const { entries } = await players[0].call('getLeaderboard', { format: '1v1' });

    const getRank = (rating) => 1 + [...ratings.values()].filter((other) => other > rating).length;
    expect(new Map(entries.map(({ id, rating, rank }) => [id, { rating, rank }]))).toEqual(
      new Map([...ratings].map(([id, rating]) => [id, { rating, rank: getRank(rating) }])),
    );
  });

  it('has the court leaderboard of a naive calculation', async ({ server }) => {
    const history = await playRandomHistory(server, seed);

    const { standings } = await history.players[0].call('getCourtLeaderboard', { courtId: history.courtId });

    expect(standings).toMatchObject(calculateNaiveStandings(history));
  });
});
