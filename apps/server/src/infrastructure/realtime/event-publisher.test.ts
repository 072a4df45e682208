import { expect, onTestFinished } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { startTcpProxy } from '../../../test/tcp-proxy';
import { connectSocket } from '../../../test/test-socket';
import { createPool } from '../database/database';
import { createLogger } from '../monitoring/logger';
import { createEventPublisher } from './event-publisher';
import { createAccountChange } from './publication';

it('repeats a failed NOTIFY once the database is reachable', async ({ server }) => {
  const player = await createTestPlayer(server);
  const socket = await connectSocket(server, player);
  const proxy = await startTcpProxy(server.config.databaseUrl);
  const pool = createPool(proxy.url);
  onTestFinished(() => pool.end().then(proxy.stop));
  proxy.cutConnections();
  await createEventPublisher(pool, createLogger('fatal')).publish([createAccountChange([player.id], 'account:runs')]);

  proxy.resumeForwarding();

  expect(await socket.waitForFrame({ type: 'changed' })).toEqual({ type: 'changed', topic: 'account:runs' });
});
