import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createHostedRun, createJoinedPlayer, createTestRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

async function createRunWithUnderSixteen(server) {
  const { host, runId } = await createHostedRun(server, { isHostPlaying: false });
  const underSixteen = await createJoinedPlayer(server, runId, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
  return { host, runId, underSixteen };
}

describe('getRun', () => {
  it.for([
    ['2027-01-10T19:59:59Z', 'open', false],
    ['2027-01-10T20:00:00Z', 'open', true],
    ['2027-01-10T22:59:59Z', 'open', true],
    ['2027-01-10T23:00:00Z', 'done', false],
  ])('at %s has status %s and isLive %s', async ([time, status, isLive], { server }) => {
    const { host, runId } = await createHostedRun(server);
    server.clock.setTime(time);

    expect(await host.call('getRun', { runId })).toMatchObject({ status, isLive });
  });

  it('tells a viewer outside the skill limit why they cannot join', async ({ server }) => {
    const { runId } = await createHostedRun(server, { skillMin: 3, skillMax: 4 });
    const viewer = await createTestPlayer(server, { skillLevel: 2 });

    expect(await viewer.call('getRun', { runId })).toMatchObject({ joinRefusalReason: 'skill_out_of_range' });
  });

  it('counts an under-16 without naming them to a player outside the run', async ({ server }) => {
    const { runId } = await createRunWithUnderSixteen(server);
    const viewer = await createTestPlayer(server);

    expect(await viewer.call('getRun', { runId })).toMatchObject({ playerCount: 1, players: [] });
  });

  it('names an under-16 to the host', async ({ server }) => {
    const { host, runId, underSixteen } = await createRunWithUnderSixteen(server);

    expect((await host.call('getRun', { runId })).players).toMatchObject([{ id: underSixteen.id }]);
  });

  it('names an under-16 to a joined player', async ({ server }) => {
    const { runId, underSixteen } = await createRunWithUnderSixteen(server);
    const viewer = await createJoinedPlayer(server, runId);

    expect((await viewer.call('getRun', { runId })).players.map(({ id }) => id)).toContain(underSixteen.id);
  });

  it('does not name an under-16 host to a player outside the run', async ({ server }) => {
    const host = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const run = await createTestRun(host, (await createTestCourt(host)).id);
    const viewer = await createTestPlayer(server);

    expect(await viewer.call('getRun', { runId: run.id })).toMatchObject({ host: null, players: [] });
  });
});

describe('listMyRuns', () => {
  it('lists hosted and joined runs, soonest first', async ({ server }) => {
    const { court, runId } = await createHostedRun(server);
    const player = await createJoinedPlayer(server, runId);
    const hostedRun = await createTestRun(player, court.id, { startsAt: '2027-01-10T19:00:00Z', isHostPlaying: false });

    expect((await player.call('listMyRuns')).runs.map(({ id }) => id)).toEqual([hostedRun.id, runId]);
  });

  it("omits another player's run", async ({ server }) => {
    await createHostedRun(server);
    const player = await createTestPlayer(server);

    expect((await player.call('listMyRuns')).runs).toEqual([]);
  });

  it('omits a run that is done', async ({ server }) => {
    const { host } = await createHostedRun(server);
    server.clock.setTime('2027-01-10T23:00:00Z');

    expect((await host.call('listMyRuns')).runs).toEqual([]);
  });

  it('omits a cancelled run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    expect((await host.call('listMyRuns')).runs).toEqual([]);
  });
});
