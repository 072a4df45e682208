import { describe, expect } from 'vitest';
import { checkInTestPlayer, createCheckedInPlayers, createCourtWithViewer } from '../../../test/factories/check-ins';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { listNotificationTitles } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

const EXPECTED_TITLE = 'Your home court is busy';

async function createSubscribedCourt(server) {
  const { viewer, court } = await createCourtWithViewer(server);
  await viewer.call('updateProfile', { homeCourtId: court.id });
  await viewer.call('setNotificationPreference', { category: 'homeCourt', isEnabled: true });
  return { subscriber: viewer, court };
}

describe('home court alert', () => {
  it.for([
    [5, []],
    [6, [{ title: EXPECTED_TITLE, body: '6 playing at Riverside Park right now.', target: { type: 'court' } }]],
  ])('with %i players sends %j', async ([playerCount, expectedNotifications], { server }) => {
    const { subscriber, court } = await createSubscribedCourt(server);
    await createCheckedInPlayers(server, court, playerCount);

    await server.runScheduledTasks();

    expect(await listTestNotifications(subscriber)).toMatchObject(expectedNotifications);
  });

  it('is off by default', async ({ server }) => {
    const { court } = await createCourtWithViewer(server);
    const player = await createTestPlayer(server, { homeCourtId: court.id });
    await createCheckedInPlayers(server, court, 6);

    await server.runScheduledTasks();

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it('skips a subscriber who is at the court', async ({ server }) => {
    const { subscriber, court } = await createSubscribedCourt(server);
    await createCheckedInPlayers(server, court, 6);
    await checkInTestPlayer(subscriber, court);

    await server.runScheduledTasks();

    expect(await listNotificationTitles(subscriber)).toEqual([]);
  });

  it.for([
    ['2027-01-11T17:59:59Z', 1],
    ['2027-01-11T18:00:00Z', 2],
  ])('with the court busy again at %s totals %i alerts', async ([time, alertCount], { server }) => {
    const { subscriber, court } = await createSubscribedCourt(server);
    await createCheckedInPlayers(server, court, 6);
    await server.runScheduledTasks();
    server.clock.setTime(time);
    await createCheckedInPlayers(server, court, 6);

    await server.runScheduledTasks();

    expect(await listNotificationTitles(subscriber)).toHaveLength(alertCount);
  });

  it('is sent once by two scheduler instances', async ({ server, secondServer }) => {
    const { subscriber, court } = await createSubscribedCourt(server);
    await createCheckedInPlayers(server, court, 6);

    await Promise.all([server.runScheduledTasks(), secondServer.runScheduledTasks()]);

    expect(await listNotificationTitles(subscriber)).toEqual([EXPECTED_TITLE]);
  });
});
