import { migrateDatabase } from '../src/infrastructure/database/migrate';
import { createDatabaseIfMissing } from './database-administration';

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
}
