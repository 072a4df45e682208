import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../run-command';
import { createConnectionError } from './connection-error';
import { withDatabase, type Database } from './database';
import { MIGRATION_SQL } from './migrations/migrations';

function createMigrator(database: Database): Migrator {
  const migrations = Object.entries(MIGRATION_SQL).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await sql.raw(statements).execute(transaction)) },
  ]);
  return new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) },
  });
}

async function assertDatabaseReachable(database: Database, databaseUrl: string): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    throw createConnectionError(error, databaseUrl);
  }
}

/** Applies the pending migrations of the job queue and of the application, and returns the names of the latter. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return withDatabase(databaseUrl, async (database, pool) => {
    await assertDatabaseReachable(database, databaseUrl);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error, results = [] } = await createMigrator(database).migrateToLatest();
    if (error) throw new Error('Migration failed and was rolled back', { cause: error });
    return results.map((result) => result.migrationName);
  });
}

export async function assertDatabaseMigrated(database: Database, databaseUrl: string): Promise<void> {
  await assertDatabaseReachable(database, databaseUrl);
  const migrations = await createMigrator(database).getMigrations();
  const pendingNames = migrations.filter((migration) => !migration.executedAt).map((migration) => migration.name);
  if (pendingNames.length > 0) {
    throw new OperatorError(`Pending migrations: ${pendingNames.join(', ')}\nRun: npm run admin -- migrate`);
  }
}
