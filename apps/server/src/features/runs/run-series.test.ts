import { describe, expect } from 'vitest';
import { createTestCourt, TEST_POSITION } from '../../../test/factories/courts';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import {
  createFullRun,
  createHostedRun,
  createJoinedPlayer,
  createTestRun,
  listNotificationTitles,
  updateTestRun,
} from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

const NEXT_WEEK_INVITATION_TIME = '2027-01-10T23:00:00Z';
const EXPECTED_INVITATION_TITLE = 'Your weekly run is on again. Are you in?';

async function listRuns(player) {
  return (await player.call('listMyRuns')).runs;
}

async function listStartTimes(player) {
  return (await listRuns(player)).map((run) => run.startsAt);
}

async function runSchedulerAt(server, time) {
  server.clock.setTime(time);
  await server.runScheduledTasks();
  await server.runJobs();
}

describe('weekly run', () => {
  it('has occurrences up to 14 days ahead', async ({ server }) => {
    const { host } = await createHostedRun(server, { isWeekly: true });

    expect(await listStartTimes(host)).toEqual(['2027-01-10T20:00:00.000Z', '2027-01-17T20:00:00.000Z']);
  });

  it('is created once by a retried request', async ({ server }) => {
    const { host, court, runId } = await createHostedRun(server, { isWeekly: true });

    await createTestRun(host, court.id, { id: runId, isWeekly: true });

    expect(await listRuns(host)).toHaveLength(2);
  });

  it('copies its settings to each occurrence', async ({ server }) => {
    const settings = { skillMin: 2, skillMax: 4, playerCap: 8, note: 'The usual' };
    const { host } = await createHostedRun(server, { isWeekly: true, ...settings });
    const [, nextRun] = await listRuns(host);

    expect(await host.call('getRun', { runId: nextRun.id })).toMatchObject({
      ...settings,
      isWeekly: true,
      isJoined: true,
    });
  });

  it.for([
    [
      'spring',
      '2027-03-03T12:00:00Z',
      '2027-03-05T00:00:00Z',
      '2027-03-10T12:00:00Z',
      ['2027-03-12T00:00:00.000Z', '2027-03-18T23:00:00.000Z'],
    ],
    [
      'autumn',
      '2027-10-27T12:00:00Z',
      '2027-10-28T23:00:00Z',
      '2027-11-03T12:00:00Z',
      ['2027-11-04T23:00:00.000Z', '2027-11-12T00:00:00.000Z'],
    ],
  ])(
    'stays at 7 PM in New York across the %s daylight-saving change',
    async ([, createdAt, startsAt, schedulerTime, expectedStarts], { server }) => {
      server.clock.setTime(createdAt);
      const { host } = await createHostedRun(server, { isWeekly: true, startsAt });

      await runSchedulerAt(server, schedulerTime);

      expect(await listStartTimes(host)).toEqual(expectedStarts);
    },
  );

  it('gets each occurrence once from two scheduler instances', async ({ server, secondServer }) => {
    const { host } = await createHostedRun(server, { isWeekly: true });
    server.clock.setTime('2027-01-18T18:00:00Z');

    await Promise.all([server.runScheduledTasks(), secondServer.runScheduledTasks()]);

    expect(await listStartTimes(host)).toEqual(['2027-01-24T20:00:00.000Z', '2027-01-31T20:00:00.000Z']);
  });

  it('creates no occurrence in the past after scheduler downtime', async ({ server }) => {
    await createHostedRun(server, { isWeekly: true });

    await runSchedulerAt(server, '2027-02-01T18:00:00Z');

    const runs = await server.database.selectFrom('runs').select('weekIndex').orderBy('weekIndex').execute();
    expect(runs.map((run) => run.weekIndex)).toEqual([0, 1, 4, 5]);
  });

  it('keeps its time when one occurrence is rescheduled', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { isWeekly: true });
    await updateTestRun(host, runId, { startsAt: '2027-01-10T19:00:00Z' });

    await runSchedulerAt(server, '2027-01-11T18:00:00Z');

    expect(await listStartTimes(host)).toEqual(['2027-01-17T20:00:00.000Z', '2027-01-24T20:00:00.000Z']);
  });

  it('continues after one occurrence is cancelled', async ({ server }) => {
    const { host } = await createHostedRun(server, { isWeekly: true });
    const [, nextRun] = await listRuns(host);
    await host.call('cancelRun', { runId: nextRun.id });

    await runSchedulerAt(server, '2027-01-11T18:00:00Z');

    expect(await listStartTimes(host)).toEqual(['2027-01-24T20:00:00.000Z']);
  });

  it('sets nextRunId of a past occurrence to the upcoming one', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { isWeekly: true });
    await runSchedulerAt(server, '2027-01-18T18:00:00Z');
    const [upcomingRun] = await listRuns(host);

    expect(await host.call('getRun', { runId })).toMatchObject({ status: 'done', nextRunId: upcomingRun.id });
  });

  it('is refused as the 15th series of a host', async ({ server }) => {
    const host = await createTestPlayer(server);
    const court = await createTestCourt(host);
    await Promise.all(Array.from({ length: 14 }, () => createTestRun(host, court.id, { isWeekly: true })));

    await expect(createTestRun(host, court.id, { isWeekly: true })).rejects.toMatchObject({
      code: 'too_many_weekly_runs',
    });
  });
});

