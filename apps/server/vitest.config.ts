import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    exclude: [...defaultExclude, 'test/faults/**'],
    globalSetup: './test/global-setup.ts',
    // The Expo SDK then fails on an invalid URL instead of reaching the real service.
    env: { EXPO_BASE_URL: 'unset' },
    // Tests share no module state, so each worker imports the server once and keeps one database.
    isolate: false,
    // Bounds the number of connections below PostgreSQL's default limit of 100.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
