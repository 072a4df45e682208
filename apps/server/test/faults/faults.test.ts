import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildProductionServer } from '../production-server';
import { createTestClient } from '../test-client';
import { startCluster, type Cluster } from './cluster';
import { ageJobLocks, injectFaults } from './fault-sequence';
import { PLAYER_CAP, startMixedLoad, type MixedLoad } from './mixed-load';

const CONVERGENCE_TIMEOUT_MS = 60_000;

let cluster: Cluster;
let load: MixedLoad;
let faults;
let convergenceDeadlineMs: number;

const sortValues = (values) => [...values].sort();

async function listStaleDevices() {
  const staleDevices = [];
  for (const { player, runId, channelId, run, messagesBySequenceNumber } of load.devices) {
    const expectedRun = await player.call('getRun', { runId });
    const expectedMessageCount = load.acknowledged.messages.filter((message) => message.channelId === channelId).length;
    if (JSON.stringify(run) !== JSON.stringify(expectedRun)) staleDevices.push(`run of ${player.id}`);
    if (messagesBySequenceNumber.size !== expectedMessageCount) staleDevices.push(`chat of ${player.id}`);
  }
  return staleDevices;
}

beforeAll(async () => {
  await buildProductionServer();
  cluster = await startCluster();
  const instances = await Promise.all([cluster.addInstance(), cluster.addInstance()]);
  load = await startMixedLoad(cluster);
  faults = await injectFaults(cluster, load, instances);
  convergenceDeadlineMs = performance.now() + CONVERGENCE_TIMEOUT_MS;
  await load.finishWrites(CONVERGENCE_TIMEOUT_MS);
});

afterAll(async () => {
  load?.stop();
  faults?.nonReadingSocket.terminate();
  await cluster?.stop();
});

describe('after a killed instance, cut and stalled database connections, and stalled SMTP and push', () => {
  it('converges every device within 60 s', async () => {
    const timeout = convergenceDeadlineMs - performance.now();

    await expect.poll(listStaleDevices, { timeout, interval: 1000 }).toEqual([]);
  });

  it('keeps the other instances running', () => {
    expect(faults.runningInstances.map((instance) => instance.isRunning())).toEqual([true, true]);
  });

  it('stores each acknowledged message once, at its acknowledged sequence number', async () => {
    const rows = await cluster.queryRows(`select id, sequence_number from messages where kind = 'text'`);

    expect(sortValues(rows.map((row) => `${row.id} ${row.sequence_number}`))).toEqual(
      sortValues(load.acknowledged.messages.map((message) => `${message.id} ${message.sequenceNumber}`)),
    );
  });

  it('stores the last acknowledged join or leave of each player', async () => {
    const rows = await cluster.queryRows(
      'select user_id from run_players join runs on runs.id = run_id where user_id <> host_id',
    );

    expect(sortValues(rows.map((row) => row.user_id))).toEqual(sortValues(load.acknowledged.joinedPlayerIds));
  });

  it('fills runs to their cap and never beyond', () => {
    expect(Math.max(...load.acknowledged.playerCounts)).toBe(PLAYER_CAP);
  });

  it('keeps the player count of each run equal to its players', async () => {
    const rows = await cluster.queryRows(
      'select id from runs where player_count <> (select count(*) from run_players where run_id = runs.id)',
    );

    expect(rows).toEqual([]);
  });

  it('applies one win and one loss for each acknowledged match', async () => {
    const rows = await cluster.queryRows('select match_id, kind from rating_changes');

    expect(sortValues(rows.map((row) => `${row.match_id} ${row.kind}`))).toEqual(
      sortValues(load.acknowledged.matchIds.flatMap((matchId) => [`${matchId} win`, `${matchId} loss`])),
    );
  });

  it('keeps every rating at 1000 plus its changes', async () => {
    const rows = await cluster.queryRows(`
      select rating - sum(delta) as initial_rating from ratings left join rating_changes using (format, competitor_id)
      group by format, competitor_id
    `);

    expect(new Set(rows.map((row) => row.initial_rating))).toEqual(new Set([1000]));
  });

  it('refuses a sign-in code while SMTP is stalled', () => {
    expect(faults.signInRefusal).toMatchObject({ code: 'mail_unavailable' });
  });

  it('sends a sign-in code once SMTP answers again', async () => {
    await createTestClient(cluster.pickUrl(), null).call('requestSignInCode', { email: 'mika@example.com' });

    expect(cluster.mocks.smtp.messages).toMatchObject([{ to: 'mika@example.com' }]);
  });

  it('sends every queued push, including those that the killed instance had started', async () => {
    await ageJobLocks(cluster);

    const findUnsentPushes = () => cluster.queryRows('select id from push_deliveries where sent_at is null');
    await expect.poll(findUnsentPushes, { timeout: 60_000 }).toEqual([]);
  });

  it('disconnects the client that never reads', async () => {
    const socket = faults.nonReadingSocket.on('error', () => undefined);

    // A client that does not read learns of the disconnection from a failed write.
    const sendPing = () => new Promise((resolve) => socket.ping('', true, resolve));
    await expect.poll(sendPing, { timeout: 60_000 }).toBeInstanceOf(Error);
  });
});
