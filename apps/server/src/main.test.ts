import { beforeAll, describe, expect, it } from 'vitest';
import { connectToDatabase, lockTable, rejectInserts } from '../test/database-client';
import { sendMessageFrame } from '../test/factories/chat';
import { createTestCourt } from '../test/factories/courts';
import { registerTestDevice } from '../test/factories/notifications';
import { createTestRun } from '../test/factories/runs';
import { fetchPage } from '../test/fetch-page';
import { buildProductionServer, spawnProductionServer, startProductionServer } from '../test/production-server';
import { connectSocket } from '../test/test-socket';

beforeAll(buildProductionServer);

/** Creates a run near the home court of a player who has a push token. */
async function prepareNearbyRun(server) {
  const host = await server.signUpPlayer('host@example.com');
  const court = await createTestCourt(host);
  const neighbor = await server.signUpPlayer('neighbor@example.com', { homeCourtId: court.id });
  const pushToken = await registerTestDevice(neighbor);
  const startsAt = new Date(Date.now() + 7_200_000).toISOString();
  return { host, neighbor, pushToken, createRun: () => createTestRun(host, court.id, { startsAt }) };
}

describe('the built server', () => {
  it('names each missing or invalid setting and exits', async () => {
    const server = await spawnProductionServer({ HASH_SECRET: 'short' });

    expect(await server.exitCode).toBe(1);
    expect(await server.stderr).toContain('DATABASE_URL is required\n  HASH_SECRET must have at least 32 characters');
  });

  it('signs a user in with a code that it sends over TLS', async () => {
    const server = await startProductionServer();

    const player = await server.signUpPlayer('jay@example.com');

    expect(server.smtp.messages).toMatchObject([{ to: 'jay@example.com', isEncrypted: true }]);
    expect(await player.call('getProfile')).toMatchObject({ email: 'jay@example.com' });
  });

  it.for([
    ['does not offer TLS', { smtpOptions: { disabledCommands: ['STARTTLS'], allowInsecureAuth: true } }],
    ['has an untrusted certificate', { env: { NODE_EXTRA_CA_CERTS: '' } }],
    ['never greets', { smtpOptions: { onConnect: () => undefined } }],
  ])('sends no code to an SMTP server that %s', async ([, options]) => {
    const server = await startProductionServer(options);

    const request = server.anonymous.call('requestSignInCode', { email: 'jay@example.com' });

    await expect(request).rejects.toMatchObject({ code: 'mail_unavailable' });
    expect(server.smtp.messages).toEqual([]);
  });

  it('renders a public page from its bundled templates', async () => {
    const server = await startProductionServer();

    expect((await fetchPage(server, '/rules')).heading).toBe('Community rules');
  });

  it('delivers a push to Expo', async () => {
    const server = await startProductionServer();
    const { pushToken, createRun } = await prepareNearbyRun(server);

    const run = await createRun();

    await expect
      .poll(() => server.expo.acceptedMessages)
      .toMatchObject([{ to: pushToken, data: { type: 'run', id: run.id } }]);
  });

  it('reports a failed request to Rollbar with the user id', async () => {
    const server = await startProductionServer();
    const player = await server.signUpPlayer('jay@example.com');
    await rejectInserts(server.databaseUrl, 'courts');

    await expect(createTestCourt(player)).rejects.toMatchObject({ code: 'internal_error' });

    await expect.poll(() => server.rollbar.items).toHaveLength(1);
    expect(server.rollbar.items[0]).toMatchObject({
      accessToken: 'rollbar-token',
      context: 'request failed: /v1/courts',
    });
    expect(server.rollbar.items[0].person).toEqual({ id: player.id });
  });

  it('reports an unhandled rejection to Rollbar and exits', async () => {
    const preload = 'data:text/javascript,process.on("SIGUSR2", () => Promise.reject(new Error("Unhandled")))';
    const server = await startProductionServer({ nodeOptions: ['--import', preload] });

    server.child.kill('SIGUSR2');

    expect(await server.exitCode).toBe(1);
    expect(server.rollbar.items).toMatchObject([{ body: { trace_chain: [{ exception: { message: 'Unhandled' } }] } }]);
  });

  it('writes no personal data to its log or to Rollbar in a flow with failures', async () => {
    const onRcptTo = ({ address }, _session, callback) =>
      callback(address.startsWith('unknown') ? new Error(`No mailbox ${address}`) : undefined);
    const server = await startProductionServer({ smtpOptions: { onRcptTo } });
    const { host, neighbor, pushToken, createRun } = await prepareNearbyRun(server);
    server.expo.ticketErrors.set(pushToken, 'InvalidCredentials');
    await host.call('updateLocation', { lat: 39.98123, lng: -75.16987 });
    await host.call('searchCourts', { query: 'secret spot', lat: 39.98123, lng: -75.16987 });
    const socket = await connectSocket(server, host);
    await createRun();
    const { channelId } = await host.call('openDirectChannel', { playerId: neighbor.id });
    await sendMessageFrame(socket, channelId, 'meet me at the gate');
    await rejectInserts(server.databaseUrl, 'messages');

    socket.sendFrame({ type: 'sendMessage', id: crypto.randomUUID(), channelId, text: 'meet me "at the gate" again' });
    await Promise.allSettled([server.anonymous.call('requestSignInCode', { email: 'unknown@example.com' })]);
    await expect.poll(() => server.rollbar.items.length).toBeGreaterThanOrEqual(2);
    await expect.poll(() => server.expo.requests.length).toBeGreaterThan(0);
    server.child.kill('SIGTERM');
    await server.exitCode;

    const output = [...server.logLines, await server.stderr, JSON.stringify(server.rollbar.items)].join('\n');
    const values = ['@example.com', host.token, pushToken, '1994-03-17', '39.98', '75.16', 'secret spot', 'the gate'];
    expect(values.filter((value) => output.includes(value))).toEqual([]);
    expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b(${host.code}|${neighbor.code})\\b`));
  });
});

describe('on SIGTERM, the built server', () => {
  it('finishes a request in progress and exits with status 0', async () => {
    const server = await startProductionServer();
    const player = await server.signUpPlayer('jay@example.com');
    const lock = await lockTable(server.databaseUrl, 'sessions');
    const request = player.call('getProfile');
    await lock.waitForBlockedQuery();

    server.child.kill('SIGTERM');
    await server.waitForLogEntry('stopping');
    await lock.releaseLock();

    expect(await request).toMatchObject({ id: player.id });
    expect(await server.exitCode).toBe(0);
  });

  it('finishes a job in progress', async () => {
    const server = await startProductionServer();
    const client = await connectToDatabase(server.databaseUrl);
    const lock = await lockTable(server.databaseUrl, 'sign_in_codes');
    const { rows } = await client.query(`select id from graphile_worker.add_job('removeExpiredCredentials')`);
    await lock.waitForBlockedQuery();

    server.child.kill('SIGTERM');
    await server.waitForLogEntry('stopping');
    await lock.releaseLock();
    await server.exitCode;

    expect((await client.query('select id from graphile_worker.jobs where id = $1', [rows[0].id])).rows).toEqual([]);
  });

  it('closes sockets with the code that asks clients to reconnect', async () => {
    const server = await startProductionServer();
    const socket = await connectSocket(server, await server.signUpPlayer('jay@example.com'));

    server.child.kill('SIGTERM');

    expect(await socket.closed).toBe(1012);
  });

  it('exits with status 1 when a request outlasts SHUTDOWN_TIMEOUT_SECONDS', async () => {
    const server = await startProductionServer({ env: { SHUTDOWN_TIMEOUT_SECONDS: '1' } });
    const player = await server.signUpPlayer('jay@example.com');
    const lock = await lockTable(server.databaseUrl, 'sessions');
    const request = Promise.allSettled([player.call('getProfile')]);
    await lock.waitForBlockedQuery();

    server.child.kill('SIGTERM');

    expect(await server.exitCode).toBe(1);
    expect(await request).toMatchObject([{ status: 'rejected' }]);
  });
});
