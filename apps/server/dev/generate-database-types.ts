import { Kysely, PostgresDialect as KyselyDialect } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getDatabaseUrl } from '../src/infrastructure/config/database-url';
import { withDatabase } from '../src/infrastructure/database/database';
import { migrateDatabase } from '../src/infrastructure/database/migrate';
import { runCommand } from '../src/infrastructure/run-command';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './database-administration';

const OUTPUT_PATH = fileURLToPath(new URL('../src/infrastructure/database/schema.ts', import.meta.url));

await runCommand(async () => {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `streetball_types_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    const source = await withDatabase(databaseUrl, (_, pool) =>
      generate({
        db: new Kysely({ dialect: new KyselyDialect({ pool }) }),
        dialect: new PostgresDialect({ dateParser: 'string' }),
        camelCase: true,
        includePattern: 'public.*',
        outFile: null,
        // Matches the type parsers in database.ts.
        typeMapping: { int8: 'number' },
      }),
    );
    await writeFile(OUTPUT_PATH, source);
  } finally {
    await dropDatabase(databaseUrl);
  }
});
