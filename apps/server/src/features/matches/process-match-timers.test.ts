import { DAY_MS, HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import {
  createDisputedMatch,
  createOpponentsWithMatch,
  getSideRatings,
  TEST_MATCH_START,
  TEST_SCORE as score,
} from '../../../test/factories/matches';
import { listTestNotifications } from '../../../test/factories/notifications';
import { it } from '../../../test/fixtures';
import { countDisputeVoids } from './match-statistics';

async function runTimersAfter(server, durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runScheduledTasks();
}

async function listTitles(player) {
  return (await listTestNotifications(player)).map((notification) => notification.title);
}

describe('a single submission', () => {
  it.for([
    [48 * HOUR_MS - 1, 'awaiting_confirm', [1000, 1000]],
    [48 * HOUR_MS, 'confirmed', [1021, 979]],
  ])('after %i ms is %s', async ([elapsedMs, status, ratings], { server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server);
    await playerA.call('confirmScore', { matchId, score });

    await runTimersAfter(server, elapsedMs);

    expect(await playerA.call('getMatch', { matchId })).toMatchObject({ status });
    expect(await getSideRatings(playerA, matchId)).toEqual(ratings);
  });

  it('is not voided 72 h after the start', async ({ server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server);
    server.clock.advanceTime(71 * HOUR_MS);
    await playerA.call('confirmScore', { matchId, score });

    await runTimersAfter(server, 2 * HOUR_MS);

    expect(await playerA.call('getMatch', { matchId })).toMatchObject({ status: 'awaiting_confirm' });
  });

  it('cannot be disputed after its deadline, even before the scheduler runs', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
    await playerA.call('confirmScore', { matchId, score });
    server.clock.advanceTime(48 * HOUR_MS);

    await expect(playerB.call('declareMatchNotPlayed', { matchId })).rejects.toMatchObject({ code: 'match_closed' });
  });

  it('reminds the side without a submission once, 12 h before it counts', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
    await playerA.call('confirmScore', { matchId, score });

    await runTimersAfter(server, 36 * HOUR_MS);
    await runTimersAfter(server, HOUR_MS);

    expect(await listTitles(playerB)).toEqual(['Last call to check the result', 'Confirm the result']);
    expect(await listTitles(playerA)).toEqual([]);
  });
});

describe('a match without a submission', () => {
  it.for([
    [72 * HOUR_MS - 1, { status: 'scheduled' }],
    [72 * HOUR_MS, { status: 'void', voidReason: 'no_submission' }],
  ])('%i ms after its start is %o', async ([elapsedMs, expected], { server }) => {
    const { playerA, matchId } = await createOpponentsWithMatch(server);

    await runTimersAfter(server, elapsedMs);

    expect(await playerA.call('getMatch', { matchId })).toMatchObject(expected);
  });

  it('sends a reminder an hour before the start', async ({ server }) => {
    const { playerA } = await createOpponentsWithMatch(server, TEST_MATCH_START);

    await runTimersAfter(server, HOUR_MS);

    expect(await listTitles(playerA)).toEqual(['Match vs Ben coming up']);
  });

  it('asks for the score once, two hours after the start', async ({ server }) => {
    const { playerA } = await createOpponentsWithMatch(server, TEST_MATCH_START);

    for (let hourIndex = 0; hourIndex < 5; hourIndex++) await runTimersAfter(server, HOUR_MS);

    expect(await listTitles(playerA)).toEqual(['How did it go vs Ben?', 'Match vs Ben coming up']);
  });
});

describe('a dispute', () => {
  it.for([
    [48 * HOUR_MS - 1, []],
    [48 * HOUR_MS, [{ reason: 'unresolved_dispute' }]],
  ])('after %i ms has the reports %j', async ([elapsedMs, expected], { server }) => {
    await createDisputedMatch(server);

    await runTimersAfter(server, elapsedMs);

    expect(await server.database.selectFrom('reports').select('reason').execute()).toEqual(expected);
  });

  it('tells both sides when it is reported', async ({ server }) => {
    const { playerA, playerB } = await createDisputedMatch(server);

    await runTimersAfter(server, 48 * HOUR_MS);

    expect(await listTitles(playerA)).toContain('Still disputed vs Ben');
    expect(await listTitles(playerB)).toContain('Still disputed vs Ava');
  });

  it.for([
    [7 * DAY_MS - 1, { status: 'disputed' }],
    [7 * DAY_MS, { status: 'void', voidReason: 'unresolved_dispute' }],
  ])('after %i ms without agreement is %o', async ([elapsedMs, expected], { server }) => {
    const { playerA, matchId } = await createDisputedMatch(server);

    await runTimersAfter(server, elapsedMs);

    expect(await playerA.call('getMatch', { matchId })).toMatchObject(expected);
  });

  it('counts on the profile once it has voided the match', async ({ server }) => {
    const { playerB } = await createDisputedMatch(server);

    await runTimersAfter(server, 7 * DAY_MS);

    expect(await countDisputeVoids(server.database, 'player', playerB.id)).toBe(1);
  });
});
