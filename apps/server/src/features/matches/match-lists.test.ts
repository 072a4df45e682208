import { HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import {
  createOpponents,
  createOpponentsWithMatch,
  createTestMatch,
  playTestMatch,
  TEST_MATCH_START,
} from '../../../test/factories/matches';
import { it } from '../../../test/fixtures';
import { createQueryContext } from '../../infrastructure/context';
import { findActiveMatches, listMyMatches } from './match-lists';

describe('findActiveMatches', () => {
  it.for([
    ['19:59:59', [false]],
    ['20:00:00', [true]],
    ['21:59:59', [true]],
    ['22:00:00', []],
  ])('at %s lists a match at 20:00 with isLive %j', async ([time, expected], { server }) => {
    const { playerA, courtId } = await createOpponentsWithMatch(server, TEST_MATCH_START);
    server.clock.setTime(`2027-01-10T${time}Z`);

    const matches = await findActiveMatches(createQueryContext(server.context), playerA.viewer, [courtId]);

    expect(matches.map((match) => match.isLive)).toEqual(expected);
  });
});

describe('listMyMatches', () => {
  it('lists open matches soonest first, then closed ones', async ({ server }) => {
    const { playerA, playerB, courtId, matchId: upcomingId } = await createOpponentsWithMatch(server, TEST_MATCH_START);
    const confirmedId = await playTestMatch(server, playerA, playerB, courtId);
    const startedId = await createTestMatch(server, [playerB, playerA], courtId);

    const matches = await listMyMatches(createQueryContext(server.context), playerA.viewer);

    expect(matches.map((match) => [match.id, match.requiredAction])).toEqual([
      [startedId, 'enter_score'],
      [upcomingId, null],
      [confirmedId, null],
    ]);
  });
});

describe('listMatchHistory', () => {
  it('pages through confirmed matches, newest first', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponentsWithMatch(server);
    const matchIds = [];
    for (let index = 0; index < 21; index++) {
      server.clock.advanceTime(HOUR_MS);
      matchIds.unshift(await playTestMatch(server, playerA, playerB, courtId));
    }

    const input = { kind: 'player', id: playerA.id };
    const firstPage = await playerB.call('listMatchHistory', input);
    const secondPage = await playerB.call('listMatchHistory', { ...input, cursor: firstPage.nextCursor });

    expect([...firstPage.matches, ...secondPage.matches].map((match) => match.id)).toEqual(matchIds);
    expect(secondPage).toMatchObject({ matches: { length: 1 }, nextCursor: null });
  });
});

describe('head-to-head', () => {
  it('counts wins on either side of earlier matches', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);
    await playTestMatch(server, playerB, playerA, courtId, { score: { a: 9, b: 21 } });
    await playTestMatch(server, playerB, playerA, courtId);
    const matchId = await createTestMatch(server, [playerA, playerB], courtId);

    expect((await playerA.call('getMatch', { matchId })).headToHead).toEqual({ winCount: 2, lossCount: 1 });
  });
});
