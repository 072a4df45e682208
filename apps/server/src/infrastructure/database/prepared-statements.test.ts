import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';

describe('createPreparingPool', () => {
  it('prepares a repeated statement once', async ({ server }) => {
    const { rows } = await server.database.connection().execute(async (connection) => {
      for (const value of [1, 2]) await sql`select ${value}::int as marker`.execute(connection);
      return sql`select from pg_prepared_statements where statement like 'select % as marker'`.execute(connection);
    });

    expect(rows).toHaveLength(1);
  });

  it('replaces a connection whose plan a schema change has invalidated', async ({ server }) => {
    const selectRows = () => sql`select * from widening where id = ${1}`.execute(server.database);
    await sql`create table widening (id int)`.execute(server.database);
    await selectRows();
    await sql`alter table widening add column name text`.execute(server.database);
    await selectRows().catch(() => undefined);

    const result = await selectRows().finally(() => sql`drop table widening`.execute(server.database));

    expect(result.rows).toEqual([]);
  });
});
