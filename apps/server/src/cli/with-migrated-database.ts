import { getDatabaseUrl } from '../infrastructure/config/database-url';
import { withDatabase, type Database } from '../infrastructure/database/database';
import { assertDatabaseMigrated } from '../infrastructure/database/migrate';

/** Runs `operation` on the database at DATABASE_URL, or throws an OperatorError if it is unreachable or outdated. */
export function withMigratedDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
  const databaseUrl = getDatabaseUrl();
  return withDatabase(databaseUrl, async (database) => {
    await assertDatabaseMigrated(database, databaseUrl);
    return operation(database);
  });
}
