import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createTestPlayer, signInTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

function getStoredLocation(server) {
  return server.database.selectFrom('users').select(['lastLat', 'lastLng']).executeTakeFirst();
}

describe('updateProfile', () => {
  it('changes only the given fields', async ({ server }) => {
    const player = await createTestPlayer(server);

    expect(await player.call('updateProfile', { skillLevel: 5 })).toEqual({ ...player.profile, skillLevel: 5 });
  });

  it.for([{ birthDate: '1990-01-01' }, { isModerator: true }, { email: 'kim@example.com' }])(
    'ignores %j',
    async (changes, { server }) => {
      const player = await createTestPlayer(server);

      expect(await player.call('updateProfile', changes)).toEqual(player.profile);
    },
  );

  it('lets a player change the case of their own name', async ({ server }) => {
    const player = await createTestPlayer(server, { displayName: 'jayrock' });

    expect(await player.call('updateProfile', { displayName: 'JayRock' })).toMatchObject({ displayName: 'JayRock' });
  });

  it.for([
    ['KIMBO', 'display_name_taken'],
    ['Deleted player', 'display_name_taken'],
    ['Fuck This', 'name_not_allowed'],
  ])('refuses the name %s with %s', async ([displayName, code], { server }) => {
    await createTestPlayer(server, { displayName: 'Kimbo' });
    const player = await createTestPlayer(server);

    await expect(player.call('updateProfile', { displayName })).rejects.toMatchObject({ code });
  });

  it('clears the home court', async ({ server }) => {
    const court = await createTestCourt(await createTestPlayer(server));
    const player = await createTestPlayer(server, { homeCourtId: court.id });

    expect(await player.call('updateProfile', { homeCourtId: null })).toMatchObject({ homeCourt: null });
  });

  it('refuses a home court that does not exist', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('updateProfile', { homeCourtId: player.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  it("tells the player's other device", async ({ server }) => {
    const player = await createTestPlayer(server);
    const socket = await connectSocket(server, await signInTestPlayer(server, player.id));

    await player.call('updateProfile', { skillLevel: 5 });

    expect(await socket.waitForFrame({ type: 'changed' })).toMatchObject({ topic: 'account:profile' });
  });
});

describe('getProfile', () => {
  it.for([
    ['2027-01-11T04:59:59Z', true],
    ['2027-01-11T05:00:00Z', false],
  ])('at %s, isUnderSixteen is %s for a birthday in the saved time zone', async ([now, isUnderSixteen], { server }) => {
    const player = await createTestPlayer(server, { birthDate: '2011-01-11', timeZone: 'America/New_York' });
    server.clock.setTime(now);

    expect(await player.call('getProfile')).toMatchObject({ isUnderSixteen });
  });
});

describe('updateLocation', () => {
  it('overwrites the location, rounded to about 100 m', async ({ server }) => {
    const player = await createTestPlayer(server);
    await player.call('updateLocation', { lat: 10, lng: 10 });

    await player.call('updateLocation', { lat: 39.97764, lng: -75.16512 });

    expect(await getStoredLocation(server)).toEqual({ lastLat: 39.978, lastLng: -75.165 });
  });

  it('stores nothing for a player under 16', async ({ server }) => {
    const player = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    await player.call('updateLocation', { lat: 39.97764, lng: -75.16512 });

    expect(await getStoredLocation(server)).toEqual({ lastLat: null, lastLng: null });
  });
});
