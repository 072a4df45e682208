import pg from 'pg';
import { createDatabaseIfMissing, getDatabaseName, replaceDatabaseName } from '../dev/database-administration';

/** Returns the URL of this worker process's own database, with every table empty. */
export async function resetTestDatabase() {
  const templateName = getDatabaseName(process.env.TEST_TEMPLATE_URL);
  const databaseUrl = replaceDatabaseName(process.env.TEST_TEMPLATE_URL, `${templateName}_${process.pid}`);
  await createDatabaseIfMissing(databaseUrl, templateName);

  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where (schemaname = 'public' and tablename not like 'kysely%') or tablename = '_private_jobs'
  `);
  await client.query(`truncate ${rows.map((row) => row.name).join(', ')}`);
  await client.end();
  return databaseUrl;
}
