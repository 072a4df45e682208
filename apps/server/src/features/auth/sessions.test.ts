import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { requestTestCode, signInWithCode } from '../../../test/factories/auth';
import { registerTestDevice } from '../../../test/factories/notifications';
import { createTestPlayer, signInTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

async function countRows(server, table: string) {
  return (await server.database.selectFrom(table).selectAll().execute()).length;
}

describe('a session', () => {
  it('is stored without its token', async ({ server }) => {
    const { token } = await createTestPlayer(server);

    const sessions = await server.database.selectFrom('sessions').selectAll().execute();

    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  it.for([
    [30 * DAY_MS - 1, 'accepted'],
    [30 * DAY_MS, 'unauthenticated'],
  ])('after %i idle ms is %s', async ([idleMs, expectedOutcome], { server }) => {
    const player = await createTestPlayer(server);
    server.clock.advanceTime(idleMs);

    const [result] = await Promise.allSettled([player.call('getProfile')]);

    expect(result.reason?.code ?? 'accepted').toBe(expectedOutcome);
  });

  it('is extended by use', async ({ server }) => {
    const player = await createTestPlayer(server);
    server.clock.advanceTime(29 * DAY_MS);
    await player.call('getProfile');
    server.clock.advanceTime(29 * DAY_MS);

    expect(await player.call('getProfile')).toMatchObject({ id: player.id });
  });

  it('without a profile is refused on a player route', async ({ server }) => {
    const client = await signInWithCode(server);

    await expect(client.call('getProfile')).rejects.toMatchObject({ code: 'profile_required' });
  });
});

describe('signOut', () => {
  it('ends the session', async ({ server }) => {
    const player = await createTestPlayer(server);

    await player.call('signOut');

    await expect(player.call('getProfile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('leaves the session of another device', async ({ server }) => {
    const player = await createTestPlayer(server);
    const otherDevice = await signInTestPlayer(server, player.id);

    await player.call('signOut');

    expect(await otherDevice.call('getProfile')).toMatchObject({ id: player.id });
  });

  it("closes the session's socket on another instance", async ({ server, secondServer }) => {
    const player = await createTestPlayer(server);
    const socket = await connectSocket(secondServer, player);

    await player.call('signOut');

    expect(await socket.closed).toBe(4401);
  });

  it("removes the session's push token", async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);

    await player.call('signOut');

    expect(await countRows(server, 'pushTokens')).toBe(0);
  });
});

describe('removeExpiredCredentials', () => {
  it.for([
    [599_999, 1],
    [600_000, 0],
  ])('after %i ms leaves %i code', async ([ageMs, expectedCount], { server }) => {
    await requestTestCode(server);
    server.clock.advanceTime(ageMs);

    await server.runScheduledTasks();

    expect(await countRows(server, 'signInCodes')).toBe(expectedCount);
  });

  it.for([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])('after %i idle ms leaves %i session', async ([idleMs, expectedCount], { server }) => {
    await signInWithCode(server);
    server.clock.advanceTime(idleMs);

    await server.runScheduledTasks();

    expect(await countRows(server, 'sessions')).toBe(expectedCount);
  });

  it('removes more sessions than one batch holds', async ({ server }) => {
    await server.context.pool.query(`
      insert into sessions (token_hash, sign_up_email, created_at, last_used_at)
      select index, 'jay@example.com', '2020-01-01', '2020-01-01' from generate_series(1, 2500) as index
    `);

    await server.runScheduledTasks();

    expect(await countRows(server, 'sessions')).toBe(0);
  });

  it('removes only the rate-limit counters whose window has ended', async ({ server }) => {
    // The rate limiter compares `expire` with the system time, not with the injected clock.
    const counters = [
      { key: 'ended', expire: Date.now() - 1 },
      { key: 'current', expire: Date.now() + DAY_MS },
    ];
    await server.database.insertInto('rateLimits').values(counters).execute();

    await server.runScheduledTasks();

    expect(await server.database.selectFrom('rateLimits').select('key').execute()).toEqual([{ key: 'current' }]);
  });
});
