import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import {
  createLiveTournament,
  createOpenTournament,
  createTestTournament,
  finishTestTournament,
} from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

const listPastTournaments = async (player) => (await player.call('listMyTournaments')).pastTournaments;

async function createFinishedTournament(server) {
  const { organiser, tournamentId, players } = await createOpenTournament(server, 2);
  await finishTestTournament(organiser, tournamentId);
  return { tournamentId, organiser, champion: players[0], runnerUp: players[1] };
}

describe('the past tournaments of listMyTournaments', () => {
  it.for([
    ['organiser', { isOrganiser: true, isChampion: false }],
    ['champion', { isOrganiser: false, isChampion: true }],
    ['runnerUp', { isOrganiser: false, isChampion: false }],
  ] as const)('include a finished tournament for its %s', async ([role, expectedFlags], { server }) => {
    const created = await createFinishedTournament(server);

    expect(await listPastTournaments(created[role])).toMatchObject([
      { id: created.tournamentId, isCancelled: false, ...expectedFlags },
    ]);
  });

  it('omit the tournament of other players', async ({ server }) => {
    await createFinishedTournament(server);

    expect(await listPastTournaments(await createTestPlayer(server))).toEqual([]);
  });

  it('omit a live tournament', async ({ server }) => {
    const { organiser } = await createLiveTournament(server, 2);

    expect(await listPastTournaments(organiser)).toEqual([]);
  });

  it('include cancelled tournaments, latest start first', async ({ server }) => {
    const { organiser, court, tournamentId: earlierId } = await createOpenTournament(server);
    const { id: laterId } = await createTestTournament(organiser, court.id, { startsAt: '2027-01-12T20:00:00Z' });
    for (const tournamentId of [earlierId, laterId]) await organiser.call('cancelTournament', { tournamentId });

    expect(await listPastTournaments(organiser)).toMatchObject([
      { id: laterId, isCancelled: true },
      { id: earlierId, isCancelled: true },
    ]);
  });
});