describe('cancelRunSeries', () => {
  it('cancels the existing occurrences', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { isWeekly: true });

    await host.call('cancelRunSeries', { runId });

    expect(await listRuns(host)).toEqual([]);
  });

  it('stops the scheduler from creating occurrences', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { isWeekly: true });

    await host.call('cancelRunSeries', { runId });

    await runSchedulerAt(server, '2027-01-11T18:00:00Z');
    expect(await listRuns(host)).toEqual([]);
  });

  it('notifies the players of a later occurrence', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { isWeekly: true });
    const [, nextRun] = await listRuns(host);
    const player = await createJoinedPlayer(server, nextRun.id);

    await host.call('cancelRunSeries', { runId });

    expect(await listNotificationTitles(player)).toEqual(['Run cancelled']);
  });

  it('lets a live occurrence finish', async ({ server }) => {
    const { host, runId } = await createHostedRun(server, { isWeekly: true });
    server.clock.setTime('2027-01-10T20:30:00Z');

    expect(await host.call('cancelRunSeries', { runId })).toMatchObject({ isLive: true, isWeekly: false });
  });

  it('refuses a run without a series', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    await expect(host.call('cancelRunSeries', { runId })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('invitations to the next occurrence', () => {
  it("list the next occurrence for the previous one's players when it ends", async ({ server }) => {
    const { player } = await createFullRun(server, { isWeekly: true });

    await runSchedulerAt(server, NEXT_WEEK_INVITATION_TIME);

    expect(await listRuns(player)).toMatchObject([
      { startsAt: '2027-01-17T20:00:00.000Z', isInvited: true, isJoined: false },
    ]);
  });

  it('replace the broadcast for a previous player who is nearby', async ({ server }) => {
    const { player } = await createFullRun(server, { isWeekly: true });
    await player.call('updateLocation', TEST_POSITION);

    await runSchedulerAt(server, NEXT_WEEK_INVITATION_TIME);

    expect(await listNotificationTitles(player)).toEqual([EXPECTED_INVITATION_TITLE]);
  });

  it('are accompanied by a broadcast to other nearby players', async ({ server }) => {
    await createHostedRun(server, { isWeekly: true });
    await server.runJobs();
    const player = await createTestPlayer(server);
    await player.call('updateLocation', TEST_POSITION);

    await runSchedulerAt(server, NEXT_WEEK_INVITATION_TIME);

    expect(await listTestNotifications(player)).toMatchObject([{ body: 'Riverside Park · Sun, Jan 17, 3:00 PM' }]);
  });

  it('skip a player who has joined it already', async ({ server }) => {
    const { host, player } = await createFullRun(server, { isWeekly: true });
    const [, nextRun] = await listRuns(host);
    await player.call('joinRun', { runId: nextRun.id });

    await runSchedulerAt(server, NEXT_WEEK_INVITATION_TIME);

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it('skip a player who has blocked the host', async ({ server }) => {
    const { host, player } = await createFullRun(server, { isWeekly: true });
    await player.call('blockPlayer', { playerId: host.id });

    await runSchedulerAt(server, NEXT_WEEK_INVITATION_TIME);

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it('reach the players from before a cancelled week', async ({ server }) => {
    const { host, player } = await createFullRun(server, { isWeekly: true });
    const [, nextRun] = await listRuns(host);
    await host.call('cancelRun', { runId: nextRun.id });

    await runSchedulerAt(server, '2027-01-17T23:00:00Z');

    expect(await listRuns(player)).toMatchObject([{ startsAt: '2027-01-24T20:00:00.000Z', isInvited: true }]);
  });
});
