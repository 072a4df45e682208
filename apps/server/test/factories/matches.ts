import { randomUUID } from 'node:crypto';
import { createMatch } from '../../src/features/matches/create-match';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import type { TestServer } from '../test-server';
import { createTestCourt } from './courts';
import { createTestPlayer, type TestPlayer } from './players';

/** Two hours after TEST_START_TIME. */
export const TEST_MATCH_START = new Date('2027-01-10T20:00:00Z');

/** A win for side A that moves equal ratings by 21. */
export const TEST_SCORE = { a: 21, b: 11 };

/** Creates a match without an offer. It starts now unless `scheduledAt` is given. Returns its id. */
export async function insertTestMatch(server: TestServer, format, sides, courtId: string, scheduledAt?: Date) {
  const match = { id: randomUUID(), offerId: null, format, sides, courtId };
  await runTransaction(server.context, (transaction) =>
    createMatch(transaction, { ...match, scheduledAt: scheduledAt ?? transaction.now }),
  );
  return match.id;
}

export function createTestMatch(server: TestServer, players: TestPlayer[], courtId: string, scheduledAt?: Date) {
  const sides = players.map(({ id }) => ({ competitorId: id, playerIds: [id] }));
  return insertTestMatch(server, '1v1', sides, courtId, scheduledAt);
}

/** Creates Ava (side A), Ben (side B) and a court. */
export async function createOpponents(server: TestServer) {
  const playerA = await createTestPlayer(server, { displayName: 'Ava' });
  const playerB = await createTestPlayer(server, { displayName: 'Ben' });
  const court = await createTestCourt(playerA);
  return { playerA, playerB, courtId: court.id };
}

/** Creates two opponents and their 1v1, which starts now unless `scheduledAt` is given. */
export async function createOpponentsWithMatch(server: TestServer, scheduledAt?: Date) {
  const { playerA, playerB, courtId } = await createOpponents(server);
  return {
    playerA,
    playerB,
    courtId,
    matchId: await createTestMatch(server, [playerA, playerB], courtId, scheduledAt),
  };
}

/** Ava submitted 21–11 and Ben 18–21. */
export async function createDisputedMatch(server: TestServer) {
  const setup = await createOpponentsWithMatch(server);
  await setup.playerA.call('confirmScore', { matchId: setup.matchId, score: TEST_SCORE });
  await setup.playerB.call('confirmScore', { matchId: setup.matchId, score: { a: 18, b: 21 } });
  return setup;
}

/** Creates and confirms a 1v1 with `winner` as side A. Returns its id. */
export async function playTestMatch(
  server: TestServer,
  winner: TestPlayer,
  loser: TestPlayer,
  courtId: string,
  { score = TEST_SCORE, scheduledAt = undefined as Date | undefined } = {},
) {
  // The match is created with a current deadline, so that a start in the distant past does not void it.
  const matchId = await createTestMatch(server, [winner, loser], courtId);
  if (scheduledAt)
    await server.database.updateTable('matches').set({ scheduledAt }).where('id', '=', matchId).execute();
  await winner.call('confirmScore', { matchId, score });
  await loser.call('confirmScore', { matchId, score });
  return matchId;
}

/** Returns the present ratings of sides A and B. */
export async function getSideRatings(player: TestPlayer, matchId: string) {
  const { sides } = await player.call('getMatch', { matchId });
  return [sides.a.competitor.rating, sides.b.competitor.rating];
}
