import { describe, expect } from 'vitest';
import { createLiveTournament, createOpenTournament, finishTestTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';
import { createQueryContext } from '../../infrastructure/context';
import { findActiveTournaments } from './tournament-summaries';

function findCourtTournaments(server, { organiser, court }) {
  return findActiveTournaments(createQueryContext(server.context), organiser.viewer, [court.id]);
}

describe('findActiveTournaments', () => {
  it('does not count a removed entrant', async ({ server }) => {
    const created = await createOpenTournament(server, 3);
    const { organiser, tournamentId, players } = created;
    await organiser.call('removeEntrant', { tournamentId, entrantId: players[0].id });

    expect(await findCourtTournaments(server, created)).toMatchObject([{ id: tournamentId, entrantCount: 2 }]);
  });

  it('omits a finished tournament', async ({ server }) => {
    const created = await createLiveTournament(server, 2);
    await finishTestTournament(created.organiser, created.tournamentId);

    expect(await findCourtTournaments(server, created)).toEqual([]);
  });

  it.for([
    ['2027-01-13T17:59:59Z', 1],
    ['2027-01-13T18:00:00Z', 0],
  ] as const)(
    'at %s lists %i unfinished tournaments that started three days earlier',
    async ([time, count], { server }) => {
      const created = await createLiveTournament(server, 2);
      server.clock.setTime(time);

      expect(await findCourtTournaments(server, created)).toHaveLength(count);
    },
  );
});

describe('listMyTournaments', () => {
  it('lists a tournament that the player entered', async ({ server }) => {
    const { players, tournamentId } = await createOpenTournament(server, 1);

    const { tournaments } = await players[0].call('listMyTournaments');

    expect(tournaments).toMatchObject([{ id: tournamentId, isEntered: true, isOrganiser: false }]);
  });

  it('keeps an unfinished tournament for its organiser after it leaves the map', async ({ server }) => {
    const { organiser, tournamentId } = await createLiveTournament(server, 2);
    server.clock.setTime('2027-01-20T18:00:00Z');

    expect((await organiser.call('listMyTournaments')).tournaments).toMatchObject([{ id: tournamentId }]);
  });
});
