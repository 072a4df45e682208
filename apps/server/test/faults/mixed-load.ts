import { HOUR_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { vi } from 'vitest';
import { createTeamChannel } from '../factories/chat';
import { createTestCourt } from '../factories/courts';
import { createTestMatch, TEST_SCORE } from '../factories/matches';
import { registerTestDevice } from '../factories/notifications';
import { createTestPlayer } from '../factories/players';
import { createTestRun } from '../factories/runs';
import type { Cluster } from './cluster';
import { SimulatedDevice } from './simulated-device';

const GROUP_COUNT = 3;
const GROUP_SIZE = 6;
/** Half of a group fits in its run, so joins compete for capacity. */
export const PLAYER_CAP = 3;
// These keep each player below the rate limits.
const WRITE_INTERVAL_MS = 600;
const MATCH_INTERVAL_MS = 1500;

export type MixedLoad = Awaited<ReturnType<typeof startMixedLoad>>;

/** Players who share one run and one chat. */
async function createGroup(cluster: Cluster, courtId: string) {
  const { members, channelId } = await createTeamChannel(cluster.observer, GROUP_SIZE);
  await Promise.all(members.map((member) => registerTestDevice(member)));
  const startsAt = new Date(Date.now() + 2 * HOUR_MS).toISOString();
  const run = await createTestRun(members[0], courtId, { startsAt, playerCap: PLAYER_CAP });
  return members.map((member) => new SimulatedDevice(cluster, member, run.id, channelId));
}

/** Sends messages, joins and leaves runs and confirms scores. `acknowledged` records what the servers accepted. */
export async function startMixedLoad(cluster: Cluster) {
  const { id: courtId } = await createTestCourt(await createTestPlayer(cluster.observer));
  const groups = await Promise.all(Array.from({ length: GROUP_COUNT }, () => createGroup(cluster, courtId)));
  const devices = groups.flat();
  const acknowledged = { messages: [], matchIds: [], joinedPlayerIds: new Set(), playerCounts: [], writeCount: 0 };
  let isRunning = true;

  async function sendMessage(device: SimulatedDevice) {
    acknowledged.messages.push(await device.sendMessage(randomUUID(), 'Running at 7, are you in?'));
  }

  async function toggleAttendance(device: SimulatedDevice) {
    const { joinedPlayerIds, playerCounts } = acknowledged;
    try {
      const name = joinedPlayerIds.has(device.player.id) ? 'leaveRun' : 'joinRun';
      playerCounts.push((await device.call(name, { runId: device.runId })).players.length);
      if (name === 'joinRun') joinedPlayerIds.add(device.player.id);
      else joinedPlayerIds.delete(device.player.id);
    } catch (error) {
      if (error.code !== 'run_full') throw error;
    }
  }

  /** Every match of a group includes its first player, so confirmations compete for that rating. */
  async function confirmMatch(opponents: SimulatedDevice[], courtId: string) {
    const players = opponents.map((device) => device.player);
    const matchId = await createTestMatch(cluster.observer, players, courtId);
    await Promise.all(opponents.map((device) => device.call('confirmScore', { matchId, score: TEST_SCORE })));
    acknowledged.matchIds.push(matchId);
  }

  async function repeatWrite(intervalMs: number, write) {
    await sleep(Math.random() * intervalMs);
    while (isRunning) {
      await write();
      acknowledged.writeCount++;
      await sleep(intervalMs);
    }
  }

  const writers = groups.flatMap(([host, ...guests]) => [
    ...[host, ...guests].map((device) => repeatWrite(WRITE_INTERVAL_MS, () => sendMessage(device))),
    ...guests.map((device) => repeatWrite(WRITE_INTERVAL_MS, () => toggleAttendance(device))),
    ...guests.slice(0, 2).map((device) => repeatWrite(MATCH_INTERVAL_MS, () => confirmMatch([host, device], courtId))),
  ]);

  return {
    devices,
    acknowledged,
    /** Starts no further write, and resolves when every started one has been answered. */
    async finishWrites(timeoutMs: number) {
      isRunning = false;
      await vi.waitUntil(() => Promise.all(writers), timeoutMs);
    },
    stop: () => devices.forEach((device) => device.stop()),
  };
}
