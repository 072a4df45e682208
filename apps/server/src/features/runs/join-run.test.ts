import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { createFullRun, createHostedRun, createJoinedPlayer } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('joinRun', () => {
  it('makes the run full at its cap', async ({ server }) => {
    const { runId } = await createHostedRun(server, { playerCap: 2 });
    const player = await createTestPlayer(server);

    const run = await player.call('joinRun', { runId });

    expect(run).toMatchObject({ status: 'full', playerCount: 2, isJoined: true });
  });

  it.for([2, 5])('refuses skill level %i in a run for levels 3 to 4', async (skillLevel, { server }) => {
    const { runId } = await createHostedRun(server, { skillMin: 3, skillMax: 4 });
    const player = await createTestPlayer(server, { skillLevel });

    await expect(player.call('joinRun', { runId })).rejects.toMatchObject({ code: 'skill_out_of_range' });
  });

  it('admits one of 20 concurrent joins when the remaining capacity is 1', async ({ server }) => {
    const { runId } = await createHostedRun(server, { playerCap: 2 });
    const players = await createTestPlayers(server, 20);

    const results = await Promise.allSettled(players.map((player) => player.call('joinRun', { runId })));

    expect(results.map((result) => result.reason?.code ?? 'joined').sort()).toEqual([
      'joined',
      ...Array(19).fill('run_full'),
    ]);
  });

  it('reaches a subscriber on a second server instance', async ({ server, secondServer }) => {
    const { host, runId } = await createHostedRun(server);
    const socket = await connectSocket(secondServer, host, [`run:${runId}`]);
    const player = await createTestPlayer(server);

    await player.call('joinRun', { runId });

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: `run:${runId}` });
  });

  it.for([3, 4])('admits skill level %i to a run for levels 3 to 4', async (skillLevel, { server }) => {
    const { runId } = await createHostedRun(server, { skillMin: 3, skillMax: 4 });
    const player = await createTestPlayer(server, { skillLevel });

    expect(await player.call('joinRun', { runId })).toMatchObject({ isJoined: true });
  });

  it('fills a cap of 2 with two players when the host does not play', async ({ server }) => {
    const { runId } = await createHostedRun(server, { playerCap: 2, isHostPlaying: false });
    await createJoinedPlayer(server, runId);
    const player = await createTestPlayer(server);

    expect(await player.call('joinRun', { runId })).toMatchObject({ status: 'full', playerCount: 2 });
  });

  it('counts a repeated join once', async ({ server }) => {
    const { runId, player } = await createFullRun(server);

    expect(await player.call('joinRun', { runId })).toMatchObject({ playerCount: 2, isJoined: true });
  });

  it('exempts the host from the skill limit', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { skillMin: 5, isHostPlaying: false });

    expect(await host.call('joinRun', { runId })).toMatchObject({ isJoined: true });
  });

  it('keeps a player whose skill level leaves the limit after joining', async ({ server }) => {
    const { runId } = await createHostedRun(server, { skillMin: 3 });
    const player = await createJoinedPlayer(server, runId);

    await player.call('updateProfile', { skillLevel: 1 });

    expect(await player.call('getRun', { runId })).toMatchObject({ isJoined: true, joinRefusalReason: null });
  });

  it('admits a player to a live run', async ({ server }) => {
    const { runId } = await createHostedRun(server);
    const player = await createTestPlayer(server);
    server.clock.setTime('2027-01-10T22:59:59Z');

    expect(await player.call('joinRun', { runId })).toMatchObject({ isJoined: true, isLive: true });
  });

  it('refuses a run that is done', async ({ server }) => {
    const { runId } = await createHostedRun(server);
    const player = await createTestPlayer(server);
    server.clock.setTime('2027-01-10T23:00:00Z');

    await expect(player.call('joinRun', { runId })).rejects.toMatchObject({ code: 'run_done' });
  });

  it('refuses a cancelled run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const player = await createTestPlayer(server);
    await host.call('cancelRun', { runId });

    await expect(player.call('joinRun', { runId })).rejects.toMatchObject({ code: 'run_cancelled' });
  });

  it('refuses an unknown run', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('joinRun', { runId: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('leaveRun', () => {
  it('reopens a full run', async ({ server }) => {
    const { runId, player } = await createFullRun(server);

    expect(await player.call('leaveRun', { runId })).toMatchObject({ status: 'open', playerCount: 1, isJoined: false });
  });

  it('counts a repeated leave once', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    await player.call('leaveRun', { runId });

    expect(await player.call('leaveRun', { runId })).toMatchObject({ playerCount: 1 });
  });

  it('allows the player to rejoin', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    await player.call('leaveRun', { runId });

    expect(await player.call('joinRun', { runId })).toMatchObject({ isJoined: true });
  });
});
