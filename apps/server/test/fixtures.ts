import { test } from 'vitest';
import { resetTestDatabase } from './test-database';
import { startTestServer, type TestServer } from './test-server';

/** `server` has an empty database. `secondServer` is another instance on the same database and clock. */
export const it = test.extend<{ server: TestServer; secondServer: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer(await resetTestDatabase());
    await use(server);
    await server.stop();
  },
  secondServer: async ({ server }, use) => {
    const { clock, mailer, pushSender } = server;
    const secondServer = await startTestServer(server.config.databaseUrl, { clock, mailer, pushSender });
    await use(secondServer);
    await secondServer.stop();
  },
});
