import { HOUR_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, vi } from 'vitest';
import { ExpoPushMock } from '../../../test/expo-push-mock';
import { createTestNotification, registerTestDevice, TEST_TARGET } from '../../../test/factories/notifications';
import { createTestPlayers } from '../../../test/factories/players';
import { it as baseIt } from '../../../test/fixtures';
import { resetTestDatabase } from '../../../test/test-database';
import { startTestServer } from '../../../test/test-server';

// The SDK reads EXPO_BASE_URL once per process, on import. This is therefore the only test file that may import it.
const expo = new ExpoPushMock();

beforeAll(async () => {
  await expo.start();
  vi.stubEnv('EXPO_BASE_URL', expo.url);
});

afterAll(async () => {
  vi.unstubAllEnvs();
  await expo.stop();
});

const it = baseIt.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  server: async ({}, use) => {
    expo.reset();
    const { createExpoPushSender } = await import('../../infrastructure/push/expo-push-sender');
    const pushSender = createExpoPushSender('expo-access-token');
    const server = await startTestServer(await resetTestDatabase(), { pushSender });
    await use(server);
    await server.stop();
  },
});

async function createDevices(server, count) {
  const players = await createTestPlayers(server, count);
  return { players, pushTokens: await Promise.all(players.map((player) => registerTestDevice(player))) };
}

async function notifyPlayers(server, players, overrides = {}) {
  await createTestNotification(server, players, overrides);
  await server.runJobs();
}

/** The worker's backoff uses the clock of the database, which a test cannot advance. */
async function retryFailedJobs(server) {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(server.database);
  await server.runJobs();
}

async function checkReceiptsAfter(server, elapsedMs) {
  server.clock.advanceTime(elapsedMs);
  await server.runScheduledTasks();
}

async function listStoredTokens(server) {
  return (await server.database.selectFrom('pushTokens').select('token').execute()).map(({ token }) => token);
}

const listAcceptedTokens = () => expo.acceptedMessages.map(({ to }) => to).sort();

describe('requests to Expo', () => {
  it('carry the access token, the target, the channel and the expiry', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 1);

    await notifyPlayers(server, players, { expiresAt: new Date('2027-01-10T20:00:00Z') });

    const expectedMessage = {
      to: pushTokens[0],
      title: 'Run cancelled',
      body: 'Riverside Park, Sun 3:00 PM',
      data: TEST_TARGET,
      channelId: 'myRuns',
      badge: 1,
      sound: 'default',
      priority: 'high',
      expiration: 1_799_611_200,
    };
    expect(expo.requests).toEqual([
      { path: '/--/api/v2/push/send', authorization: 'Bearer expo-access-token', body: [expectedMessage] },
    ]);
  });

  it('hold at most 100 messages', async ({ server }) => {
    const { players } = await createDevices(server, 101);

    await notifyPlayers(server, players);

    expect(expo.requests.map(({ body }) => body.length)).toEqual([100, 1]);
  });

  it.for(['a', '🏀', '\u0001'])('fit 2,000 times %j into the size limit', async (character, { server }) => {
    const { players } = await createDevices(server, 1);

    await notifyPlayers(server, players, { title: character.repeat(2000), body: character.repeat(2000) });

    expect(expo.acceptedMessages).toMatchObject([{ body: `${character.repeat(299)}…` }]);
  });

  it.for([429, 500, 503, 'disconnect'])('are retried after %s', async (failure, { server }) => {
    const { players, pushTokens } = await createDevices(server, 1);
    expo.requestFailures.push(failure);

    await notifyPlayers(server, players);
    await retryFailedJobs(server);

    expect(listAcceptedTokens()).toEqual(pushTokens);
  });

  it.for([400, 401])('are not retried after %i', async (status, { server }) => {
    const { players } = await createDevices(server, 1);
    expo.requestFailures.push(status);

    await notifyPlayers(server, players);
    await retryFailedJobs(server);

    expect(expo.requests).toHaveLength(1);
  });

  it('reach every device when one token belongs to another Expo project', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 5);
    expo.foreignTokens.add(pushTokens[2]);

    await notifyPlayers(server, players);

    expect(listAcceptedTokens()).toEqual(pushTokens.sort());
  });
});

