import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  createFullRun,
  createHostedRun,
  createJoinedPlayer,
  createWaitlistedPlayer,
  listNotificationTitles,
  TEST_RUN_START,
  updateTestRun,
} from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

describe('host actions', () => {
  it.for(['updateRun', 'cancelRun', 'cancelRunSeries', 'removeRunPlayer', 'postRunAnnouncement', 'balanceRunSides'])(
    '%s refuses a joined player who is not the host',
    async (routeName, { server }) => {
      const { host, runId, player } = await createFullRun(server, { isWeekly: true });
      const inputs = {
        updateRun: { startsAt: TEST_RUN_START, playerCap: 4, note: '' },
        removeRunPlayer: { playerId: host.id },
        postRunAnnouncement: { id: randomUUID(), text: 'Hello' },
      };

      await expect(player.call(routeName, { runId, ...inputs[routeName] })).rejects.toMatchObject({
        code: 'forbidden',
      });
    },
  );
});

describe('updateRun', () => {
  it('changes the time, cap and note', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const changes = { startsAt: '2027-01-11T00:00:00.000Z', playerCap: 6, note: 'Bring water' };

    expect(await updateTestRun(host, runId, changes)).toMatchObject(changes);
  });

  it('masks a slur in the note', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    expect(await updateTestRun(host, runId, { note: 'No retards' })).toMatchObject({ note: 'No *******' });
  });

  it('changes the note of a live run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    server.clock.setTime('2027-01-10T20:30:00Z');

    expect(await updateTestRun(host, runId, { note: 'Far court' })).toMatchObject({ note: 'Far court' });
  });

  it('refuses a new start less than 15 minutes away', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    await expect(updateTestRun(host, runId, { startsAt: '2027-01-10T18:10:00Z' })).rejects.toMatchObject({
      code: 'start_too_soon',
    });
  });

  it('refuses a cap below the player count', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await createJoinedPlayer(server, runId);
    await createJoinedPlayer(server, runId);

    await expect(updateTestRun(host, runId, { playerCap: 2 })).rejects.toMatchObject({
      code: 'cap_below_player_count',
    });
  });

  it("tells a joined player the new time in the court's time zone", async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);

    await updateTestRun(host, runId, { startsAt: '2027-01-11T00:00:00Z' });

    expect(await listTestNotifications(player)).toMatchObject([
      {
        title: 'Your run has a new time',
        body: 'Riverside Park · Sun, Jan 10, 7:00 PM',
        target: { type: 'run', id: runId },
      },
    ]);
  });

  it.for([
    [{ playerCap: 8 }, ['Your run now takes 8 players']],
    [{ note: 'Bring water' }, ['The host updated your run']],
    [{}, []],
  ])('with changes %j sends a joined player %j', async ([changes, expectedTitles], { server }) => {
    const { host, runId, player } = await createFullRun(server);

    await updateTestRun(host, runId, changes);

    expect(await listNotificationTitles(player)).toEqual(expectedTitles);
  });

  it('does not notify the host', async ({ server }) => {
    const { host, runId } = await createFullRun(server);

    await updateTestRun(host, runId, { startsAt: '2027-01-11T00:00:00Z' });

    expect(await listNotificationTitles(host)).toEqual([]);
  });
});

describe('cancelRun', () => {
  it('marks the run cancelled', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    expect(await host.call('cancelRun', { runId })).toMatchObject({ status: 'cancelled' });
  });

  it('notifies a joined player once when it is retried', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    await host.call('cancelRun', { runId });

    await host.call('cancelRun', { runId });

    expect(await listNotificationTitles(player)).toEqual(['Run cancelled']);
  });

  it('notifies a waitlisted player', async ({ server }) => {
    const { host, runId } = await createFullRun(server);
    const waitlisted = await createWaitlistedPlayer(server, runId);

    await host.call('cancelRun', { runId });

    expect(await listNotificationTitles(waitlisted)).toEqual(['Run cancelled']);
  });

  it('refuses a run that is done', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    server.clock.setTime('2027-01-10T23:00:00Z');

    await expect(host.call('cancelRun', { runId })).rejects.toMatchObject({ code: 'run_done' });
  });
});

describe('removeRunPlayer', () => {
  it('reopens a full run', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);

    expect(await host.call('removeRunPlayer', { runId, playerId: player.id })).toMatchObject({
      status: 'open',
      playerCount: 1,
    });
  });

  it('notifies the removed player', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);

    await host.call('removeRunPlayer', { runId, playerId: player.id });

    expect(await listNotificationTitles(player)).toEqual(['The host removed you from a run']);
  });

  it.for(['joinRun', 'joinRunWaitlist'])('makes %s refuse the removed player', async (routeName, { server }) => {
    const { host, runId, player } = await createFullRun(server);
    await host.call('removeRunPlayer', { runId, playerId: player.id });

    await expect(player.call(routeName, { runId })).rejects.toMatchObject({ code: 'join_not_allowed' });
  });
});
