import { expect } from 'vitest';
import { connectToDatabase } from '../../../../test/database-client';
import { it } from '../../../../test/fixtures';
import { accountsAndCourtsSql } from './0001-accounts-and-courts';
import { courtSearchTermsSql } from './0013-court-search-terms';

it('indexes the terms of the courts that already exist', async ({ server }) => {
  const client = await connectToDatabase(server.config.databaseUrl);
  // The transaction is never committed, so the schema ends with the connection.
  await client.query(`begin; create schema released; set local search_path = released; ${accountsAndCourtsSql}`);
  await client.query(`
    insert into courts (id, name, search_terms, lat, lng, time_zone, created_at)
    select gen_random_uuid(), name, search_terms::tsvector, 0, 0, 'UTC', now()
    from (values ('Rucker Park', 'rucker park'), ('Парк', 'парк'), (null, '')) as court (name, search_terms)
  `);

  await client.query(courtSearchTermsSql);

  const { rows } = await client.query(
    'select name, term from courts left join court_search_terms on court_id = id order by term',
  );
  expect(rows).toEqual([
    { name: 'Rucker Park', term: 'park' },
    { name: 'Rucker Park', term: 'rucker' },
    { name: 'Парк', term: 'парк' },
    { name: null, term: null },
  ]);
});
