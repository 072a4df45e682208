import { onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** Starts another instance on the database, clock and mailer of `server`. It stops with the current test. */
export async function startConfiguredServer({ config, clock, mailer }: TestServer, configOverrides: object) {
  const server = await startTestServer(config.databaseUrl, {
    config: { ...config, ...configOverrides },
    clock,
    mailer,
  });
  onTestFinished(() => server.stop());
  return server;
}
