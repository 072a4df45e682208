import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import {
  createDisputedMatch,
  createOpponents,
  createOpponentsWithMatch,
  getSideRatings,
  playTestMatch,
  TEST_SCORE,
} from '../../../test/factories/matches';
import { it } from '../../../test/fixtures';
import { runTransaction } from '../../infrastructure/database/transaction';
import { decideDispute, reverseMatch } from './moderate-match';

async function createReversedMatch(server) {
  const setup = await createOpponents(server);
  const matchId = await playTestMatch(server, setup.playerA, setup.playerB, setup.courtId);
  await runTransaction(server.context, (transaction) => reverseMatch(transaction, matchId));
  return { ...setup, matchId };
}

describe('decideDispute', () => {
  it.for([
    [TEST_SCORE, { status: 'confirmed', confirmationMethod: 'moderator', score: TEST_SCORE }],
    ['not_played', { status: 'void', voidReason: 'moderator' }],
  ])('with %j settles the match', async ([decision, expected], { server }) => {
    const { playerA, matchId } = await createDisputedMatch(server);

    await runTransaction(server.context, (transaction) => decideDispute(transaction, matchId, decision));

    expect(await playerA.call('getMatch', { matchId })).toMatchObject(expected);
  });

  it('refuses a match that is not disputed', async ({ server }) => {
    const { matchId } = await createOpponentsWithMatch(server);

    const decision = runTransaction(server.context, (transaction) => decideDispute(transaction, matchId, TEST_SCORE));

    await expect(decision).rejects.toMatchObject({ code: 'match_not_disputed' });
  });
});

describe('reverseMatch', () => {
  it('restores the ratings', async ({ server }) => {
    const { playerA, matchId } = await createReversedMatch(server);

    expect(await getSideRatings(playerA, matchId)).toEqual([1000, 1000]);
  });

  it('removes the match from the record and the recent form', async ({ server }) => {
    const { playerA, matchId } = await createReversedMatch(server);

    const { sides } = await playerA.call('getMatch', { matchId });

    expect(sides.a.competitor).toMatchObject({ winCount: 0, recentForm: [] });
  });

  it('removes the court results', async ({ server }) => {
    const { playerA, courtId } = await createReversedMatch(server);

    expect(await playerA.call('getCourtLeaderboard', { courtId })).toMatchObject({ standings: [], crownHolder: null });
  });

  it('refuses a second reversal', async ({ server }) => {
    const { matchId } = await createReversedMatch(server);

    const reversal = runTransaction(server.context, (transaction) => reverseMatch(transaction, matchId));

    await expect(reversal).rejects.toMatchObject({ code: 'match_not_confirmed' });
  });
});

describe('repeated opponents', () => {
  it.for([
    [5, 0, []],
    [6, 0, [{ reason: 'repeated_opponents' }]],
    [6, 7, []],
  ])('%i matches, with %i days after the first, raise %j', async ([matchCount, dayCount, expected], { server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerB, playerA, courtId);
    server.clock.advanceTime(dayCount * DAY_MS);

    for (let index = 1; index < matchCount; index++) await playTestMatch(server, playerA, playerB, courtId);

    expect(await server.database.selectFrom('reports').select('reason').execute()).toEqual(expected);
  });
});
