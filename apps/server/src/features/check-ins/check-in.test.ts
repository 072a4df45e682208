import { HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import {
  checkInTestPlayer,
  createCheckedInPlayers,
  createCourtWithViewer,
  readCourtPresence,
} from '../../../test/factories/check-ins';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('checkIn', () => {
  it('accepts a position 300 m away', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);

    const presence = await viewer.call('checkIn', { courtId: court.id, ...getPositionNorth(300) });

    expect(presence).toMatchObject({ playerCount: 1 });
  });

  it('sets the expiry 2 hours ahead', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);

    expect(await checkInTestPlayer(viewer, court)).toMatchObject({ checkInExpiresAt: '2027-01-10T20:00:00.000Z' });
  });

  it.for([301, 1000])('refuses a position %i m away with the distance', async (distanceMeters, { server }) => {
    const { viewer, court } = await createCourtWithViewer(server);

    await expect(
      viewer.call('checkIn', { courtId: court.id, ...getPositionNorth(distanceMeters) }),
    ).rejects.toMatchObject({ code: 'too_far_from_court', details: { distanceMeters } });
  });

  it.for([
    ['2027-01-10T19:59:59Z', 1],
    ['2027-01-10T20:00:00Z', 0],
  ])('at %s counts %i players', async ([time, playerCount], { server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    await checkInTestPlayer(viewer, court);

    server.clock.setTime(time);

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({ playerCount });
  });

  it('restarts the 2 hours when it is repeated', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    await checkInTestPlayer(viewer, court);
    server.clock.advanceTime(HOUR_MS);

    expect(await checkInTestPlayer(viewer, court)).toMatchObject({
      playerCount: 1,
      checkInExpiresAt: '2027-01-10T21:00:00.000Z',
    });
  });

  it('ends a check-in at another court', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    await checkInTestPlayer(viewer, court);

    await checkInTestPlayer(viewer, await createTestCourt(viewer, getPositionNorth(2000)));

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({ playerCount: 0, checkInExpiresAt: null });
  });

  it("publishes a change on the court's topic", async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const socket = await connectSocket(server, viewer, [`court:${court.id}`]);

    await createCheckedInPlayers(server, court, 1);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: `court:${court.id}` });
  });

  it('leaves no row after it expires', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    await checkInTestPlayer(viewer, court);
    server.clock.advanceTime(2 * HOUR_MS);

    await server.runScheduledTasks();

    expect(await server.database.selectFrom('checkIns').selectAll().execute()).toEqual([]);
  });
});

describe('checkOut', () => {
  it("ends the viewer's check-in only", async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const [other] = await createCheckedInPlayers(server, court, 1);
    await checkInTestPlayer(viewer, court);

    await viewer.call('checkOut');

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({
      players: [{ id: other.id }],
      checkInExpiresAt: null,
    });
  });
});
