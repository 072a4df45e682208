import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';

const IDLE_CHECK_INTERVAL_MS = 10;

/** Waits until no connection is in use. A handler can outlive its socket, and an ended pool refuses its next query. */
export async function endPoolWhenIdle(pool: Pool): Promise<void> {
  do await setTimeout(IDLE_CHECK_INTERVAL_MS);
  while (pool.idleCount < pool.totalCount || pool.waitingCount > 0);
  await pool.end();
}
