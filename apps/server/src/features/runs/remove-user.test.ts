import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createFullRun, createHostedRun, createWaitlistedPlayer } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { runTransaction } from '../../infrastructure/database/transaction';
import { removeUserFromRuns } from './remove-user';

function removeUser(server, user) {
  return runTransaction(server.context, (transaction) => removeUserFromRuns(transaction, user.id));
}

describe('removeUserFromRuns', () => {
  it('cancels a hosted run', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);

    await removeUser(server, host);

    expect(await player.call('getRun', { runId })).toMatchObject({ status: 'cancelled' });
  });

  it('erases the note and the announcements of a hosted run', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server, { note: 'Call me' });
    await host.call('postRunAnnouncement', { runId, id: randomUUID(), text: 'Far court' });

    await removeUser(server, host);

    expect(await player.call('getRun', { runId })).toMatchObject({ note: '', announcements: [] });
  });

  it('ends a weekly series', async ({ server }) => {
    const { host } = await createHostedRun(server, { isWeekly: true });

    await removeUser(server, host);

    server.clock.advanceTime(DAY_MS);
    await server.runScheduledTasks();
    expect((await host.call('listMyRuns')).runs).toEqual([]);
  });

  it('promotes a waitlisted player into a joined run', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    const waitlisted = await createWaitlistedPlayer(server, runId);

    await removeUser(server, player);

    expect(await waitlisted.call('getRun', { runId })).toMatchObject({ isJoined: true });
  });

  it('erases the record of a past run', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    server.clock.advanceTime(DAY_MS);

    await removeUser(server, player);

    expect(await host.call('getRun', { runId })).toMatchObject({ playerCount: 1, players: [{ id: host.id }] });
  });
});
