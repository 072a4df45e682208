import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { dropDatabase, getDatabaseName, replaceDatabaseName } from '../../../dev/database-administration';
import { connectToDatabase } from '../../../test/database-client';
import { TEST_POSITION } from '../../../test/factories/courts';
import { registerTestDevice } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { createTemporaryDirectory } from '../../../test/temporary-files';
import { createTestClient } from '../../../test/test-client';
import { startTestServer } from '../../../test/test-server';
import { migrateDatabase } from './migrate';

const runProgram = promisify(execFile);

/** Returns the URL of a new, empty database. Its connections act as its owner, who is not a superuser. */
async function createOwnedDatabase(adminUrl: string, suffix: string) {
  const name = `${getDatabaseName(adminUrl)}_${suffix}`;
  const admin = await connectToDatabase(adminUrl);
  const { rows } = await admin.query(
    'select rolsuper, quote_ident(rolname) as name from pg_roles where rolname = user',
  );
  const isSuperuser = rows[0].rolsuper;
  if (isSuperuser) await admin.query(`create role ${name}`);
  await admin.query(
    `create database ${name} owner ${isSuperuser ? name : rows[0].name} template template0 encoding 'UTF8'`,
  );

  const url = new URL(replaceDatabaseName(adminUrl, name));
  onTestFinished(async () => {
    await dropDatabase(replaceDatabaseName(adminUrl, name));
    if (isSuperuser) await admin.query(`drop role ${name}`);
  });
  if (isSuperuser) url.searchParams.set('options', `--role=${name}`);
  return url.href;
}

async function startOwnedServer(databaseUrl: string) {
  const server = await startTestServer(databaseUrl);
  onTestFinished(() => server.stop());
  return server;
}

it('serves sessions, data and queued jobs after a dump and restore by non-superuser owners', async ({ server }) => {
  const sourceUrl = await createOwnedDatabase(server.config.databaseUrl, 'source');
  const targetUrl = await createOwnedDatabase(server.config.databaseUrl, 'target');
  await migrateDatabase(sourceUrl);
  const source = await startOwnedServer(sourceUrl);
  const neighbor = await createTestPlayer(source);
  await neighbor.call('updateLocation', TEST_POSITION);
  const pushToken = await registerTestDevice(neighbor);
  const { runId } = await createHostedRun(source);
  const dumpPath = join(await createTemporaryDirectory(), 'streetball.dump');

  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
  await runProgram('pg_restore', ['--no-owner', '--no-acl', '--single-transaction', `--dbname=${targetUrl}`, dumpPath]);

  const target = await startOwnedServer(targetUrl);
  const client = createTestClient(target.url, neighbor.token);
  await target.runJobs();
  const { rows } = await target.context.pool.query('select rolsuper from pg_roles where rolname = user');
  expect(rows).toEqual([{ rolsuper: false }]);
  expect(await client.call('getMapArea', TEST_POSITION)).toMatchObject({ runs: [{ id: runId }] });
  expect(await client.call('joinRun', { runId })).toMatchObject({ playerCount: 2 });
  expect(target.pushSender.messages).toMatchObject([{ to: pushToken }]);
});
