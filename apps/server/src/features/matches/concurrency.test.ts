import { HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import {
  createOpponents,
  createOpponentsWithMatch,
  createTestMatch,
  getSideRatings,
  TEST_SCORE as score,
} from '../../../test/factories/matches';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { processMatchTimers } from './process-match-timers';

const MATCH_COUNT = 6;

/** Matches between separate pairs, in each of which side A has submitted. */
async function createSubmittedMatches(server) {
  const { courtId } = await createOpponents(server);
  const matches = [];
  for (let index = 0; index < MATCH_COUNT; index++) {
    const [playerA, playerB] = await createTestPlayers(server, 2);
    const matchId = await createTestMatch(server, [playerA, playerB], courtId);
    await playerA.call('confirmScore', { matchId, score });
    matches.push({ playerB, matchId });
  }
  return matches;
}

function listRatings(matches) {
  return Promise.all(matches.map(({ playerB, matchId }) => getSideRatings(playerB, matchId)));
}

/** The scheduler logs a failed match instead of rejecting. */
function listTimerFailures(...servers) {
  return servers.flatMap((server) =>
    server.logLines.filter((line) => line.includes('scheduled task failed for a row')),
  );
}

describe('concurrent confirmation', () => {
  it('applies once when the timer races the second submission', async ({ server }) => {
    const matches = await createSubmittedMatches(server);
    server.clock.advanceTime(48 * HOUR_MS);

    await Promise.all([
      ...matches.map(({ playerB, matchId }) => playerB.call('confirmScore', { matchId, score })),
      processMatchTimers(server.context),
    ]);

    expect(await listRatings(matches)).toEqual(Array(MATCH_COUNT).fill([1021, 979]));
    expect(listTimerFailures(server)).toEqual([]);
  });

  it('applies once when two scheduler instances run', async ({ server, secondServer }) => {
    const matches = await createSubmittedMatches(server);
    server.clock.advanceTime(48 * HOUR_MS);

    await Promise.all([processMatchTimers(server.context), processMatchTimers(secondServer.context)]);

    expect(await listRatings(matches)).toEqual(Array(MATCH_COUNT).fill([1021, 979]));
    expect(listTimerFailures(server, secondServer)).toEqual([]);
  });

  it('reminds once when two scheduler instances run', async ({ server, secondServer }) => {
    const matches = await createSubmittedMatches(server);
    server.clock.advanceTime(36 * HOUR_MS);

    await Promise.all([processMatchTimers(server.context), processMatchTimers(secondServer.context)]);

    const inboxes = await Promise.all(matches.map(({ playerB }) => listTestNotifications(playerB)));
    expect(inboxes.map((inbox) => inbox.length)).toEqual(Array(MATCH_COUNT).fill(2));
  });

  it('confirms when both sides submit at once', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);

    await Promise.all([playerA, playerB].map((player) => player.call('confirmScore', { matchId, score })));

    expect(await getSideRatings(playerA, matchId)).toEqual([1021, 979]);
  });

  it("counts two of one player's matches that are confirmed at once", async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
    const playerC = await createTestPlayer(server);
    const otherCourt = await createTestCourt(playerC, getPositionNorth(1000));
    const otherMatchId = await createTestMatch(server, [playerA, playerC], otherCourt.id);
    await playerA.call('confirmScore', { matchId, score });
    await playerA.call('confirmScore', { matchId: otherMatchId, score });

    await Promise.all([
      playerB.call('confirmScore', { matchId, score }),
      playerC.call('confirmScore', { matchId: otherMatchId, score }),
    ]);

    // +21 at 1000, then +20 at 1021.
    expect((await playerA.call('getMatch', { matchId })).sides.a.competitor).toMatchObject({
      rating: 1041,
      winCount: 2,
    });
  });

  it('confirms a round robin at once without a deadlock', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    const players = [playerA, playerB, ...(await createTestPlayers(server, 2))];
    const pairs = players.flatMap((player) =>
      players.filter((other) => other !== player).map((other) => [player, other]),
    );
    const matchIds = await Promise.all(pairs.map((pair) => createTestMatch(server, pair, courtId)));

    await Promise.all(
      pairs.flatMap((pair, index) =>
        pair.map((player) => player.call('confirmScore', { matchId: matchIds[index], score })),
      ),
    );

    const { entries } = await playerA.call('getLeaderboard', { format: '1v1' });
    expect(entries).toMatchObject(Array(4).fill({ winCount: 3, lossCount: 3 }));
  });
});
