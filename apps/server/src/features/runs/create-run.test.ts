import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createTestPlayer } from '../../../test/factories/players';
import { createHostedRun, createTestRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

describe('createRun', () => {
  it.for([
    [true, 1],
    [false, 0],
  ])('with isHostPlaying %s starts with %i players', async ([isHostPlaying, playerCount], { server }) => {
    const { run } = await createHostedRun(server, { isHostPlaying });

    expect(run).toMatchObject({ status: 'open', isHost: true, isJoined: isHostPlaying, playerCount });
  });

  it('joins a host whose skill level is outside the limit', async ({ server }) => {
    const { run } = await createHostedRun(server, { skillMin: 5 });

    expect(run.isJoined).toBe(true);
  });

  it.for(['2027-01-10T18:15:00.000Z', '2027-01-24T18:00:00.000Z'])(
    'accepts the start %s',
    async (startsAt, { server }) => {
      const { run } = await createHostedRun(server, { startsAt });

      expect(run.startsAt).toBe(startsAt);
    },
  );

  it.for([
    [{ startsAt: '2027-01-10T18:14:59Z' }, 'start_too_soon'],
    [{ startsAt: '2027-01-24T18:00:01Z' }, 'start_too_late'],
    [{ startsAt: '9999-12-31T23:59:59-12:00' }, 'start_too_late'],
    [{ startsAt: '2027-02-30T18:00:00Z' }, 'invalid_input'],
    [{ playerCap: 1 }, 'invalid_input'],
    [{ playerCap: 31 }, 'invalid_input'],
    [{ skillMin: 4, skillMax: 3 }, 'invalid_input'],
    [{ skillMax: 6 }, 'invalid_input'],
    [{ note: 'x'.repeat(281) }, 'invalid_input'],
    [{ courtId: '5d0c7a52-6f0e-4a4e-9d55-3d1f3f6b8a01' }, 'not_found'],
  ])('refuses %j as %s', async ([overrides, code], { server }) => {
    await expect(createHostedRun(server, overrides)).rejects.toMatchObject({ code });
  });

  it('masks a slur in the note', async ({ server }) => {
    const { run } = await createHostedRun(server, { note: 'No retards' });

    expect(run.note).toBe('No *******');
  });

  it('makes one run from concurrent retries', async ({ server }) => {
    const host = await createTestPlayer(server);
    const court = await createTestCourt(host);
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => createTestRun(host, court.id, { id })));

    expect((await host.call('listMyRuns')).runs).toMatchObject([{ id, playerCount: 1 }]);
  });

  it('accepts a retry that arrives less than 15 minutes before the start', async ({ server }) => {
    const { host, court, runId } = await createHostedRun(server);
    server.clock.setTime('2027-01-10T19:50:00Z');

    expect(await createTestRun(host, court.id, { id: runId })).toMatchObject({ id: runId });
  });

  it("refuses the id of another player's run", async ({ server }) => {
    const { court, runId } = await createHostedRun(server);
    const player = await createTestPlayer(server);

    await expect(createTestRun(player, court.id, { id: runId })).rejects.toMatchObject({ code: 'id_conflict' });
  });
});
