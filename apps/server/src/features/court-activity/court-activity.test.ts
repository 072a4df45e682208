import { getNearbyAreaTopics } from '@streetball/core/contract/topics';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import { createChallenge, createPostedOffer } from '../../../test/factories/offers';
import { createTestPlayer } from '../../../test/factories/players';
import { createHostedRun, createTestRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('getMapArea', () => {
  it.for([
    [0, 1],
    [9990, 1],
    [10_010, 0],
  ])('at a distance of %i m returns %i courts', async ([distanceMeters, expectedCount], { server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, getPositionNorth(distanceMeters));

    const { courts } = await player.call('getMapArea', TEST_POSITION);

    expect(courts).toHaveLength(expectedCount);
  });

  it('finds a court across the antimeridian', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name: 'Taveuni', lat: -16.8, lng: -179.99 });

    const { courts } = await player.call('getMapArea', { lat: -16.8, lng: 179.99 });

    expect(courts).toMatchObject([{ name: 'Taveuni' }]);
  });

  it('omits the runs of a court outside the radius', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await createTestRun(host, (await createTestCourt(host, getPositionNorth(11_000))).id);

    const { runs } = await host.call('getMapArea', TEST_POSITION);

    expect(runs).toMatchObject([{ id: runId }]);
  });

  it('omits a cancelled run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    expect((await host.call('getMapArea', TEST_POSITION)).runs).toEqual([]);
  });

  it('counts the players of a live run as playing', async ({ server }) => {
    const { host, court } = await createHostedRun(server);
    server.clock.advanceTime(2 * HOUR_MS);

    const { presences } = await host.call('getMapArea', TEST_POSITION);

    expect(presences).toMatchObject([{ courtId: court.id, playerCount: 1 }]);
  });

  it('counts the open offers of a court', async ({ server }) => {
    const { poster, court } = await createPostedOffer(server);

    expect((await poster.call('getMapArea', TEST_POSITION)).offerCounts).toEqual([
      { courtId: court.id, offerCount: 1 },
    ]);
  });

  it('does not count a challenge as an offer', async ({ server }) => {
    const { opponent } = await createChallenge(server);

    expect((await opponent.call('getMapArea', TEST_POSITION)).offerCounts).toEqual([]);
  });

  it('announces a court added 9 km away to the viewers of the area', async ({ server }) => {
    const player = await createTestPlayer(server);
    const socket = await connectSocket(server, player, getNearbyAreaTopics(TEST_POSITION));

    await createTestCourt(player, getPositionNorth(9000));

    expect((await socket.waitForFrame({ type: 'changed' })).topic).toMatch(/^area:/);
  });
});

describe('getCourtPage', () => {
  it('lists the upcoming runs of the court, soonest first', async ({ server }) => {
    const { host, court, runId } = await createHostedRun(server);
    const earlierRun = await createTestRun(host, court.id, { startsAt: '2027-01-10T19:00:00Z' });

    const { runs } = await host.call('getCourtPage', { courtId: court.id });

    expect(runs.map((run) => run.id)).toEqual([earlierRun.id, runId]);
  });

  it('refuses an unknown court', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('getCourtPage', { courtId: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });
});
