import { HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import {
  createDisputedMatch,
  createOpponentsWithMatch,
  getSideRatings,
  TEST_MATCH_START,
  TEST_SCORE as score,
} from '../../../test/factories/matches';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

async function createSubmittedMatch(server) {
  const setup = await createOpponentsWithMatch(server);
  await setup.playerA.call('confirmScore', { matchId: setup.matchId, score });
  return setup;
}

describe('a first submission', () => {
  it('starts the 48 h timer', async ({ server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server);
    server.clock.advanceTime(HOUR_MS);

    const match = await playerA.call('confirmScore', { matchId, score });

    expect(match).toMatchObject({ status: 'awaiting_confirm', deadlineAt: '2027-01-12T19:00:00.000Z', score: null });
  });

  it('is shown to the other side for confirmation', async ({ server }) => {
    const { playerB, matchId } = await createSubmittedMatch(server);

    const match = await playerB.call('getMatch', { matchId });

    expect(match).toMatchObject({
      requiredAction: 'confirm_score',
      sides: { a: { claim: score }, b: { claim: null } },
    });
  });

  it('is hidden, with the chat, from a player outside the match', async ({ server }) => {
    const { matchId } = await createSubmittedMatch(server);
    const nonParticipant = await createTestPlayer(server);

    const match = await nonParticipant.call('getMatch', { matchId });

    expect(match).toMatchObject({ channelId: null, viewerSide: null, sides: { a: { claim: null } } });
  });

  it('notifies the other side once, also after a retry', async ({ server }) => {
    const { playerA, playerB, matchId } = await createSubmittedMatch(server);

    await playerA.call('confirmScore', { matchId, score });

    expect(await listTestNotifications(playerB)).toMatchObject([
      { body: 'Ava says you lost 11–21. Confirm it or enter yours.', target: { type: 'match', id: matchId } },
    ]);
  });

  it('is refused before the start', async ({ server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server, TEST_MATCH_START);

    await expect(playerA.call('confirmScore', { matchId, score })).rejects.toMatchObject({ code: 'match_not_started' });
  });

  it.for(['confirmScore', 'declareMatchNotPlayed'])('by %s is refused outside the match', async (route, { server }) => {
    const { matchId } = await createOpponentsWithMatch(server);
    const nonParticipant = await createTestPlayer(server);

    await expect(nonParticipant.call(route, { matchId, score })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.for([
    { a: 21, b: 21 },
    { a: 100, b: 11 },
    { a: 21, b: -1 },
    { a: 21, b: 10.5 },
  ])('of $a to $b is invalid', async (invalidScore, { server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server);

    await expect(playerA.call('confirmScore', { matchId, score: invalidScore })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('a correction', () => {
  const correctedScore = { a: 21, b: 13 };

  it('replaces the score within 10 minutes and keeps the deadline', async ({ server }) => {
    const { playerA, matchId } = await createSubmittedMatch(server);
    server.clock.advanceTime(10 * MINUTE_MS);

    const match = await playerA.call('confirmScore', { matchId, score: correctedScore });

    expect(match).toMatchObject({ sides: { a: { claim: correctedScore } }, deadlineAt: '2027-01-12T18:00:00.000Z' });
  });

  it('does not extend the 10 minutes', async ({ server }) => {
    const { playerA, matchId } = await createSubmittedMatch(server);
    server.clock.advanceTime(9 * MINUTE_MS);
    await playerA.call('confirmScore', { matchId, score: correctedScore });
    server.clock.advanceTime(2 * MINUTE_MS);

    await expect(playerA.call('confirmScore', { matchId, score })).rejects.toMatchObject({
      code: 'correction_expired',
    });
  });
});

describe('an equal second submission', () => {
  it('moves two ratings of 1000 by 21 for 21–11', async ({ server }) => {
    const { playerB, matchId } = await createSubmittedMatch(server);

    const match = await playerB.call('confirmScore', { matchId, score });

    expect(match).toMatchObject({
      status: 'confirmed',
      confirmationMethod: 'agreement',
      sides: {
        a: { competitor: { rating: 1021 }, ratingChange: { ratingBefore: 1000, delta: 21 } },
        b: { competitor: { rating: 979 }, ratingChange: { ratingBefore: 1000, delta: -21 } },
      },
    });
  });

  it('tells the first side its result', async ({ server }) => {
    const { playerA, playerB, matchId } = await createSubmittedMatch(server);

    await playerB.call('confirmScore', { matchId, score });

    expect((await listTestNotifications(playerA))[0]).toMatchObject({
      title: 'You won 21–11 vs Ben',
      body: 'Confirmed. Rating +21, now 1021.',
    });
  });

  it('refreshes the subscribers of the court', async ({ server }) => {
    const { playerA, playerB, matchId, courtId } = await createSubmittedMatch(server);
    const socket = await connectSocket(server, playerA, [`court:${courtId}`]);

    await playerB.call('confirmScore', { matchId, score });

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: `court:${courtId}` });
  });

  it('closes the match to any other score', async ({ server }) => {
    const { playerB, matchId } = await createSubmittedMatch(server);
    await playerB.call('confirmScore', { matchId, score });

    await expect(playerB.call('confirmScore', { matchId, score: { a: 11, b: 21 } })).rejects.toMatchObject({
      code: 'match_closed',
    });
  });

  it('leaves the result unseen until the player marks it', async ({ server }) => {
    const { playerA, playerB, matchId } = await createSubmittedMatch(server);
    await playerB.call('confirmScore', { matchId, score });

    await playerB.call('markMatchResultSeen', { matchId });

    const matches = await Promise.all([playerA, playerB].map((player) => player.call('getMatch', { matchId })));
    expect(matches.map((match) => match.courtOutcome.isUnseen)).toEqual([true, false]);
  });
});

describe('a dispute', () => {
  it('leaves the ratings unchanged', async ({ server }) => {
    const { playerA, matchId } = await createDisputedMatch(server);

    expect(await getSideRatings(playerA, matchId)).toEqual([1000, 1000]);
  });

  it('prompts both sides', async ({ server }) => {
    const { playerA, playerB, matchId } = await createDisputedMatch(server);

    const matches = await Promise.all([playerA, playerB].map((player) => player.call('getMatch', { matchId })));

    expect(matches).toMatchObject(Array(2).fill({ status: 'disputed', requiredAction: 'resolve_dispute' }));
  });

  it('is confirmed when one side agrees with the latest score of the other', async ({ server }) => {
    const { playerA, matchId } = await createDisputedMatch(server);
    server.clock.advanceTime(5 * HOUR_MS);

    const match = await playerA.call('confirmScore', { matchId, score: { a: 18, b: 21 } });

    expect(match).toMatchObject({ status: 'confirmed', sides: { b: { ratingChange: { delta: 18 } } } });
  });

  it('keeps its deadline through a resubmission', async ({ server }) => {
    const { playerA, matchId } = await createDisputedMatch(server);
    server.clock.advanceTime(5 * HOUR_MS);

    const match = await playerA.call('confirmScore', { matchId, score: { a: 21, b: 18 } });

    expect(match).toMatchObject({ status: 'disputed', deadlineAt: '2027-01-17T18:00:00.000Z' });
  });
});

describe('declareMatchNotPlayed', () => {
  it('disputes a submitted score', async ({ server }) => {
    const { playerB, matchId } = await createSubmittedMatch(server);

    expect(await playerB.call('declareMatchNotPlayed', { matchId })).toMatchObject({ status: 'disputed' });
  });

  it('asks the other side to agree or to enter the score', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);

    await playerA.call('declareMatchNotPlayed', { matchId });

    expect(await listTestNotifications(playerB)).toMatchObject([
      { body: 'Ava says you didn’t play. Agree, or enter the score.' },
    ]);
  });

  it('voids the match when both sides state it', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
    await playerA.call('declareMatchNotPlayed', { matchId });

    const match = await playerB.call('declareMatchNotPlayed', { matchId });

    expect(match).toMatchObject({ status: 'void', voidReason: 'not_played' });
  });
});
