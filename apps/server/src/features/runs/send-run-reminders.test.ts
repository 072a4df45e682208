import { describe, expect } from 'vitest';
import { createFullRun, createHostedRun, listNotificationTitles, updateTestRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

const EXPECTED_TITLE = 'Your run starts within the hour';

async function runSchedulerAt(server, time) {
  server.clock.setTime(time);
  await server.runScheduledTasks();
}

describe('run reminder', () => {
  it.for([
    ['2027-01-10T18:59:59Z', []],
    ['2027-01-10T19:00:00Z', [EXPECTED_TITLE]],
    ['2027-01-10T20:00:00Z', []],
  ])('with the scheduler at %s sends a joined player %j', async ([time, expectedTitles], { server }) => {
    const { player } = await createFullRun(server);

    await runSchedulerAt(server, time);

    expect(await listNotificationTitles(player)).toEqual(expectedTitles);
  });

  it('reaches a host who does not play', async ({ server }) => {
    const { host } = await createHostedRun(server, { isHostPlaying: false });

    await runSchedulerAt(server, '2027-01-10T19:00:00Z');

    expect(await listNotificationTitles(host)).toEqual([EXPECTED_TITLE]);
  });

  it('is sent once by two scheduler instances', async ({ server, secondServer }) => {
    const { player } = await createFullRun(server);
    server.clock.setTime('2027-01-10T19:00:00Z');

    await Promise.all([server.runScheduledTasks(), secondServer.runScheduledTasks()]);

    expect(await listNotificationTitles(player)).toEqual([EXPECTED_TITLE]);
  });

  it('is sent again for a new start time', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await runSchedulerAt(server, '2027-01-10T19:00:00Z');
    await updateTestRun(host, runId, { startsAt: '2027-01-10T23:00:00Z' });

    await runSchedulerAt(server, '2027-01-10T22:00:00Z');

    expect(await listNotificationTitles(host)).toEqual([EXPECTED_TITLE, EXPECTED_TITLE]);
  });

  it('is not sent for a cancelled run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    await runSchedulerAt(server, '2027-01-10T19:00:00Z');

    expect(await listNotificationTitles(host)).toEqual([]);
  });

  it('is not sent for a run posted less than an hour ahead', async ({ server }) => {
    const { host } = await createHostedRun(server, { startsAt: '2027-01-10T18:30:00Z' });

    await runSchedulerAt(server, '2027-01-10T18:01:00Z');

    expect(await listNotificationTitles(host)).toEqual([]);
  });
});
