import { expect, it, onTestFinished } from 'vitest';
import { startTcpProxy } from '../../../test/tcp-proxy';
import { resetTestDatabase } from '../../../test/test-database';
import { SERVER_TIMEOUTS } from './connection-timeouts';
import { createPool } from './database';

async function connectThroughProxy() {
  const proxy = await startTcpProxy(await resetTestDatabase());
  const pool = createPool(proxy.url, console.error, { ...SERVER_TIMEOUTS, query_timeout: 1000 });
  onTestFinished(() => pool.end().then(proxy.stop));
  return { proxy, pool, client: await pool.connect() };
}

it('discards a connection whose query timed out', async () => {
  const { proxy, pool, client } = await connectThroughProxy();
  proxy.stallOpenConnections();

  await expect(client.query('select 1')).rejects.toThrow('Query read timeout');
  client.release();

  expect(pool.totalCount).toBe(0);
});

it('keeps a connection whose query PostgreSQL refused', async () => {
  const { pool, client } = await connectThroughProxy();

  await expect(client.query('select 1 / 0')).rejects.toThrow('division by zero');
  client.release();

  expect(pool.totalCount).toBe(1);
});
