import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { RETENTION_TABLE } from './retention-table';

/** uuid columns that have no foreign key, and never hold the id of a user. */
const NON_USER_COLUMNS = [
  'channels.ref_id',
  'matches.channel_id',
  'matches.offer_id',
  'notifications.target_id',
  'teams.channel_id',
];

const DECIDED_COLUMNS = RETENTION_TABLE.flatMap((entry) => [
  ...entry.erasedColumns,
  ...Object.keys(entry.retainedColumns),
]);

/** Columns with a foreign key to `users`, and uuid columns without any foreign key other than a table's own id. */
async function findPossibleUserColumns(database) {
  const { rows } = await sql<{ name: string }>`
    select relname || '.' || attname as name
    from pg_attribute
    join pg_class on pg_class.oid = attrelid and relkind = 'r' and relnamespace = 'public'::regnamespace
    cross join lateral (
      select count(*) as key_count, bool_or(confrelid = 'users'::regclass) as references_users
      from pg_constraint where contype = 'f' and conrelid = attrelid and attnum = any(conkey)
    ) as foreign_keys
    where atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and (references_users or (key_count = 0 and attname <> 'id'))
  `.execute(database);
  return rows.map((row) => row.name);
}

async function findUndecidedColumns(database) {
  const columns = await findPossibleUserColumns(database);
  return columns.filter((name) => !DECIDED_COLUMNS.includes(name) && !NON_USER_COLUMNS.includes(name)).sort();
}

describe('RETENTION_TABLE', () => {
  it('has a decision for every column that can reference a user', async ({ server }) => {
    expect(await findUndecidedColumns(server.database)).toEqual([]);
  });

  it('lacks a decision for a new column, with or without a foreign key', async ({ server }) => {
    const transaction = await server.database.startTransaction().execute();
    await sql`create table badges (owner_id uuid references users, voter_ids uuid[])`.execute(transaction);

    const undecidedColumns = await findUndecidedColumns(transaction);
    await transaction.rollback().execute();

    expect(undecidedColumns).toEqual(['badges.owner_id', 'badges.voter_ids']);
  });

  it('names only columns that exist', async ({ server }) => {
    const { rows } = await sql<{ name: string }>`
      select table_name || '.' || column_name as name from information_schema.columns where table_schema = 'public'
    `.execute(server.database);

    expect(DECIDED_COLUMNS.filter((name) => !rows.some((row) => row.name === name))).toEqual([]);
  });
});
