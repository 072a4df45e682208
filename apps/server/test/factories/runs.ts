import { randomUUID } from 'node:crypto';
import { createTestCourt } from './courts';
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
