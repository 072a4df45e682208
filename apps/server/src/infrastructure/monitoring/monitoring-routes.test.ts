import { describe, expect, onTestFinished } from 'vitest';
import { replaceDatabaseName, getDatabaseName } from '../../../dev/database-administration';
import { startConfiguredServer } from '../../../test/configured-server';
import { connectToDatabase } from '../../../test/database-client';
import { createHostedRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

const METRICS_TOKEN = 'a-metrics-token-of-at-least-32-characters';

function fetchMetrics(server, token = METRICS_TOKEN) {
  return fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
}

/** Ends the connections of the server's database and refuses new ones until the test finishes. */
async function interruptDatabase({ config }) {
  const name = getDatabaseName(config.databaseUrl);
  const admin = await connectToDatabase(replaceDatabaseName(config.databaseUrl, 'postgres'));
  await admin.query(`alter database ${name} allow_connections false`);
  onTestFinished(async () => void (await admin.query(`alter database ${name} allow_connections true`)));
  await admin.query(
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1 and usename = user',
    [name],
  );
}

describe('health routes', () => {
  it.for(['/health', '/ready'])('%s answers 200 without a session', async (path, { server }) => {
    expect((await fetch(server.url + path)).status).toBe(200);
  });

  it.for([
    ['/health', 200],
    ['/ready', 503],
  ])('%s answers %i while the database is unavailable', async ([path, expectedStatus], { server }) => {
    await interruptDatabase(server);

    expect((await fetch(server.url + path)).status).toBe(expectedStatus);
  });
});

describe('/metrics', () => {
  it('does not exist by default', async ({ server }) => {
    expect((await fetchMetrics(server)).status).toBe(404);
  });

  it('refuses another token', async ({ server }) => {
    const meteredServer = await startConfiguredServer(server, { metricsToken: METRICS_TOKEN });

    expect((await fetchMetrics(meteredServer, 'guess')).status).toBe(401);
  });

  it('counts requests by route pattern', async ({ server }) => {
    const meteredServer = await startConfiguredServer(server, { metricsToken: METRICS_TOKEN });
    const { host, runId } = await createHostedRun(meteredServer);
    await host.call('getRun', { runId });

    const metrics = await (await fetchMetrics(meteredServer)).text();

    expect(metrics).toContain(
      'http_request_duration_seconds_count{method="GET",route="/v1/runs/:runId",status="200"} 1',
    );
  });

  it('counts the jobs that are due', async ({ server }) => {
    const meteredServer = await startConfiguredServer(server, { metricsToken: METRICS_TOKEN });
    await server.context.pool.query(`select graphile_worker.add_job('removeExpiredCredentials')`);

    expect(await (await fetchMetrics(meteredServer)).text()).toContain('\njobs_due 1\n');
  });
});
