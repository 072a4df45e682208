import { getAreaTopic } from '@streetball/core/contract/topics';
import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createOpenTournament, createTestTournament, TEST_TOURNAMENT_START } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('createTournament', () => {
  it('opens registration with no entrant', async ({ server }) => {
    const organiser = await createTestPlayer(server);
    const court = await createTestCourt(organiser);

    const tournament = await createTestTournament(organiser, court.id, { name: '  Winter   Classic ' });

    expect(tournament).toMatchObject({
      name: 'Winter Classic',
      status: 'registering',
      entrants: [],
      isOrganiser: true,
    });
  });

  it.for([
    [{ startsAt: '2027-01-10T18:14:59Z' }, 'tournament_start_too_soon'],
    [{ startsAt: '2027-03-11T18:00:01Z' }, 'tournament_start_too_late'],
    [{ startsAt: '9999-12-31T23:59:59-23:59' }, 'tournament_start_too_late'],
    [{ size: 6 }, 'invalid_input'],
    [{ name: 'Fuck Cup' }, 'name_not_allowed'],
  ])('refuses %j with %s', async ([overrides, code], { server }) => {
    await expect(createOpenTournament(server, 0, overrides)).rejects.toMatchObject({ code });
  });

  it('refuses an organiser under 16', async ({ server }) => {
    const player = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const court = await createTestCourt(player);

    await expect(createTestTournament(player, court.id)).rejects.toMatchObject({ code: 'ranked_age_required' });
  });

  it('creates nothing on a retry with the same id', async ({ server }) => {
    const { organiser, court, tournamentId } = await createOpenTournament(server);

    await createTestTournament(organiser, court.id, { id: tournamentId });

    expect((await organiser.call('listMyTournaments')).tournaments).toHaveLength(1);
  });

  it('refuses the id of another player’s tournament', async ({ server }) => {
    const { court, tournamentId } = await createOpenTournament(server);
    const player = await createTestPlayer(server);

    const creation = createTestTournament(player, court.id, { id: tournamentId });

    await expect(creation).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('refreshes the maps that show the court', async ({ server }) => {
    const organiser = await createTestPlayer(server);
    const court = await createTestCourt(organiser);
    const socket = await connectSocket(server, await createTestPlayer(server), [getAreaTopic(court)]);

    await createTestTournament(organiser, court.id);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: getAreaTopic(court) });
  });
});

describe('updateTournament', () => {
  const unchanged = { name: 'Winter Classic', size: 16, startsAt: TEST_TOURNAMENT_START } as const;

  it('saves the name, size and start time', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server);
    const changes = { name: 'Spring Classic', size: 8, startsAt: '2027-01-11T20:00:00.000Z' } as const;

    expect(await organiser.call('updateTournament', { tournamentId, ...changes })).toMatchObject(changes);
  });

  it('tells the entrants of a new start time', async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 1);

    await organiser.call('updateTournament', { tournamentId, ...unchanged, startsAt: '2027-01-11T20:00:00Z' });

    expect(await listTestNotifications(players[0])).toMatchObject([{ body: expect.stringContaining('time changed') }]);
  });

  it('refuses a size below the entrant count', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server, 5);

    const update = organiser.call('updateTournament', { tournamentId, ...unchanged, size: 4 });

    await expect(update).rejects.toMatchObject({ code: 'size_below_entrant_count' });
  });

  it('refuses a profane name', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server);

    const update = organiser.call('updateTournament', { tournamentId, ...unchanged, name: 'Fuck Cup' });

    await expect(update).rejects.toMatchObject({ code: 'name_not_allowed' });
  });
});
