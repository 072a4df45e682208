import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { defineStatement } from './statement';

describe('defineStatement', () => {
  it('binds each placeholder by its name, beside constant parameters', async ({ server }) => {
    const selectWords = defineStatement(
      (_, { first, second }) =>
        sql`select concat(${second}::text, ${'-'}::text, ${first}::text, ${second}::text) as text`,
    );

    expect(await selectWords(server.database, { first: 'a', second: 'b' })).toEqual([{ text: 'b-ab' }]);
  });

  it('uses the values of each call', async ({ server }) => {
    const selectNumber = defineStatement((_, { value }) => sql`select ${value}::int as value`);

    const results = await Promise.all([1, 2].map((value) => selectNumber(server.database, { value })));

    expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
  });

  it('runs in the transaction that it receives', async ({ server }) => {
    const selectSetting = defineStatement((_, { name }) => sql`select current_setting(${name}) as setting_value`);

    const rows = await server.database.transaction().execute(async (transaction) => {
      await sql`set local application_name = 'marker'`.execute(transaction);
      return selectSetting(transaction, { name: 'application_name' });
    });

    expect(rows).toEqual([{ settingValue: 'marker' }]);
  });
});
