import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import { createFullRun, createHostedRun, createJoinedPlayer } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

async function createRunWithSkillLevels(server, skillLevels) {
  const { host, runId } = await createHostedRun(server, { isHostPlaying: false });
  const players = await Promise.all(skillLevels.map((skillLevel) => createJoinedPlayer(server, runId, { skillLevel })));
  return { host, runId, players };
}

function getSideIds(run) {
  return run.sides.map((side) => side.players.map(({ id }) => id).sort()).sort();
}

describe('balanceRunSides', () => {
  it('evens the skill levels', async ({ server }) => {
    const { host, runId } = await createRunWithSkillLevels(server, [5, 4, 2, 1]);

    const run = await host.call('balanceRunSides', { runId });

    expect(run.sides.map((side) => side.averageSkillLevel)).toEqual([3, 3]);
  });

  it('pairs the highest rating with the lowest at equal skill levels', async ({ server }) => {
    const { host, runId, players } = await createRunWithSkillLevels(server, [3, 3, 3, 3]);
    const [strongest, weakest] = players;
    await server.database
      .insertInto('ratings')
      .values([
        { format: '1v1', competitorId: strongest.id, rating: 1200 },
        { format: '1v1', competitorId: weakest.id, rating: 800 },
      ])
      .execute();

    const run = await host.call('balanceRunSides', { runId });

    expect(getSideIds(run)).toContainEqual([strongest.id, weakest.id].sort());
  });

  it('gives different sides on a reshuffle', async ({ server }) => {
    const { host, runId } = await createRunWithSkillLevels(server, [5, 4, 2, 1]);
    const firstSplit = await host.call('balanceRunSides', { runId });

    const secondSplit = await host.call('balanceRunSides', { runId });

    expect(getSideIds(secondSplit)).not.toEqual(getSideIds(firstSplit));
  });

  it("shows a joined player the host's sides", async ({ server }) => {
    const { host, runId, players } = await createRunWithSkillLevels(server, [3, 3, 3, 3]);

    const { sides } = await host.call('balanceRunSides', { runId });

    expect((await players[0].call('getRun', { runId })).sides).toEqual(sides);
  });

  it('hides the sides from a player outside the run', async ({ server }) => {
    const { host, runId } = await createFullRun(server);
    const viewer = await createTestPlayer(server);

    await host.call('balanceRunSides', { runId });

    expect((await viewer.call('getRun', { runId })).sides).toEqual([]);
  });

  it('refuses a run with one player', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    await expect(host.call('balanceRunSides', { runId })).rejects.toMatchObject({ code: 'too_few_run_players' });
  });
});
