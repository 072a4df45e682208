import { getCourtPresence } from '../../src/features/check-ins/court-presence';
import { createQueryContext } from '../../src/infrastructure/context';
import type { TestServer } from '../test-server';
import { createTestCourt } from './courts';
import { createTestPlayer, createTestPlayers, type TestPlayer } from './players';

export async function createCourtWithViewer(server: TestServer) {
  const viewer = await createTestPlayer(server);
  return { viewer, court: await createTestCourt(viewer) };
}

/** Checks in from the court's own position. */
export function checkInTestPlayer(player: TestPlayer, { id, lat, lng }) {
  return player.call('checkIn', { courtId: id, lat, lng });
}

export async function createCheckedInPlayers(server: TestServer, court, count: number, overrides = {}) {
  const players = await createTestPlayers(server, count, overrides);
  await Promise.all(players.map((player) => checkInTestPlayer(player, court)));
  return players;
}

export function readCourtPresence(server: TestServer, player: TestPlayer, court) {
  return getCourtPresence(createQueryContext(server.context), player.viewer, court.id);
}
