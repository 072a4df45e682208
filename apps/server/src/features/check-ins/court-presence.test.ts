import { describe, expect } from 'vitest';
import {
  checkInTestPlayer,
  createCheckedInPlayers,
  createCourtWithViewer,
  readCourtPresence,
} from '../../../test/factories/check-ins';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import { createTestMatch } from '../../../test/factories/matches';
import { createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createFullRun, createHostedRun, createTestRun, TEST_RUN_START } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { createQueryContext } from '../../infrastructure/context';
import { findCourtPresences } from './court-presence';

function findPresences(server, player, courts) {
  const courtIds = courts.map((court) => court.id);
  return findCourtPresences(createQueryContext(server.context), player.viewer, courtIds);
}

describe('court presence', () => {
  it('is refreshed when a checked-in player hides their presence', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const [player] = await createCheckedInPlayers(server, court, 1);
    const socket = await connectSocket(server, viewer, [`court:${court.id}`]);

    await player.call('updateProfile', { isPresenceHidden: true });

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: `court:${court.id}` });
  });

  it('names an adult who checked in', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);

    const [{ id, displayName }] = await createCheckedInPlayers(server, court, 1);

    expect(await readCourtPresence(server, viewer, court)).toEqual({
      courtId: court.id,
      playerCount: 1,
      players: [{ id, displayName }],
      checkInExpiresAt: null,
    });
  });

  it('counts an under-16 without naming them', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);

    await createCheckedInPlayers(server, court, 1, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({ playerCount: 1, players: [] });
  });

  it('counts a player who opted out without naming them', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const [player] = await createCheckedInPlayers(server, court, 1);

    await player.call('updateProfile', { isPresenceHidden: true });

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({ playerCount: 1, players: [] });
  });

  it('counts a blocker and a blocked player without naming them', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const [blocker, blocked] = await createCheckedInPlayers(server, court, 2);

    await blocker.call('blockPlayer', { playerId: viewer.id });
    await viewer.call('blockPlayer', { playerId: blocked.id });

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({ playerCount: 2, players: [] });
  });

  it.for([
    ['2027-01-10T19:59:59Z', 0],
    ['2027-01-10T20:00:00Z', 2],
    ['2027-01-10T23:00:00Z', 0],
  ])('at %s counts %i players of a run that starts at 20:00', async ([time, playerCount], { server }) => {
    const { host, court } = await createFullRun(server);

    server.clock.setTime(time);

    expect(await readCourtPresence(server, host, court)).toMatchObject({ playerCount });
  });

  it.for([
    ['2027-01-10T19:59:59Z', 0],
    ['2027-01-10T20:00:00Z', 2],
    ['2027-01-10T22:00:00Z', 0],
  ])('at %s counts %i players of a match that starts at 20:00', async ([time, playerCount], { server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    await createTestMatch(server, await createTestPlayers(server, 2), court.id, new Date(TEST_RUN_START));

    server.clock.setTime(time);

    expect(await readCourtPresence(server, viewer, court)).toMatchObject({ playerCount });
  });

  it('does not count the players of a cancelled run', async ({ server }) => {
    const { host, court, runId } = await createFullRun(server);
    server.clock.setTime(TEST_RUN_START);

    await host.call('cancelRun', { runId });

    expect(await readCourtPresence(server, host, court)).toMatchObject({ playerCount: 0 });
  });

  it('counts a player who is in two live runs and checked in once', async ({ server }) => {
    const { host, court } = await createHostedRun(server);
    await createTestRun(host, court.id);
    server.clock.setTime(TEST_RUN_START);

    expect(await checkInTestPlayer(host, court)).toMatchObject({ playerCount: 1 });
  });

  it('does not count a player of a live run who checked in at another court', async ({ server }) => {
    const { host, court } = await createHostedRun(server);
    server.clock.setTime(TEST_RUN_START);

    await checkInTestPlayer(host, await createTestCourt(host, getPositionNorth(2000)));

    expect(await readCourtPresence(server, host, court)).toMatchObject({ playerCount: 0 });
  });
});

describe('findCourtPresences', () => {
  it('orders the courts by descending player count', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const busyCourt = await createTestCourt(viewer, getPositionNorth(1000));
    await createCheckedInPlayers(server, court, 1);
    await createCheckedInPlayers(server, busyCourt, 4);

    expect(await findPresences(server, viewer, [court, busyCourt])).toMatchObject([
      { courtId: busyCourt.id, playerCount: 4 },
      { courtId: court.id, playerCount: 1 },
    ]);
  });

  it('omits a court without players', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const emptyCourt = await createTestCourt(viewer, getPositionNorth(2000));
    await createCheckedInPlayers(server, court, 1);

    expect(await findPresences(server, viewer, [court, emptyCourt])).toMatchObject([{ courtId: court.id }]);
  });

  it('names at most three players of each court', async ({ server }) => {
    const { viewer, court } = await createCourtWithViewer(server);
    const busyCourt = await createTestCourt(viewer, getPositionNorth(1000));
    await createCheckedInPlayers(server, court, 1);
    await createCheckedInPlayers(server, busyCourt, 4);

    const presences = await findPresences(server, viewer, [court, busyCourt]);

    expect(presences.map(({ players }) => players.length)).toEqual([3, 1]);
  });
});
