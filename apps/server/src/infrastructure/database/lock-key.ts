import { sql } from 'kysely';
import type { TransactionContext } from './transaction';

/** Takes an advisory lock until the transaction ends, for an invariant that no existing row carries. */
export async function lockKey({ database }: TransactionContext, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(database);
}