describe('a ticket from Expo', () => {
  it('with MessageRateExceeded causes a retry of that message only', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 3);
    expo.ticketErrors.set(pushTokens[1], 'MessageRateExceeded');
    await notifyPlayers(server, players);
    expo.ticketErrors.clear();

    await retryFailedJobs(server);

    expect(listAcceptedTokens()).toEqual(pushTokens.sort());
  });

  it('with DeviceNotRegistered clears that token only', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 2);
    expo.ticketErrors.set(pushTokens[0], 'DeviceNotRegistered');

    await notifyPlayers(server, players);

    expect(await listStoredTokens(server)).toEqual([pushTokens[1]]);
  });

  it('with InvalidCredentials is logged without the token', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 1);
    expo.ticketErrors.set(pushTokens[0], 'InvalidCredentials');

    await notifyPlayers(server, players);

    expect(server.logLines.join()).toContain('InvalidCredentials');
    expect(server.logLines.join()).not.toContain(pushTokens[0]);
  });
});

describe('a receipt from Expo', () => {
  it.for([
    { errorCode: 'DeviceNotRegistered', elapsedMinutes: 14, expectedTokenCount: 2 },
    { errorCode: 'DeviceNotRegistered', elapsedMinutes: 15, expectedTokenCount: 1 },
    { errorCode: 'ProviderError', elapsedMinutes: 15, expectedTokenCount: 2 },
  ])(
    'with $errorCode leaves $expectedTokenCount of 2 tokens after $elapsedMinutes minutes',
    async ({ errorCode, elapsedMinutes, expectedTokenCount }, { server }) => {
      const { players, pushTokens } = await createDevices(server, 2);
      expo.receiptErrors.set(pushTokens[0], errorCode);
      await notifyPlayers(server, players);

      await checkReceiptsAfter(server, elapsedMinutes * MINUTE_MS);

      expect(await listStoredTokens(server)).toHaveLength(expectedTokenCount);
    },
  );

  it.for([
    { elapsedMs: 4 * HOUR_MS - 1, expectedSendCount: 2 },
    { elapsedMs: 4 * HOUR_MS, expectedSendCount: 1 },
  ])(
    'with MessageRateExceeded after $elapsedMs ms results in $expectedSendCount sends',
    async ({ elapsedMs, expectedSendCount }, { server }) => {
      const { players, pushTokens } = await createDevices(server, 1);
      expo.receiptErrors.set(pushTokens[0], 'MessageRateExceeded');
      await notifyPlayers(server, players);

      await checkReceiptsAfter(server, elapsedMs);
      await server.runJobs();

      expect(expo.acceptedMessages).toHaveLength(expectedSendCount);
    },
  );

  it('that was not ready is fetched again', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 1);
    expo.receiptErrors.set(pushTokens[0], 'DeviceNotRegistered');
    expo.areReceiptsReady = false;
    await notifyPlayers(server, players);
    await checkReceiptsAfter(server, 15 * MINUTE_MS);
    expo.areReceiptsReady = true;

    await checkReceiptsAfter(server, 5 * MINUTE_MS);

    expect(await listStoredTokens(server)).toEqual([]);
  });

  it.for([
    { reason: 'it was received', areReceiptsReady: true, elapsedMs: HOUR_MS },
    { reason: '24 hours', areReceiptsReady: false, elapsedMs: 24 * HOUR_MS },
  ])('is not requested again after $reason', async ({ areReceiptsReady, elapsedMs }, { server }) => {
    const { players } = await createDevices(server, 1);
    expo.areReceiptsReady = areReceiptsReady;
    await notifyPlayers(server, players);
    await checkReceiptsAfter(server, 15 * MINUTE_MS);

    await checkReceiptsAfter(server, elapsedMs);

    expect(expo.requests.filter(({ path }) => path.endsWith('getReceipts'))).toHaveLength(1);
  });

  it('about a replaced token leaves the new token', async ({ server }) => {
    const { players, pushTokens } = await createDevices(server, 1);
    expo.receiptErrors.set(pushTokens[0], 'DeviceNotRegistered');
    await notifyPlayers(server, players);
    const newToken = await registerTestDevice(players[0]);

    await checkReceiptsAfter(server, 15 * MINUTE_MS);

    expect(await listStoredTokens(server)).toEqual([newToken]);
  });
});
