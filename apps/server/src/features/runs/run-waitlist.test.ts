import { describe, expect } from 'vitest';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import {
  createFullRun,
  createHostedRun,
  createWaitlistedPlayer,
  listNotificationTitles,
  updateTestRun,
} from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

describe('joinRunWaitlist', () => {
  it('gives positions in order of arrival', async ({ server }) => {
    const { runId } = await createFullRun(server);
    await createWaitlistedPlayer(server, runId);
    const player = await createTestPlayer(server);

    expect(await player.call('joinRunWaitlist', { runId })).toMatchObject({
      waitlistPosition: 2,
      waitlistLength: 2,
      isJoined: false,
      joinRefusalReason: 'run_full',
    });
  });

  it('keeps the position on a retry', async ({ server }) => {
    const { runId } = await createFullRun(server);
    const first = await createWaitlistedPlayer(server, runId);
    await createWaitlistedPlayer(server, runId);

    expect(await first.call('joinRunWaitlist', { runId })).toMatchObject({ waitlistPosition: 1, waitlistLength: 2 });
  });

  it('joins the run when it has capacity', async ({ server }) => {
    const { runId } = await createHostedRun(server);
    const player = await createTestPlayer(server);

    expect(await player.call('joinRunWaitlist', { runId })).toMatchObject({ isJoined: true, waitlistPosition: null });
  });

  it('applies the skill limit', async ({ server }) => {
    const { runId } = await createFullRun(server, { skillMin: 3 });
    const player = await createTestPlayer(server, { skillLevel: 2 });

    await expect(player.call('joinRunWaitlist', { runId })).rejects.toMatchObject({ code: 'skill_out_of_range' });
  });

  it('refuses the 51st entry', async ({ server }) => {
    const { runId } = await createFullRun(server);
    const [player, ...waitlisted] = await createTestPlayers(server, 51);
    await Promise.all(waitlisted.map((other) => other.call('joinRunWaitlist', { runId })));

    await expect(player.call('joinRunWaitlist', { runId })).rejects.toMatchObject({ code: 'waitlist_full' });
  });

  it("adds the run to the player's own list", async ({ server }) => {
    const { runId } = await createFullRun(server);

    const player = await createWaitlistedPlayer(server, runId);

    expect((await player.call('listMyRuns')).runs).toMatchObject([{ id: runId, waitlistPosition: 1 }]);
  });
});

describe('leaveRunWaitlist', () => {
  it('advances the later entries', async ({ server }) => {
    const { runId } = await createFullRun(server);
    const first = await createWaitlistedPlayer(server, runId);
    const second = await createWaitlistedPlayer(server, runId);

    await first.call('leaveRunWaitlist', { runId });

    expect(await second.call('getRun', { runId })).toMatchObject({ waitlistPosition: 1, waitlistLength: 1 });
  });
});

describe('waitlist promotion', () => {
  it('joins the first waitlisted player after a leave', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    const first = await createWaitlistedPlayer(server, runId);
    await createWaitlistedPlayer(server, runId);

    await player.call('leaveRun', { runId });

    expect(await first.call('getRun', { runId })).toMatchObject({
      isJoined: true,
      waitlistPosition: null,
      waitlistLength: 1,
      status: 'full',
    });
  });

  it('notifies the promoted player', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    const waitlisted = await createWaitlistedPlayer(server, runId);

    await player.call('leaveRun', { runId });

    expect(await listNotificationTitles(waitlisted)).toEqual(['A spot opened up. You’re in']);
  });

  it('follows a removal', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    const waitlisted = await createWaitlistedPlayer(server, runId);

    await host.call('removeRunPlayer', { runId, playerId: player.id });

    expect(await waitlisted.call('getRun', { runId })).toMatchObject({ isJoined: true });
  });

  it('fills exactly the capacity that a higher cap adds', async ({ server }) => {
    const { host, runId } = await createFullRun(server);
    await Promise.all([1, 2, 3].map(() => createWaitlistedPlayer(server, runId)));

    expect(await updateTestRun(host, runId, { playerCap: 4 })).toMatchObject({ playerCount: 4, waitlistLength: 1 });
  });

  it('skips a suspended player', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    const suspended = await createWaitlistedPlayer(server, runId);
    const second = await createWaitlistedPlayer(server, runId);
    await server.database
      .updateTable('users')
      .set({ suspendedAt: server.clock.getNow() })
      .where('id', '=', suspended.id)
      .execute();

    await player.call('leaveRun', { runId });

    expect(await second.call('getRun', { runId })).toMatchObject({ isJoined: true });
  });

  it('never exceeds the cap when it races joins', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    const waitlisted = await createWaitlistedPlayer(server, runId);
    const joiners = await createTestPlayers(server, 10);
    const joinRun = (joiner) => joiner.call('joinRun', { runId });

    await Promise.allSettled([
      ...joiners.slice(0, 5).map(joinRun),
      player.call('leaveRun', { runId }),
      ...joiners.slice(5).map(joinRun),
    ]);

    const run = await host.call('getRun', { runId });
    expect(run.players.map(({ id }) => id).sort()).toEqual([host.id, waitlisted.id].sort());
  });
});
