import { randomUUID } from 'node:crypto';
import { dropDatabase, listDatabasesByPrefix, replaceDatabaseName } from '../dev/database-administration';
import { prepareDatabase } from '../dev/prepare-database';
import { getDatabaseUrl } from '../src/infrastructure/config/database-url';
import { runCommand } from '../src/infrastructure/run-command';

/**
 * Creates the migrated template that test databases are cloned from, and passes its URL to the workers through
 * TEST_TEMPLATE_URL. Returns a function that drops the template and its clones.
 */
export async function createDatabaseTemplate() {
  await runCommand(async () => {
    process.env.TEST_TEMPLATE_URL = replaceDatabaseName(
      getDatabaseUrl(),
      `streetball_test_${randomUUID().slice(0, 8)}`,
    );
    await prepareDatabase(process.env.TEST_TEMPLATE_URL);
  });
  const templateUrl = process.env.TEST_TEMPLATE_URL;
  return async () => {
    for (const name of await listDatabasesByPrefix(templateUrl)) {
      await dropDatabase(replaceDatabaseName(templateUrl, name));
    }
  };
}
