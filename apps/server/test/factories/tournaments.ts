import { getReadyGames } from '@streetball/core/rules/bracket';
import { randomUUID } from 'node:crypto';
import type { TestServer } from '../test-server';
import { createTestCourt } from './courts';
import { createTestPlayer, createTestPlayers, type TestPlayer } from './players';

/** Two hours after TEST_START_TIME. */
export const TEST_TOURNAMENT_START = '2027-01-10T20:00:00.000Z';

export function createTestTournament(organiser: TestPlayer, courtId: string, overrides = {}) {
  return organiser.call('createTournament', {
    id: randomUUID(),
    courtId,
    name: 'Winter Classic',
    format: '1v1',
    size: 16,
    startsAt: TEST_TOURNAMENT_START,
    ...overrides,
  });
}

export function registerTestPlayer(player: TestPlayer, tournamentId: string) {
  return player.call('registerEntrant', { tournamentId, entrantId: player.id });
}

/** Creates an organiser, a court and a tournament. `players` are in registration order, which is their seed order. */
export async function createOpenTournament(server: TestServer, entrantCount = 0, overrides = {}) {
  const organiser = await createTestPlayer(server);
  const court = await createTestCourt(organiser);
  const { id: tournamentId } = await createTestTournament(organiser, court.id, overrides);
  const players = await createTestPlayers(server, entrantCount);
  for (const player of players) await registerTestPlayer(player, tournamentId);
  return { organiser, court, tournamentId, players };
}

export async function createLiveTournament(server: TestServer, entrantCount: number) {
  const { organiser, tournamentId, ...created } = await createOpenTournament(server, entrantCount);
  const tournament = await organiser.call('startTournament', { tournamentId });
  const recordScore = (roundIndex: number, gameIndex: number, score = { a: 21, b: 15 }) =>
    organiser.call('recordGameResult', { tournamentId, roundIndex, gameIndex, result: { kind: 'score', score } });
  return { ...created, organiser, tournamentId, tournament, recordScore };
}

/** Side A wins every remaining game. */
export async function finishTestTournament(organiser: TestPlayer, tournamentId: string) {
  let tournament = await organiser.call('startTournament', { tournamentId });
  while (tournament.status === 'live') {
    const [{ roundIndex, gameIndex }] = getReadyGames(tournament.bracket);
    const result = { kind: 'score', score: { a: 21, b: 15 } } as const;
    tournament = await organiser.call('recordGameResult', { tournamentId, roundIndex, gameIndex, result });
  }
  return tournament;
}
