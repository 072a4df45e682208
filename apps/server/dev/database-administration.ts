import pg from 'pg';
import { createConnectionError } from '../src/infrastructure/database/connection-error';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl: string, text: string, values: string[] = []): Promise<string[]> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    const { rows } = await client.query<{ datname: string }>(text, values);
    return rows.map((row) => row.datname);
  } catch (error) {
    throw createConnectionError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

/** Lists the databases whose name starts with the database name of `databaseUrl`. */
export function listDatabasesByPrefix(databaseUrl: string): Promise<string[]> {
  const query = 'select datname from pg_database where starts_with(datname, $1)';
  return queryMaintenanceDatabase(databaseUrl, query, [getDatabaseName(databaseUrl)]);
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if ((await listDatabasesByPrefix(databaseUrl)).includes(name)) return;
  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database if exists ${name} with (force)`);
}
