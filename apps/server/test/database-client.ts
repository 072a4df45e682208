import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** A connection outside the server's pool. It closes with the current test. */
export async function connectToDatabase(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Makes every query on `tableName` wait until `releaseLock` is called. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = await connectToDatabase(databaseUrl);
  await client.query(`begin; lock table ${pg.escapeIdentifier(tableName)}`);
  const waiterQuery = 'select 1 from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    waitForBlockedQuery: () => expect.poll(async () => (await client.query(waiterQuery)).rowCount).toBeGreaterThan(0),
    releaseLock: () => client.query('commit'),
  };
}

/** Makes each insert into `tableName` fail with an error that quotes the row, as PostgreSQL's own errors do. */
export async function rejectInserts(databaseUrl: string, tableName: string) {
  const client = await connectToDatabase(databaseUrl);
  await client.query(`
    create function reject_insert() returns trigger language plpgsql as $$
      begin raise 'invalid row "%"', new using detail = new::text; end
    $$;
    create trigger reject_insert before insert on ${pg.escapeIdentifier(tableName)}
      for each row execute function reject_insert()
  `);
  onTestFinished(async () => void (await client.query('drop function reject_insert cascade')));
}
