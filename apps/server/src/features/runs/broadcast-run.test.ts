import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import { registerTestDevice } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { createHostedRun, listNotificationTitles } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { broadcastRun } from './broadcast-run';

const EXPECTED_TITLE = 'New run near you · All levels';

async function createPlayerAt(server, distanceMeters, overrides = {}) {
  const player = await createTestPlayer(server, overrides);
  await player.call('updateLocation', getPositionNorth(distanceMeters));
  return player;
}

describe('run broadcast', () => {
  it.for([
    [4900, [EXPECTED_TITLE]],
    [5100, []],
  ])('sends a player last seen %i m away %j', async ([distanceMeters, expectedTitles], { server }) => {
    const player = await createPlayerAt(server, distanceMeters);
    await createHostedRun(server);

    await server.runJobs();

    expect(await listNotificationTitles(player)).toEqual(expectedTitles);
  });

  it.for([
    [4990, [EXPECTED_TITLE]],
    [5010, []],
  ])('sends a player whose home court is %i m away %j', async ([distanceMeters, expectedTitles], { server }) => {
    const { host } = await createHostedRun(server);
    const homeCourt = await createTestCourt(host, { name: 'The Cage', ...getPositionNorth(distanceMeters) });
    const player = await createTestPlayer(server, { homeCourtId: homeCourt.id });

    await server.runJobs();

    expect(await listNotificationTitles(player)).toEqual(expectedTitles);
  });

  it('reaches a player with both a nearby location and a nearby home court once', async ({ server }) => {
    const { court } = await createHostedRun(server);
    const player = await createPlayerAt(server, 0, { homeCourtId: court.id });

    await server.runJobs();

    expect(await listNotificationTitles(player)).toEqual([EXPECTED_TITLE]);
  });

  it('is not sent before the response to the host', async ({ server }) => {
    const player = await createPlayerAt(server, 0);

    await createHostedRun(server);

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it('is sent once when its job runs again', async ({ server }) => {
    const player = await createPlayerAt(server, 0);
    const { runId } = await createHostedRun(server);
    await server.runJobs();

    await broadcastRun(server.context, { runId });

    expect(await listNotificationTitles(player)).toEqual([EXPECTED_TITLE]);
  });

  it('pushes a message that opens the run', async ({ server }) => {
    const pushToken = await registerTestDevice(await createPlayerAt(server, 0));
    const { runId } = await createHostedRun(server);

    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ to: pushToken, data: { type: 'run', id: runId } }]);
  });

  it('skips a host who does not play', async ({ server }) => {
    const { host } = await createHostedRun(server, { isHostPlaying: false });
    await host.call('updateLocation', TEST_POSITION);

    await server.runJobs();

    expect(await listNotificationTitles(host)).toEqual([]);
  });

  it('skips a player who opted out', async ({ server }) => {
    const player = await createPlayerAt(server, 0);
    await player.call('setNotificationPreference', { category: 'nearbyRuns', isEnabled: false });
    await createHostedRun(server);

    await server.runJobs();

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it.for(['host', 'player'])('skips a player after a block by the %s', async (blocker, { server }) => {
    const player = await createPlayerAt(server, 0);
    const { host } = await createHostedRun(server);
    const [blockingUser, blockedUser] = blocker === 'host' ? [host, player] : [player, host];
    await blockingUser.call('blockPlayer', { playerId: blockedUser.id });

    await server.runJobs();

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it('is dropped when the run is cancelled first', async ({ server }) => {
    const player = await createPlayerAt(server, 0);
    const { host, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    await server.runJobs();

    expect(await listNotificationTitles(player)).toEqual([]);
  });
});
