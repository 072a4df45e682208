import { describe, expect, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../../dev/database-administration';
import { runAdminCommand } from '../../../test/admin-command';
import { it } from '../../../test/fixtures';
import { startTestServer } from '../../../test/test-server';
import { createConnectionError } from './connection-error';
import { migrateDatabase } from './migrate';

function getUnusedDatabaseUrl(server) {
  return replaceDatabaseName(server.config.databaseUrl, `${getDatabaseName(server.config.databaseUrl)}_unused`);
}

/** Returns the address of a loopback port that a server has just released. */
async function getClosedAddress(server) {
  const stoppedServer = await startTestServer(server.config.databaseUrl);
  await stoppedServer.stop();
  return new URL(stoppedServer.url).host;
}

describe('an unusable database', () => {
  it('makes a command exit with the address, the cause and the fix, without the password', async ({ server }) => {
    const address = await getClosedAddress(server);

    const result = await runAdminCommand(`postgres://jay:hunter2@${address}/streetball`, 'migrate');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `Cannot use PostgreSQL at ${address}/streetball as role "jay": connect ECONNREFUSED ${address}
Start PostgreSQL, or set DATABASE_URL in .env to the address of a running server.\n`,
    });
  });

  it('makes a command exit with the expected form when DATABASE_URL is not a URL', async () => {
    const { stderr } = await runAdminCommand('localhost/streetball', 'migrate');

    expect(stderr).toBe('DATABASE_URL must be a URL that starts with postgres:// or postgresql://\n');
  });

  it('is reported with createdb as the fix when it does not exist', async ({ server }) => {
    await expect(migrateDatabase(getUnusedDatabaseUrl(server))).rejects.toThrow('Create the database with createdb');
  });

  it('stops the server from starting when migrations are pending', async ({ server }) => {
    const databaseUrl = getUnusedDatabaseUrl(server);
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    await expect(startTestServer(databaseUrl)).rejects.toThrow('Run: npm run admin -- migrate');
  });

  it.for([
    ['28000', 'with a role that exists'],
    ['28P01', 'with a role that exists'],
    ['42501', 'ALTER ROLE <role> CREATEDB'],
  ])('with SQLSTATE %s is reported with the fix "%s"', ([code, fix]) => {
    const cause = Object.assign(new Error('refused'), { code });

    expect(createConnectionError(cause, 'postgres://jay@127.0.0.1/streetball').message).toContain(fix);
  });
});
