import { REALTIME_PATH } from '@streetball/core/contract/realtime';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { createTestClient } from '../test-client';
import type { Cluster } from './cluster';
import type { MixedLoad } from './mixed-load';

const STEP_TIMEOUT_MS = 30_000;
const DATABASE_OUTAGE_MS = 3000;
const WRITES_BETWEEN_FAULTS = 100;

function waitForWrites({ acknowledged }: MixedLoad) {
  const expectedCount = acknowledged.writeCount + WRITES_BETWEEN_FAULTS;
  return vi.waitUntil(() => acknowledged.writeCount >= expectedCount, STEP_TIMEOUT_MS);
}

/** A member of a busy chat whose socket is never read. */
async function connectNonReadingSocket(url: string, token: string) {
  const socket = new WebSocket(url.replace('http', 'ws') + REALTIME_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await once(socket, 'message');
  socket.pause();
  return socket;
}

/** The production server has no adjustable clock, so the locks are aged in the database. */
export function ageJobLocks(cluster: Cluster) {
  return cluster.queryRows(`update graphile_worker._private_jobs set locked_at = locked_at - interval '5 minutes'`);
}

/** Applies each fault under load. When it resolves, new connections work again and the last writes are in flight. */
export async function injectFaults(cluster: Cluster, load: MixedLoad, [killedInstance, survivingInstance]) {
  const { smtpProxy, pushProxy } = cluster;
  const nonReadingSocket = await connectNonReadingSocket(survivingInstance.url, load.devices[0].player.token);
  await waitForWrites(load);

  smtpProxy.stallAllConnections();
  pushProxy.stallAllConnections();
  const signInRefusal = createTestClient(survivingInstance.url, null)
    .call('requestSignInCode', { email: 'jay@example.com' })
    .catch((error) => error);
  const lockHolderQuery = `select distinct locked_by from graphile_worker.jobs
    where task_identifier = 'sendPushes' and locked_at < now() - interval '1 second'`;
  // Both instances then hold a stalled push job.
  await vi.waitUntil(async () => (await cluster.queryRows(lockHolderQuery)).length === 2, STEP_TIMEOUT_MS);

  await killedInstance.killProcess();
  const replacementInstance = await cluster.addInstance();
  const runningInstances = [survivingInstance, replacementInstance];
  await Promise.all([waitForWrites(load), signInRefusal]);

  // The stalled pushes fail while the database is unreachable, so their results cannot be stored.
  for (const { databaseProxy } of runningInstances) databaseProxy.cutConnections();
  pushProxy.cutConnections();
  pushProxy.stallAllConnections();
  await sleep(DATABASE_OUTAGE_MS);
  for (const { databaseProxy } of runningInstances) databaseProxy.resumeForwarding();
  await waitForWrites(load);

  // The last writes fall into this fault, so no later event hides one that the devices of this instance miss.
  survivingInstance.databaseProxy.stallOpenConnections();
  await sleep(DATABASE_OUTAGE_MS);
  smtpProxy.resumeForwarding();
  pushProxy.resumeForwarding();

  return { runningInstances, nonReadingSocket, signInRefusal: await signInRefusal };
}
