import { test as base, type Browser, type Page } from '@playwright/test';
import type { TestPlayer } from '@streetball/server/test/factories/players';
import { resetTestDatabase } from '@streetball/server/test/test-database';
import { startTestServer, type TestServer } from '@streetball/server/test/test-server';
import { openPhone, updateDevice, type PhoneOptions } from './phone';

export { expect } from '@playwright/test';

interface Fixtures {
  /** The real server on an empty database, with its job worker running and its clock stopped at TEST_START_TIME. */
  server: TestServer;
  openApp: (player: TestPlayer | null, options?: PhoneOptions) => Promise<Page>;
  /** Advances the server's clock and that of every open app, then runs the scheduled tasks. */
  advanceTime: (durationMs: number) => Promise<void>;
}

function listOpenPages(browser: Browser) {
  return browser.contexts().flatMap((context) => context.pages());
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer(await resetTestDatabase());
    await server.startJobWorker();
    await use(server);
    await server.stop();
  },
  openApp: async ({ browser, server }, use, testInfo) => {
    await use((player, options) => openPhone(browser, server, player, options));
    if (testInfo.status !== 'passed') {
      for (const [index, page] of listOpenPages(browser).entries()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
    }
    await Promise.all(browser.contexts().map((context) => context.close()));
  },
  advanceTime: async ({ browser, server }, use) => {
    await use(async (durationMs) => {
      server.clock.advanceTime(durationMs);
      for (const page of listOpenPages(browser)) await updateDevice(page, { now: server.clock.getNow().toISOString() });
      await server.runScheduledTasks();
    });
  },
});
