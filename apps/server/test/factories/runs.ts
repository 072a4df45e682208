import { randomUUID } from 'node:crypto';
import { createTestCourt } from './courts';
import { listTestNotifications } from './notifications';
import { createTestPlayer, type TestPlayer } from './players';
import type { TestServer } from '../test-server';

/** Two hours after TEST_START_TIME. */
export const TEST_RUN_START = '2027-01-10T20:00:00.000Z';

export function createTestRun(host: TestPlayer, courtId: string, overrides = {}) {
  return host.call('createRun', {
    id: randomUUID(),
    courtId,
    startsAt: TEST_RUN_START,
    skillMin: 1,
    skillMax: 5,
    playerCap: 10,
    note: '',
    isHostPlaying: true,
    ...overrides,
  });
}

/** Creates a host, a court and a run on it. */
export async function createHostedRun(server: TestServer, overrides = {}) {
  const host = await createTestPlayer(server);
  const court = await createTestCourt(host);
  const run = await createTestRun(host, court.id, overrides);
  return { host, court, run, runId: run.id };
}

/** Creates a player who has joined the run. */
export async function createJoinedPlayer(server: TestServer, runId: string, overrides = {}) {
  const player = await createTestPlayer(server, overrides);
  await player.call('joinRun', { runId });
  return player;
}

export async function createWaitlistedPlayer(server: TestServer, runId: string) {
  const player = await createTestPlayer(server);
  await player.call('joinRunWaitlist', { runId });
  return player;
}

/** A run with a cap of 2, filled by its host and `player`. */
export async function createFullRun(server: TestServer, overrides = {}) {
  const hostedRun = await createHostedRun(server, { playerCap: 2, ...overrides });
  return { ...hostedRun, player: await createJoinedPlayer(server, hostedRun.runId) };
}

/** Changes the given fields of a run and keeps the others. */
export async function updateTestRun(host: TestPlayer, runId: string, changes) {
  const { startsAt, playerCap, note } = await host.call('getRun', { runId });
  return host.call('updateRun', { runId, startsAt, playerCap, note, ...changes });
}

/** Newest first. */
export async function listNotificationTitles(player: TestPlayer) {
  return (await listTestNotifications(player)).map((notification) => notification.title);
}
