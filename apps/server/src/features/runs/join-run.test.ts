import { describe, expect } from 'vitest';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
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
});
