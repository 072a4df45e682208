import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { runTransaction } from './transaction';

describe('runTransaction', () => {
  it('completes both of two transactions that deadlock', async ({ server }) => {
    let lockCount = 0;
    const lockInOrder = (firstKey, secondKey) =>
      runTransaction(server.context, async ({ database }) => {
        await sql`select pg_advisory_xact_lock(${firstKey})`.execute(database);
        lockCount++;
        await expect.poll(() => lockCount).toBeGreaterThanOrEqual(2);
        await sql`select pg_advisory_xact_lock(${secondKey})`.execute(database);
        return firstKey;
      });

    expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual([1, 2]);
  });
});
