import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  createLiveTournament,
  createOpenTournament,
  finishTestTournament,
  TEST_TOURNAMENT_START,
} from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

const getIds = (items) => items.map((item) => item.id);
const listBodies = async (player) => (await listTestNotifications(player)).map((notification) => notification.body);

describe('startTournament', () => {
  it('seeds by rating, then by registration order', async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 4);
    const ratings = [
      { format: '1v1', competitorId: players[0].id, rating: 990 },
      { format: '1v1', competitorId: players[3].id, rating: 1010 },
    ] as const;
    await server.database.insertInto('ratings').values(ratings).execute();

    const { entrants } = await organiser.call('startTournament', { tournamentId });

    expect(getIds(entrants)).toEqual(getIds([players[3], players[1], players[2], players[0]]));
  });

  it('uses the smallest bracket that fits', async ({ server }) => {
    const { tournament } = await createLiveTournament(server, 3);

    expect(tournament.bracket.map((round) => round.length)).toEqual([2, 1]);
  });

  it('moves the start time to the early start', async ({ server }) => {
    const { tournament } = await createLiveTournament(server, 2);

    expect(tournament).toMatchObject({ status: 'live', startsAt: '2027-01-10T18:00:00.000Z' });
  });

  it('tells each entrant of their game or their bye', async ({ server }) => {
    const { players } = await createLiveTournament(server, 3);

    expect(await Promise.all(players.map(listBodies))).toEqual([
      [expect.stringContaining('You have a bye')],
      ['Your game is ready: Semi-final at Riverside Park.'],
      ['Your game is ready: Semi-final at Riverside Park.'],
    ]);
  });

  it('refuses an early start with one entrant', async ({ server }) => {
    await expect(createLiveTournament(server, 1)).rejects.toMatchObject({ code: 'too_few_entrants' });
  });

  it('refuses an entrant', async ({ server }) => {
    const { players, tournamentId } = await createOpenTournament(server, 2);

    await expect(players[0].call('startTournament', { tournamentId })).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('startDueTournaments', () => {
  it.for([
    [2, '2027-01-10T19:59:59Z', 'registering'],
    [2, TEST_TOURNAMENT_START, 'live'],
    [1, TEST_TOURNAMENT_START, 'cancelled'],
  ] as const)('with %i entrants at %s leaves the status %s', async ([entrantCount, time, status], { server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server, entrantCount);
    server.clock.setTime(time);

    await server.runScheduledTasks();

    expect(await organiser.call('getTournament', { tournamentId })).toMatchObject({ status });
  });

  it('notifies once when two instances run it together', async ({ server, secondServer }) => {
    const { players } = await createOpenTournament(server, 2);
    server.clock.setTime(TEST_TOURNAMENT_START);

    await Promise.all([server.runScheduledTasks(), secondServer.runScheduledTasks()]);

    expect(await listBodies(players[0])).toEqual(['Your game is ready: Final at Riverside Park.']);
  });
});

describe('removeEntrant', () => {
  it('reseeds a live bracket without the entrant', async ({ server }) => {
    const { organiser, tournamentId, players } = await createLiveTournament(server, 3);

    const { bracket } = await organiser.call('removeEntrant', { tournamentId, entrantId: players[0].id });

    expect(bracket).toMatchObject([
      [{ slotA: { entrantId: players[1].id, seed: 1 }, slotB: { entrantId: players[2].id, seed: 2 } }],
    ]);
  });

  it('tells the removed player', async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 1);

    await organiser.call('removeEntrant', { tournamentId, entrantId: players[0].id });

    expect(await listBodies(players[0])).toEqual(['The organiser removed your entry.']);
  });

  it('is refused after the first result', async ({ server }) => {
    const { organiser, tournamentId, players, recordScore } = await createLiveTournament(server, 4);
    await recordScore(0, 0);

    const removal = organiser.call('removeEntrant', { tournamentId, entrantId: players[1].id });

    await expect(removal).rejects.toMatchObject({ code: 'seeding_locked' });
  });

  it('refuses to leave a live bracket with one entrant', async ({ server }) => {
    const { organiser, tournamentId, players } = await createLiveTournament(server, 2);

    const removal = organiser.call('removeEntrant', { tournamentId, entrantId: players[1].id });

    await expect(removal).rejects.toMatchObject({ code: 'too_few_entrants' });
  });
});

describe('cancelTournament', () => {
  it('tells the entrants once, even after a retry', async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 1);
    await organiser.call('cancelTournament', { tournamentId });

    await organiser.call('cancelTournament', { tournamentId });

    expect(await listBodies(players[0])).toEqual(['The organiser cancelled this tournament.']);
  });

  it('stops score entry', async ({ server }) => {
    const { organiser, tournamentId, recordScore } = await createLiveTournament(server, 2);

    await organiser.call('cancelTournament', { tournamentId });

    await expect(recordScore(0, 0)).rejects.toMatchObject({ code: 'tournament_cancelled' });
  });

  it('is refused once the tournament is finished', async ({ server }) => {
    const { organiser, tournamentId } = await createLiveTournament(server, 2);
    await finishTestTournament(organiser, tournamentId);

    const cancellation = organiser.call('cancelTournament', { tournamentId });

    await expect(cancellation).rejects.toMatchObject({ code: 'tournament_finished' });
  });
});
