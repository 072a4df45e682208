import { describe, expect } from 'vitest';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import {
  createLiveTournament,
  createOpenTournament,
  registerTestPlayer,
  TEST_TOURNAMENT_START,
} from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

describe('registerEntrant', () => {
  it('enters the player', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server);
    const player = await createTestPlayer(server);

    const tournament = await registerTestPlayer(player, tournamentId);

    expect(tournament).toMatchObject({ ownEntrantId: player.id, canWithdraw: true, entrantCount: 1 });
  });

  it('lets the organiser enter', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server);

    expect(await registerTestPlayer(organiser, tournamentId)).toMatchObject({ ownEntrantId: organiser.id });
  });

  it('accepts a retry from the entrant who filled the tournament', async ({ server }) => {
    const { players, tournamentId } = await createOpenTournament(server, 4, { size: 4 });

    expect(await registerTestPlayer(players[3], tournamentId)).toMatchObject({ entrantCount: 4 });
  });

  it('admits one of 12 concurrent registrations when the remaining capacity is 1', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server, 3, { size: 4 });
    const players = await createTestPlayers(server, 12);

    const results = await Promise.allSettled(players.map((player) => registerTestPlayer(player, tournamentId)));

    expect(results.map((result) => result.reason?.code ?? 'entered').sort()).toEqual([
      'entered',
      ...Array(11).fill('tournament_full'),
    ]);
  });

  it('refuses a player under 16', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server);
    const player = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    await expect(registerTestPlayer(player, tournamentId)).rejects.toMatchObject({ code: 'ranked_age_required' });
  });

  it('states the refusal before the player tries', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server, 4, { size: 4 });
    const player = await createTestPlayer(server);

    const tournament = await player.call('getTournament', { tournamentId });

    expect(tournament).toMatchObject({ registrationRefusalReason: 'tournament_full', registrationOptions: [] });
  });

  it('refuses to enter another player', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server);
    const player = await createTestPlayer(server);

    const registration = organiser.call('registerEntrant', { tournamentId, entrantId: player.id });

    await expect(registration).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('closes at the start time, before the scheduled start runs', async ({ server }) => {
    const { organiser, tournamentId } = await createOpenTournament(server);
    server.clock.setTime(TEST_TOURNAMENT_START);

    await expect(registerTestPlayer(organiser, tournamentId)).rejects.toMatchObject({ code: 'registration_closed' });
  });

  it('closes after an early start', async ({ server }) => {
    const { organiser, tournamentId } = await createLiveTournament(server, 2);

    await expect(registerTestPlayer(organiser, tournamentId)).rejects.toMatchObject({ code: 'registration_closed' });
  });

  it('refuses a player whom the organiser removed', async ({ server }) => {
    const { organiser, players, tournamentId } = await createOpenTournament(server, 1);
    await organiser.call('removeEntrant', { tournamentId, entrantId: players[0].id });

    const registration = registerTestPlayer(players[0], tournamentId);

    await expect(registration).rejects.toMatchObject({ code: 'removed_from_tournament' });
  });
});

describe('withdrawEntrant', () => {
  it('removes the entry and offers registration again', async ({ server }) => {
    const { players, tournamentId } = await createOpenTournament(server, 4, { size: 4 });

    const tournament = await players[0].call('withdrawEntrant', { tournamentId, entrantId: players[0].id });

    expect(tournament).toMatchObject({ entrantCount: 3, registrationOptions: [{ refusalReason: null }] });
  });

  it('refuses to withdraw another player', async ({ server }) => {
    const { players, tournamentId } = await createOpenTournament(server, 2);

    const withdrawal = players[0].call('withdrawEntrant', { tournamentId, entrantId: players[1].id });

    await expect(withdrawal).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is refused after the start', async ({ server }) => {
    const { players, tournamentId } = await createLiveTournament(server, 3);

    const withdrawal = players[0].call('withdrawEntrant', { tournamentId, entrantId: players[0].id });

    await expect(withdrawal).rejects.toMatchObject({ code: 'registration_closed' });
  });
});
