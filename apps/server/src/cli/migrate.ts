import { Command } from 'commander';
import { getDatabaseUrl } from '../infrastructure/config/database-url';
import { migrateDatabase } from '../infrastructure/database/migrate';

export function createMigrateCommand(): Command {
  return new Command('migrate').description('apply pending database migrations').action(async () => {
    const migrationNames = await migrateDatabase(getDatabaseUrl());
    console.log(migrationNames.length === 0 ? 'The database is up to date.' : `Applied ${migrationNames.join(', ')}`);
  });
}
