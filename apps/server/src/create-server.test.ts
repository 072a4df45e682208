import { expect } from 'vitest';
import { lockTable } from '../test/database-client';
import { createTestPlayer } from '../test/factories/players';
import { it } from '../test/fixtures';
import { startTestServer } from '../test/test-server';

it('keeps the pool open for a request whose client disconnects during the shutdown', async ({ server }) => {
  const stoppingServer = await startTestServer(server.config.databaseUrl);
  const player = await createTestPlayer(stoppingServer);
  const { waitForBlockedQuery, releaseLock } = await lockTable(server.config.databaseUrl, 'sessions');
  const request = player.call('getProfile');
  await waitForBlockedQuery();

  // The test server's stop closes every client connection first.
  const stopPromise = stoppingServer.stop();
  await expect(request).rejects.toThrow('fetch failed');
  await releaseLock();
  await stopPromise;

  expect(stoppingServer.logLines.join('')).not.toContain('Cannot use a pool');
});
